import { buildWebIfStale } from '../../scripts/build.mjs';
import { ensureChromium } from '../../scripts/chromium.mjs';

export async function setup() {
  ensureChromium();
  await buildWebIfStale();
}
