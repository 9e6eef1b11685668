import { chromium, type BrowserContext, type Page } from 'playwright-core';
import { expect, vi } from 'vitest';
import { createSite } from '../../preview/server';
import { listenOnLoopback } from '../../stand-in';
import { launchOptions } from './browser';
import { createPhone, phoneIn, SCREEN, type Phone, type PhoneOptions } from './phone';

const FLAGS = [
  // A new tab joins the process that has already compiled the app and decoded its font.
  '--process-per-site',
  // A test is over before optimised code would pay for its compiling.
  '--js-flags=--no-opt --no-maglev --liftoff-only',
];

/** Ripples, spinners and the caret would be drawn in software, 60 times a second. */
const keepStill = (context: BrowserContext) =>
  context.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('* { transition: none !important; animation: none !important; caret-animation: manual }');
    document.adoptedStyleSheets.push(sheet);
  });

/** Leaves nothing of a test but the browser's caches. `keeper` is the one tab that stays. */
async function wipe(context: BrowserContext, keeper: Page) {
  await Promise.all(context.pages().map((page) => page !== keeper && page.close()));
  for (const event of ['request', 'weberror']) context.removeAllListeners(event);
  await Promise.all([
    context.unrouteAll({ behavior: 'ignoreErrors' }),
    context.setOffline(false),
    context.clearCookies(),
  ]);
  const erase = () =>
    keeper.evaluate(async () => {
      localStorage.clear();
      const { held } = await navigator.locks.query();
      const files = await navigator.storage.getDirectory();
      for await (const name of files.keys()) await files.removeEntry(name, { recursive: true });
      return held;
    });
  // The database's worker holds its lock and its files for a moment longer than its tab.
  await vi.waitFor(async () => expect(await erase()).toEqual([]), { timeout: 60_000 });
}

export interface ProfileOptions extends PhoneOptions {
  /** For a test that changes what cannot be put back, such as the clock. A locale or a permission brings one too. */
  privateWindow?: boolean;
}

/** A browser that serves one test after another at one address, since loading the app afresh costs more than most tests. */
export async function startProfile() {
  const { origin } = await listenOnLoopback(0, (request, response) => site.serve(request, response));
  let site = createSite(origin);
  const { args, ...browser } = launchOptions();
  const options = { ...browser, ...SCREEN, args: [...args, ...FLAGS], baseURL: origin };
  const context = await chromium.launchPersistentContext('', options);
  await keepStill(context);
  // Keeps the process alive between tests.
  const [keeper] = context.pages();
  await keeper.goto('/pages/site.css');
  // These would last into the next test, and need `privateWindow`.
  Object.assign(context, { clock: undefined, addInitScript: undefined, grantPermissions: undefined });

  return {
    async createPhone({ privateWindow, ...options }: ProfileOptions = {}): Promise<Phone> {
      const { browser: { viewport, colorScheme, ...lasting } = {}, ...siteOptions } = options;
      if (privateWindow || Object.keys(lasting).length > 0) {
        const phone = await createPhone(context.browser(), options);
        await keepStill(phone.context);
        return phone;
      }
      site = createSite(origin, siteOptions);
      const phone = await phoneIn(context, { origin, nextcloud: site.nextcloud, close: () => wipe(context, keeper) });
      if (viewport) await phone.page.setViewportSize(viewport);
      if (colorScheme) await phone.page.emulateMedia({ colorScheme });
      return phone;
    },
  };
}

export type Profile = Awaited<ReturnType<typeof startProfile>>;
