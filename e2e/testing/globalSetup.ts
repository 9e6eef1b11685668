import { buildWebIfStale } from '../../scripts/build.mjs';
import { findChromium } from '../../scripts/chromium.mjs';

export async function setup() {
  findChromium();
  await buildWebIfStale();
}
