/**
 * Splits items into consecutive groups, each as long as isWithinLimit(group) allows. An item that
 * exceeds the limit by itself forms its own group.
 */
export function partitionItems(items, isWithinLimit) {
  const groups = [];
  for (const item of items) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && isWithinLimit([...lastGroup, item])) lastGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}
