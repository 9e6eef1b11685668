// Takes the README's picture from the built preview: npm run picture
import { launchChromium } from './browser';
import { createPhone } from './phone';

const chromium = await launchChromium();
const shots: Buffer[] = [];

for (const colorScheme of ['light', 'dark'] as const) {
  const phone = await createPhone(chromium, { browser: { colorScheme, deviceScaleFactor: 2 } });
  const { page } = phone;
  async function shoot() {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(800);
    shots.push(await page.screenshot());
  }
  await page.goto('/');
  await phone.connect();
  if (colorScheme === 'light') {
    await shoot();
    await phone.share('https://example.org/pruning?utm_source=newsletter', 'A winter pruning guide');
    await phone.field('Tags').fill('re');
  } else {
    await phone.field('Search').fill('train');
    await shoot();
    await phone.field('Search').fill('sourdough loaf');
    await phone.cards.filter({ hasText: 'A first sourdough loaf' }).click();
    await phone.button('Article view').click();
  }
  await shoot();
  await phone.close();
}

const sheet = await chromium.newPage({ viewport: { width: 1640, height: 876 } });
const picture = (at: number) => `<img src="data:image/png;base64,${shots[at].toString('base64')}">`;
await sheet.setContent(`<style>body { margin: 16px; display: flex; gap: 16px }
  img { width: 390px; border-radius: 20px; outline: 1px solid #8aa0b8 }</style>${[0, 2, 1, 3].map(picture).join('')}`);
await sheet.screenshot({ path: 'docs/images/screens.png', omitBackground: true });
await chromium.close();
