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

/** Holds the reader's place while the layout changes, and posts it and tapped links. */
export const articleScript = (initialPosition: number, target = ''): string => `(function () {
  var page = document.documentElement, position = ${initialPosition}, range = -1;
  var target = document.getElementById(${JSON.stringify(target)});
  function post(message) { window.ReactNativeWebView.postMessage(JSON.stringify(message)); }
  function currentRange() { return page.scrollHeight - page.clientHeight; }
  var layout = new ResizeObserver(function () {
    range = currentRange();
    if (target && range > 0) position = Math.min(1, Math.max(0, (target.getBoundingClientRect().top + scrollY - innerHeight / 3) / range));
    scrollTo(0, position * range);
  });
  layout.observe(document.body);
  addEventListener('scroll', function () {
    if (range <= 0 || range !== currentRange() || Math.abs(scrollY - position * range) < 2) return;
    target = null;
    position = Math.min(1, Math.max(0, scrollY / range));
    post({ position: position });
  });
  addEventListener('resize', function () { range = currentRange(); });
  addEventListener('click', function (event) {
    var link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    var href = link.getAttribute('href'), place = href[0] === '#' && document.getElementById(href.slice(1));
    if (place) place.scrollIntoView();
    else post({ link: href });
  });
})(); true;`;
