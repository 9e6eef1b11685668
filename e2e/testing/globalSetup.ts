import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildWebIfStale } from '../../scripts/build.mjs';
import { findChromium } from './browser';

export async function setup() {
  findChromium();
  await buildWebIfStale();
  // A worker may be ended before it has removed its browser's profile.
  const scratch = (process.env.TMPDIR = await mkdtemp(join(tmpdir(), 'tassel-')));
  return () => rm(scratch, { recursive: true, maxRetries: 10 });
}
