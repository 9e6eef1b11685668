import type { BrowserContext, Page } from 'playwright-core';

/**
 * Does what a phone's font size setting does, which page zoom does not: text and its line height grow, `fontScale` says so,
 * and boxes keep their size. Icons, whose size is an inline style, stay as they are on a phone too.
 */
export async function scaleFonts(context: BrowserContext, scale: number) {
  await context.addInitScript((fontScale) => {
    Object.assign(window, { fontScale });
    const scaled = (rule: string) =>
      rule.replace(/\b(font|font-size|line-height):([\d.]+px)/g, `$1:calc($2 * var(--font-scale, ${fontScale}))`);
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      return insertRule.call(this, scaled(rule), index);
    };
  }, scale);
  // react-native-web has the number written into it.
  await context.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:globalThis.fontScale,');
    await route.fulfill({ response, body });
  });
}

/** Changes the setting under the running app, until the next load. It needs `scaleFonts`. */
export const rescaleFonts = (page: Page, scale: number) =>
  page.evaluate((fontScale) => {
    Object.assign(window, { fontScale });
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    visualViewport.dispatchEvent(new Event('resize'));
  }, scale);
