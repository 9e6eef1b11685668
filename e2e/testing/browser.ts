import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

// The shell has no window to draw for each test, which makes it much the quicker.
const NAMES = ['chromium-headless-shell', 'chrome-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const onPath = (name: string) => (process.env.PATH ?? '').split(delimiter).map((folder: string) => join(folder, name));

/** The browser that CHROMIUM names, one on PATH, or else Playwright's own. */
export function findChromium(): string {
  const path = process.env.CHROMIUM ?? [...NAMES.flatMap(onPath), chromium.executablePath()].find(existsSync);
  if (path) return path;
  throw new Error(
    'The browser tests need Chromium. Put it on PATH, name it in CHROMIUM, or run "npx playwright-core install chromium".',
  );
}

/** No name but the machine's own resolves, so a test can never reach the internet. */
export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});

export const launchChromium = () => chromium.launch(launchOptions());
