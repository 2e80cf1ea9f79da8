export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a Map from each key to its items; keys and items keep their input order. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a copy of items with item appended, or removed when already present. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
