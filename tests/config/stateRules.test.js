import * as v from 'valibot';

import stateRules from '../../src/config/stateRules.json';

const POSTAL_CODES =
  'AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY';

const createRangeSchema = (minimum, maximum) =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));

const TEXT_SCHEMA = v.pipe(v.string(), v.nonEmpty());
const GRADE_SCHEMA = v.pipe(createRangeSchema(0, 12), v.integer());
const HOURS_SCHEMA = createRangeSchema(1, 4000);
const NUMBER_FIELDS = {
  days: v.nullable(v.pipe(createRangeSchema(1, 366), v.integer())),
  hours: v.nullable(HOURS_SCHEMA),
  minimumDayHours: v.nullable(createRangeSchema(1, 12)),
};
const RULE_SCHEMA = v.strictObject({
  code: TEXT_SCHEMA,
  name: TEXT_SCHEMA,
  ...NUMBER_FIELDS,
  isEitherEnough: v.boolean(),
  coreHours: v.nullable(HOURS_SCHEMA),
  coreHoursAtHome: v.nullable(HOURS_SCHEMA),
  gradeBands: v.array(
    v.strictObject({
      fromGrade: GRADE_SCHEMA,
      toGrade: GRADE_SCHEMA,
      ...NUMBER_FIELDS,
      hours: HOURS_SCHEMA,
    }),
  ),
  summary: TEXT_SCHEMA,
  sourceLabel: TEXT_SCHEMA,
  checkedOn: v.pipe(v.string(), v.isoDate()),
});

function listCodes(predicate) {
  return stateRules.filter(predicate).map(({ code }) => code);
}

test('has one rule for each of the 50 states and DC', () => {
  expect(stateRules.map(({ code }) => code).sort()).toEqual(POSTAL_CODES.split(' '));
});

test('is sorted by name, as the picker shows it', () => {
  const names = stateRules.map(({ name }) => name);

  expect(names).toEqual([...names].sort());
});

test('every rule has exactly the documented fields', () => {
  expect(listCodes((rule) => !v.is(RULE_SCHEMA, rule))).toEqual([]);
});

test('grade bands ascend without a gap or an overlap', () => {
  const isMisplaced = (band, index, bands) =>
    band.toGrade < band.fromGrade || (index > 0 && band.fromGrade !== bands[index - 1].toGrade + 1);

  expect(listCodes(({ gradeBands }) => gradeBands.some(isMisplaced))).toEqual([]);
});

test('days or hours is enough in Kansas, Pennsylvania and Washington only', () => {
  expect(listCodes((rule) => rule.isEitherEnough)).toEqual(['KS', 'PA', 'WA']);
});

test('a day has a minimum length in Georgia, Kansas, North Dakota and Tennessee only', () => {
  expect(listCodes((rule) => rule.minimumDayHours)).toEqual(['GA', 'KS', 'ND', 'TN']);
});

test('only Missouri counts core hours', () => {
  expect(stateRules.filter((rule) => rule.coreHours)).toMatchObject([
    { code: 'MO', hours: 1000, coreHours: 600, coreHoursAtHome: 400 },
  ]);
});
