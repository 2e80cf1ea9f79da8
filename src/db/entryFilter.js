/** Builds a GLOB pattern that matches text anywhere, in either case; LIKE folds ASCII only. */
function buildSearchPattern(text) {
  const characterPatterns = Array.from(text.normalize('NFC'), (character) => {
    if ('*?['.includes(character)) return `[${character}]`;
    if ("'’".includes(character)) return "['’]";
    const cases = [character.toLowerCase(), character.toUpperCase()];
    const hasTwoCases = cases[0] !== cases[1] && cases.every((each) => each.length === 1);
    return hasTwoCases ? `[${cases.join('')}]` : character;
  });
  return `*${characterPatterns.join('')}*`;
}

/**
 * Builds the WHERE condition and parameters for a filter on entries. Every key is optional:
 * id, studentIds, subjectIds, startDate, endDate (both inclusive), searchText and hasPhotos.
 */
export function buildEntryFilter(filter) {
  const conditions = ['TRUE'];
  const parameters = [];
  const addCondition = (condition, values = []) => {
    conditions.push(condition);
    parameters.push(...values);
  };
  const addListCondition = (column, values) =>
    addCondition(`${column} IN (${values.map(() => '?').join(', ')})`, values);

  if (filter.id) addCondition('entries.id = ?', [filter.id]);
  if (filter.studentIds) addListCondition('entries.studentId', filter.studentIds);
  if (filter.subjectIds) addListCondition('entries.subjectId', filter.subjectIds);
  if (filter.startDate) addCondition('entries.date >= ?', [filter.startDate]);
  if (filter.endDate) addCondition('entries.date <= ?', [filter.endDate]);
  if (filter.searchText)
    addCondition('entries.notes GLOB ?', [buildSearchPattern(filter.searchText)]);
  if (filter.hasPhotos) addCondition('EXISTS (SELECT 1 FROM photos WHERE entryId = entries.id)');
  return { condition: conditions.join(' AND '), parameters };
}
