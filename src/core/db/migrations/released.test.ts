import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { MIGRATIONS } from '.';

const RELEASED = [[1, '3afaed78a4a2fe95aa543ab443c9b1328b4aae0860f8e1780406e53da39c5c55']];

it.each(RELEASED)('leaves the script of format %i as it was released', (format, hash) => {
  expect(
    createHash('sha256')
      .update(MIGRATIONS[format - 1])
      .digest('hex'),
  ).toBe(hash);
});
