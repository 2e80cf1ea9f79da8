import * as fc from 'fast-check';

import { escapeCell, unescapeCell } from '../../src/domain/csvText';

test.each([
  ['=1+1', "'=1+1"],
  ['- page 3', "'- page 3"],
  ['+5 words', "'+5 words"],
  ['@library', "'@library"],
  [' =1+1', "' =1+1"],
  ['\tindented', "'\tindented"],
  ["'=x", "''=x"],
])('escapes %j as %j', (text, expected) => {
  expect(escapeCell(text)).toBe(expected);
});

test.each(['', 'Fractions', '1+1=2', "'quoted"])('leaves %j unchanged both ways', (text) => {
  expect([escapeCell(text), unescapeCell(text)]).toEqual([text, text]);
});

test('leaves a formula without an apostrophe unchanged when unescaping', () => {
  expect(unescapeCell('=1+1')).toBe('=1+1');
});

test('unescapeCell reverses escapeCell for any text', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."'=+-@ \t\r\na") });

  fc.assert(fc.property(texts, (text) => unescapeCell(escapeCell(text)) === text));
});
