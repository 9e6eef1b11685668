import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PAGES } from './files';

const SITES = {
  en: {
    direction: 'ltr',
    name: 'Field Notes',
    menu: { sourdough: 'Bread', backups: 'Backups', 'night-trains': 'Trains' },
    footer: 'A sample article, written for the Tassel preview.',
  },
  ar: {
    direction: 'rtl',
    name: 'ملاحظات',
    menu: { sourdough: 'الخبز', backups: 'النسخ الاحتياطي', 'night-trains': 'القطارات' },
    footer: 'مقالة نموذجية كُتبت لمعاينة Tassel.',
  },
};

export const isArticle = (name: string): boolean => readdirSync(PAGES).includes(`${name}.html`);

export function readArticle(name: string): { language: keyof typeof SITES; content: string } {
  const [, language, content] = /^<article lang="(\w+)">([^]*)<\/article>/.exec(
    readFileSync(join(PAGES, `${name}.html`), 'utf8'),
  )!;
  return { language: language as keyof typeof SITES, content: content! };
}

/** A sample article inside its site's menu and footer, which give the Reader something to leave out. */
export function articlePage(name: string): string {
  const { language, content } = readArticle(name);
  const site = SITES[language];
  const menu = Object.entries(site.menu).map(([page, label]) => `<a href="/pages/${page}">${label}</a>`);
  return `<!doctype html>
<html lang="${language}" dir="${site.direction}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>${/<h1>(.*)<\/h1>/.exec(content)?.[1]}</title>
    <meta property="og:image" content="/pages/${name}.png" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/pages/site.css" />
  </head>
  <body>
    <nav><b>${site.name}</b> ${menu.join(' ')}</nav>
    <main aria-label="${site.name}"><article>${content}</article></main>
    <footer>${site.footer}</footer>
  </body>
</html>`;
}
