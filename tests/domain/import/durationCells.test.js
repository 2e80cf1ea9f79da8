import { parseDurationCells } from '../../../src/domain/import/durationCells';

test.each([
  '1.5',
  '1,5',
  '1.50E+00',
  '1:30',
  '01:30:00',
  '1 1/2',
  '1½',
  '1.5 hrs',
  '1h30',
  '1 hr 30 min',
  '90 min',
])('reads %s as exactly 1.5 hours', (text) => {
  expect(parseDurationCells(text, '')).toMatchObject({ hours: 1.5, isRounded: false });
});

test.each([
  ['', '90'],
  ['', '1.5 h'],
  ['1', '30'],
  ['1.5', '90'],
])('reads hours %j with minutes %j as 1.5 hours', (hoursText, minutesText) => {
  expect(parseDurationCells(hoursText, minutesText).hours).toBe(1.5);
});

test('reads :45 as 45 minutes', () => {
  expect(parseDurationCells(':45', '').hours).toBe(0.75);
});

test('rounds to a quarter hour and keeps the original value', () => {
  expect(parseDurationCells('', '40')).toEqual({ hours: 0.75, isRounded: true, text: '40 min' });
});

test.each([
  ['', '', /time is empty/],
  ['-1', '', /isn’t a length of time/],
  ['9:00 AM', '', /isn’t a length of time/],
  ['1:75', '', /isn’t a length of time/],
  ['', '10:00', /isn’t a number of minutes/],
  ['0', '', /“0 h” is outside/],
  ['45', '', /“45 h” is outside/],
  ['', '5', /“5 min” is outside/],
  ['2', '90', /disagree/],
])('rejects hours %j with minutes %j', (hoursText, minutesText, error) => {
  expect(parseDurationCells(hoursText, minutesText).error).toMatch(error);
});
