import type { Page } from 'playwright-core';

/**
 * Does what a phone's font size setting does, which page zoom does not: text and its line height grow, `fontScale` says so,
 * and boxes keep their size. Icons, whose size is an inline style, stay as they are on a phone too.
 */
export async function scaleFonts(page: Page, scale: number) {
  await page.addInitScript((fontScale) => {
    Object.assign(window, { fontScale });
    const scaled = (rule: string) =>
      rule.replace(/\b(font|font-size|line-height):([\d.]+px)/g, `$1:calc($2 * var(--font-scale, ${fontScale}))`);
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      return insertRule.call(this, scaled(rule), index);
    };

    // react-native-web has the number written into it, so its module is edited as Metro's `__d` defines it.
    let define;
    function defineEdited(factory, ...rest) {
      const source = String(factory);
      const edited = source.replaceAll('fontScale:1,', 'fontScale:window.fontScale,');
      define(edited === source ? factory : window.eval(`(${edited})`), ...rest);
    }
    Object.defineProperty(window, '__d', { get: () => define && defineEdited, set: (metros) => (define = metros) });
  }, scale);
}

/** Changes the setting under the running app, until the next load. It needs `scaleFonts`. */
export const rescaleFonts = (page: Page, scale: number) =>
  page.evaluate((fontScale) => {
    Object.assign(window, { fontScale });
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    visualViewport.dispatchEvent(new Event('resize'));
  }, scale);
