import type { ArticleCommand, Start } from './article/messages';

// These run inside a web view. They are text because Hermes keeps no source of a function.

/**
 * Posts `token`, the address and the rendered document, a line each. Frames share the channel but cannot know the token.
 * Scripts and styles are most of a page's bytes and none of its article, so they stay behind.
 */
export const snapshotScript = (token: string): string => `(function () {
  var html = '';
  if (/html/.test(document.contentType)) {
    var copy = document.implementation.createHTMLDocument('').importNode(document.documentElement, true);
    copy.querySelectorAll('script:not([type="application/ld+json"]):not([type^="math/"]), style, link:not([rel*=icon]):not([rel~=next]), svg, template').forEach(function (node) {
      node.remove();
    });
    html = copy.outerHTML;
  }
  window.ReactNativeWebView.postMessage([${JSON.stringify(token)}, location.href, html].join('\\n'));
})(); true;`;

export const variablesScript = (variables: Record<string, string>): string => `
  Object.entries(${JSON.stringify(variables)}).forEach(function (entry) {
    document.documentElement.style.setProperty(entry[0], entry[1]);
  }); true;`;

/** Android can report one load twice. */
export const startScript = (program: string, start: Start): string =>
  `if (!window.article) {\n${program}\nopenArticle(${JSON.stringify(start)}); } true;`;

export const commandScript = (command: ArticleCommand): string =>
  `window.article && article(${JSON.stringify(command)}); true;`;
