import type { Phone } from './phone';

/** Changes the system to its other theme, waits for the app to follow, and says which that is. */
export async function switchTheme({ page }: Phone) {
  const [wasDark, before] = await page.evaluate(() => [
    matchMedia('(prefers-color-scheme: dark)').matches,
    document.body.style.background,
  ]);
  const colorScheme = wasDark ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((old) => document.body.style.background !== old, before);
  return colorScheme;
}
