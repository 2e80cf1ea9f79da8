import * as fc from 'fast-check';

import { splitIntoBatches, splitIntoVolumes } from '../../src/domain/portfolioBatches';

/** Builds entries from [date, entryCount, photosPerEntry] groups. */
function buildEntries(groups) {
  return groups
    .flatMap(([date, entryCount, photoCount]) =>
      Array(entryCount).fill({ date, photos: Array(photoCount).fill({}) }),
    )
    .map((entry, id) => ({ ...entry, id }));
}

const listBatchLengths = (groups) =>
  splitIntoBatches(buildEntries(groups)).map(({ length }) => length);

test('a batch ends with a whole month', () => {
  expect(
    listBatchLengths([
      ['2026-09-01', 90, 0],
      ['2026-10-01', 90, 0],
      ['2026-11-02', 10, 0],
      ['2026-11-03', 20, 0],
    ]),
  ).toEqual([180, 30]);
});

test('a month with too many photos splits between days', () => {
  expect(
    listBatchLengths([
      ['2026-09-01', 15, 1],
      ['2026-09-02', 10, 1],
    ]),
  ).toEqual([15, 10]);
});

test('a day with too many photos splits between lessons', () => {
  expect(listBatchLengths([['2026-09-01', 6, 5]])).toEqual([4, 2]);
});

test('batches keep every entry in order, within both limits', () => {
  const dates = fc.constantFrom('2026-09-01', '2026-09-02', '2026-10-01');
  const groupLists = fc.array(fc.tuple(dates, fc.nat(120), fc.nat(5)), { maxLength: 5 });

  fc.assert(
    fc.property(groupLists, (groups) => {
      const entries = buildEntries(groups.sort());
      const batches = splitIntoBatches(entries);

      expect(batches.flat()).toEqual(entries);
      for (const batch of batches) {
        expect(batch.length).toBeLessThanOrEqual(200);
        expect(batch.flatMap(({ photos }) => photos).length).toBeLessThanOrEqual(20);
      }
    }),
  );
});

test.each([
  [[10e6, 10e6], [2]],
  [
    [10e6, 10e6, 1],
    [2, 1],
  ],
  [[25e6], [1]],
])('parts of %j bytes form volumes of %j parts', (byteCounts, expectedLengths) => {
  const volumes = splitIntoVolumes(byteCounts.map((byteCount) => ({ byteCount })));

  expect(volumes.map(({ length }) => length)).toEqual(expectedLengths);
});
