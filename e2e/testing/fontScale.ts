import type { BrowserContext } from 'playwright-core';

/**
 * Does what a phone's font size setting does, which page zoom does not: text and its line height grow, `fontScale` says so,
 * and boxes keep their size. Icons, whose size is an inline style, stay as they are on a phone too.
 */
export async function scaleFonts(context: BrowserContext, scale: number) {
  await context.addInitScript((factor) => {
    const scaled = (rule: string) =>
      rule.replace(/\b(font|font-size|line-height):([\d.]+)px/g, (_, name, size) => `${name}:${size * factor}px`);
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      return insertRule.call(this, scaled(rule), index);
    };
  }, scale);
  // react-native-web has the number written into it.
  await context.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`) });
  });
}
