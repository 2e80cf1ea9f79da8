import { countCharacters } from '../domain/text';

/** A search treats the characters of each string as equal. */
const EQUIVALENT_CHARACTERS = [
  'aàáâãäåā',
  'cç',
  'eèéêëē',
  'iìíîïī',
  'nñ',
  'oòóôõöøō',
  'uùúûüū',
  'yýÿ',
  "'‘’",
  '"“”',
];

function buildCharacterPattern(character) {
  if ('*?['.includes(character)) return `[${character}]`;
  const lowercase = character.toLowerCase();
  const equivalents = EQUIVALENT_CHARACTERS.find((group) => group.includes(lowercase)) ?? lowercase;
  const variants = [character, ...equivalents].flatMap((each) => [each, each.toUpperCase()]);
  // The uppercase of "ß" is two characters, which a character class cannot hold.
  const members = new Set(variants.filter((variant) => countCharacters(variant) === 1));
  return members.size > 1 ? `[${[...members].join('')}]` : character;
}

/** Builds a GLOB pattern that finds text whatever its case and accents; LIKE folds ASCII only. */
function buildSearchPattern(text) {
  return `*${Array.from(text.normalize('NFC'), buildCharacterPattern).join('')}*`;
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
