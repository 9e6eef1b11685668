import { expect, test } from 'vitest';
import { simulate } from './testing/world';

const SEEDS_PER_TEST = 50;

test.each([1, 51, 101, 151, 201, 251])('two phones and a web user lose nothing, from seed %i', async (first) => {
  const failures = [];
  for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) failures.push(await simulate(seed));
  expect(failures.filter(Boolean)).toEqual([]);
});

test.each([
  [3758, 'tag counts that an old release gets wrong cause no write'],
  [28153, 'a card that comes back fills the blanks of its successor in the trash'],
  [68643, 'text for a share that another has filled in is kept in a notice'],
  [68874, 'a folder is deleted and restored while an old release is asked for its trash'],
  [85520, "the server's tree hides a folder that came back"],
  [89551, 'a bookmark that comes back unseen by the hash shows within the hour'],
])('seed %i: %s', async (seed) => expect(await simulate(seed)).toBeFalsy());

test('a seed tells the same story every time', async () => {
  const [first, second] = [[], []];
  await simulate(7, first);
  await simulate(7, second);
  expect(first.length).toBeGreaterThan(20);
  expect(second).toEqual(first);
});
