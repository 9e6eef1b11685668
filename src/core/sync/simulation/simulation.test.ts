import { expect, test } from 'vitest';
import { simulate } from './testing/world';

const SEEDS_PER_TEST = 50;

test.each([1, 51, 101, 151, 201, 251])('two phones and a web user lose nothing, from seed %i', async (first) => {
  const failures = [];
  for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) failures.push(await simulate(seed));
  expect(failures.filter(Boolean)).toEqual([]);
});

test('a seed tells the same story every time', async () => {
  const [first, second] = [[], []];
  await simulate(7, first);
  await simulate(7, second);
  expect(first.length).toBeGreaterThan(20);
  expect(second).toEqual(first);
});
