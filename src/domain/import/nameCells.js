import { unescapeCell } from '../csvText';
import { getNameKey, getStudentNameError, getSubjectNameError, normalizeName } from '../names';
import { quoteCell } from './cellText';

/** Spreadsheet errors (#REF!), ditto marks and other substitutes for a missing name. */
const PLACEHOLDER = /^(#n\/a|#[a-z/0]+[!?]|n\/a|null|same|ditto|[-–—?"”]+)$/i;
const NAME_SEPARATOR = /[,;&+/]/;
const GROUP_NAME =
  /\s(&|\+|and)\s|^(both|all|everyone|everybody|((both|all|the) )?(kids|children|students))$/i;

function parseNameCell(text, noun, getNameError) {
  if (text === '') return { error: `The ${noun} is empty. Give every row its own ${noun}.` };
  if (PLACEHOLDER.test(text))
    return { error: `${quoteCell(text)} isn’t a ${noun}’s name. Write the name itself.` };
  const name = normalizeName(unescapeCell(text));
  const error = getNameError(name);
  return error ? { error: `The ${noun} ${quoteCell(name)} can’t be used. ${error}` } : { name };
}

/** Parses a cell into { name } or { error }. */
export function parseSubjectCell(text) {
  return parseNameCell(text, 'subject', getSubjectNameError);
}

/** Like parseSubjectCell. A group ("Both", "Ada & Ben") or a list of knownKeys is an error. */
export function parseStudentCell(text, knownKeys) {
  const knownNames = text.split(NAME_SEPARATOR).filter((name) => knownKeys.has(getNameKey(name)));
  if (knownNames.length >= 2 || GROUP_NAME.test(text)) {
    return { error: `${quoteCell(text)} names more than one student. Give each one a row.` };
  }
  return parseNameCell(text, 'student', getStudentNameError);
}
