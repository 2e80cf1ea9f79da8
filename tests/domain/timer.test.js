import { convertToLessonHours, formatElapsedTime, getElapsedSeconds } from '../../src/domain/timer';

test('ignores a run that starts after now', () => {
  const timer = { running: true, startedAt: 60_000, accumulatedSeconds: 30 };

  expect(getElapsedSeconds(timer, 0)).toBe(30);
});

test.each([
  [449, { hours: 0.25, outcome: 'minimum' }],
  [450, { hours: 0.25, outcome: 'rounded' }],
  [12 * 3600, { hours: 12, outcome: 'rounded' }],
  [12 * 3600 + 1, { hours: null, outcome: 'tooLong' }],
])('converts %d seconds to %j', (elapsedSeconds, expectedResult) => {
  expect(convertToLessonHours(elapsedSeconds)).toEqual(expectedResult);
});

test('shows hours only from the first full hour', () => {
  expect([249, 3849].map(formatElapsedTime)).toEqual(['04:09', '1:04:09']);
});
