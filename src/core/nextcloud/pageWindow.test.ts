import fc from 'fast-check';
import { expect, test } from 'vitest';
import { windowAfter, windowAtEnd } from './pageWindow';

test('the next page holds the last row read and at least one more', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 200_000 }),
    fc.integer({ min: 2, max: 4000 }),
    (rowsRead, maxRows) => {
      const { page, limit } = windowAfter(rowsRead, maxRows);
      expect(page * limit).toBeLessThan(rowsRead);
      expect((page + 1) * limit).toBeGreaterThan(rowsRead);
      expect(limit).toBeLessThanOrEqual(Math.max(maxRows, 13));
    },
  );
  fc.assert(property, { seed: 1, examples: [[27_720, 2]] });
});

test('the last page has its expected length for the true total alone', () => {
  for (let total = 0; total <= 130; total++) {
    const { page, limit, rows } = windowAtEnd(total);
    const lengthFor = (actual) => Math.max(0, Math.min(limit, actual - page * limit));
    expect(Array.from({ length: 150 }, (_, actual) => actual).filter((actual) => lengthFor(actual) === rows)).toEqual([
      total,
    ]);
  }
});
