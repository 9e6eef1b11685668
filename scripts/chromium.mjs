import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

// The shell has no window to draw for each test, which makes it much the quicker.
const NAMES = ['chromium-headless-shell', 'chrome-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const onPath = (name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));

/** The browser that CHROMIUM names, one on PATH, or else Playwright's own. */
export function findChromium() {
  const path = process.env.CHROMIUM ?? [...NAMES.flatMap(onPath), chromium.executablePath()].find(existsSync);
  if (path) return path;
  throw new Error(
    'The browser tests need Chromium. Put it on PATH, name it in CHROMIUM, or run "npx playwright-core install chromium".',
  );
}
