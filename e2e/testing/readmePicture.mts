// Takes the README's picture from the preview: npm run picture
import { buildWebIfStale } from '../../scripts/build.mjs';
import { launchChromium } from './browser';
import { selectText } from './highlights';
import { createPhone, type Phone } from './phone';
import { openFromBrowse } from './steps';

/** Long enough for a transition to end, and for the cards' pictures to arrive. */
const SETTLE_MS = 3000;

await buildWebIfStale();
const chromium = await launchChromium();

async function connected(colorScheme: 'light' | 'dark') {
  const phone = await createPhone(chromium, { icons: true, browser: { colorScheme, deviceScaleFactor: 2 } });
  await phone.page.goto('/');
  await phone.connect();
  return phone;
}

async function shoot({ page }: Phone) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

const light = await connected('light');
const list = await shoot(light);
await light.share('https://example.org/rye-sourdough?utm_source=newsletter', 'A sourdough loaf with rye');
await light.button('Save').waitFor();
const save = await shoot(light);
await light.close();

const dark = await connected('dark');
await openFromBrowse(dark);
const browse = await shoot(dark);
await dark.page.getByTestId('tab-read-later').click();
await dark.cards.getByText('In praise of the night train').filter({ visible: true }).click();
const article = dark.page.getByTestId('article');
await article.getByText('couchette').first().waitFor();
await selectText(article, 'No other way', 'days.');
await dark.button('Highlight').tap();
const reader = await shoot(dark);
await dark.close();

const sheet = await chromium.newPage({ viewport: { width: 1640, height: 876 } });
await sheet.setContent(`<style>body { margin: 16px; display: flex; gap: 16px }
  img { width: 390px; border-radius: 20px; outline: 1px solid #8aa0b8 }</style>${list}${browse}${save}${reader}`);
await sheet.screenshot({ path: 'docs/images/screens.png', omitBackground: true });
await chromium.close();
