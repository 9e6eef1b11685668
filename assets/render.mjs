// Draws the PNGs in this folder from mark.svg: `node assets/render.mjs PATH_TO_CHROMIUM`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const BLUE = 'background: #0B3A66';
// Android may crop an adaptive icon to the circle in its middle 61%.
const PICTURES = {
  icon: { size: 1024, scale: 1, style: BLUE },
  favicon: { size: 64, scale: 1.15, style: `${BLUE}; border-radius: 22%` },
  'adaptive-icon': { size: 1024, scale: 0.66 },
  'monochrome-icon': { size: 1024, scale: 0.66, style: 'filter: brightness(0) invert(1)' },
  'splash-icon': { size: 1024, scale: 1 },
};

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = readFileSync(here('mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [name, { size, scale, style = '' }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; scale: ${scale} }</style><div style="${style}">${mark}</div>`,
  );
  await page.screenshot({ path: here(`${name}.png`), omitBackground: true });
}
await browser.close();
