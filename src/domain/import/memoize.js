/** A column repeats few distinct values, so the result for each text is computed once. */
export function memoize(computeResult) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, computeResult(text));
    return results.get(text);
  };
}
