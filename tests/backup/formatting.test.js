import { formatBackupAge, formatFileSize, isBackupCurrent } from '../../src/domain/backups';

test.each([
  ['2027-01-21T00:05:00', 'Today'],
  ['2027-01-20T23:55:00', 'Yesterday'],
  ['2027-01-15T12:00:00', '6 days ago'],
  ['2026-09-01T12:00:00', 'Sep 1, 2026'],
])('describes a backup of %s on Jan 21 as %s', (time, expectedText) => {
  expect(formatBackupAge(new Date(time).getTime(), '2027-01-21')).toBe(expectedText);
});

test.each([
  [1, '1\u00A0KB'],
  [11_200_000, '12\u00A0MB'],
  [1_410_000_000, '1.5\u00A0GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});

test.each([
  ['2026-12-23', 5, true],
  ['2026-12-22', 5, false],
  ['2026-12-22', 0, true],
])(
  'a backup of %s with %d newer entries is current on Jan 21: %s',
  (date, newEntryCount, expectedResult) => {
    const lastBackupAt = new Date(`${date}T12:00:00`).getTime();

    expect(isBackupCurrent({ lastBackupAt, newEntryCount }, '2027-01-21')).toBe(expectedResult);
  },
);
