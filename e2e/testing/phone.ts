import { fileURLToPath } from 'node:url';
import type { Browser, BrowserContext, BrowserContextOptions } from 'playwright-core';
import { startPreview, type Preview, type SiteOptions } from '../../preview/server';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
};

export const EMPTY_LIBRARY = { folders: [], bookmarks: [] };

export const SCREEN = { viewport: VIEWPORTS.phone, hasTouch: true, colorScheme: 'light', locale: 'en-US' } as const;

const LOGIN_POLL_MS = 2000;

export type PhoneOptions = SiteOptions & { browser?: BrowserContextOptions };

/** A preview of its own and a fresh browser profile, with the app not yet opened. */
export async function createPhone(chromium: Pick<Browser, 'newContext'>, { browser, ...site }: PhoneOptions = {}) {
  const preview = await startPreview(site);
  const context = await chromium.newContext({ ...SCREEN, baseURL: preview.origin, ...browser });
  return phoneIn(context, { ...preview, close: () => context.close().then(preview.close) });
}

/** A new tab, and the ways of using the app in it. */
export async function phoneIn(context: BrowserContext, { origin, nextcloud, close }: Preview) {
  context.setDefaultTimeout(30_000);
  const errors: Error[] = [];
  const requests: string[] = [];
  context.on('weberror', (failure) => errors.push(failure.error()));
  context.on('request', (request) => requests.push(request.url()));
  const page = await context.newPage();

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  const setVisibility = (state: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      Object.defineProperty(document, 'hidden', { value: value === 'hidden', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  /** `delay` runs in the page, so it sees only its arguments. */
  const changeTimers = (delay: (ms: number, given: number) => number, given: number) =>
    page.evaluate(`{
      const start = setTimeout;
      void (window.setTimeout = (run, ms = 0, ...rest) => start(run, (${delay})(ms, ${given}), ...rest));
    }`);

  /** Presses a button that starts the login flow, and grants access in the tab that it opens. The app is made to ask for the result sooner. */
  async function approveLogin(buttonName: string | RegExp = 'Connect') {
    await changeTimers((ms, pollMs) => (ms === pollMs ? 200 : ms), LOGIN_POLL_MS);
    const [tab] = await Promise.all([context.waitForEvent('page'), button(buttonName).click()]);
    await tab.getByRole('button', { name: 'Grant access', exact: true }).click({ noWaitAfter: true });
    await page.bringToFront();
  }

  return {
    page,
    context,
    origin,
    nextcloud,
    /** Exceptions that no code in a page caught. */
    errors,
    /** The address of every request from any tab or frame. */
    requests,
    cards: page.getByTestId('bookmark-card'),
    button,
    field: (name: string) =>
      page.getByLabel(name, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true }),
    /** Waits until the text is on the screen. */
    see: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    approveLogin,
    /** Signs in from the Connect screen, and waits for the first sync to end. */
    async connect() {
      await approveLogin();
      await this.synced();
    },
    /** The status shows an edit a moment after it is made, so after one, first wait for "pending" or for the server. */
    synced: () =>
      page
        .getByTestId('sync-status')
        .filter({ hasText: /synced/i })
        .waitFor({ timeout: 90_000 }),
    share: (text: string, subject = '') => page.goto(`/share?${new URLSearchParams({ text, subject })}`),
    setOffline: (offline: boolean) => context.setOffline(offline),
    /** Until the next load, new timers of `least` ms or more run long, so that a slow machine misses no Undo or deadline. */
    stretchTimers: (least = 10_000) =>
      changeTimers((ms, least) => (ms < least ? ms : Math.max(ms, 10_000) * 10), least),
    toBackground: () => setVisibility('hidden'),
    toForeground: () => setVisibility('visible'),
    screenshot: (name: string) =>
      page.screenshot({
        path: fileURLToPath(new URL(`../output/${name}.png`, import.meta.url)),
        animations: 'disabled',
      }),
    close,
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
