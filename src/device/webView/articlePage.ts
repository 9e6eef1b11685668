import type { ArticleViewProps } from './types';

/** No script of the document runs and nothing is fetched. What the app injects is not subject to this policy. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

export function articlePage({ html, css, variables }: Pick<ArticleViewProps, 'html' | 'css' | 'variables'>): string {
  const declarations = Object.entries(variables).map(([name, value]) => `${name}: ${value};`);
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>:root { ${declarations.join(' ')} } body { margin: 0; } ${css}</style>
</head><body class="tassel-article">${html}</body></html>`;
}
