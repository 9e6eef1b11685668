import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.mjs';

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
