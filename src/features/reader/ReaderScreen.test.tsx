import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WALLS } from '@/core/articles/testing/walls';
import { pressBack } from '@/device/testing/fakeReactNative';
import { device, happens, launchConnected } from '@/shell/testing/app';
import { press } from '@/shell/testing/steps';

const URL = 'https://bakery.example/rye';
const ARCHIVE = '<p onclick="x()">Rye needs a sour dough.</p><a href="https://mill.example/">Mill</a>';
const RENDERED = `<html><head><title>Rye</title></head><body><p>${'Caraway suits rye, they say. '.repeat(40)}</p></body></html>`;

const fire = (view, event, nativeEvent) => happens(() => screen.getByTestId(view).props[event]({ nativeEvent }));
const navigate = (state) =>
  happens(() => screen.getByTestId('web-page').props.onNavigationStateChange({ loading: false, ...state }));
const commands = () => screen.getByTestId(/^(web-page|article)$/).props.commands;
const scripts = () => commands().map(([, script]) => script);

async function openReader({ html, offline, url = URL } = {}) {
  const app = await launchConnected({
    prepare(web) {
      const { id } = web.add({ url, title: 'Rye bread', description: 'Dense and dark', tags: ['baking'] });
      if (html) web.patch(id, { html });
    },
  });
  if (offline) await happens(() => device.setNetwork({ isConnected: false }));
  await fireEvent.press(await screen.findByText('Rye bread'));
  await screen.findByRole('button', { name: 'Open in browser' });
  const [id] = await app.workspace.library.bookmarks.ids({ query: {} });
  return { articles: app.workspace.articles, id };
}

/** Finishes loading, and gives the token that the app then sends into the page. */
async function finishLoading({ url = URL, canGoBack = false } = {}) {
  await screen.findByTestId('web-page');
  const before = scripts().length;
  await navigate({ url, canGoBack });
  await fire('web-page', 'onLoad', { url, canGoBack });
  await waitFor(() => expect(scripts()).toHaveLength(before + 1));
  return /postMessage\(\["(.+?)"/.exec(scripts()[before])[1];
}

it('loads only web pages, in a web view that keeps nothing and reaches nothing', async () => {
  await openReader();
  const { props } = await screen.findByTestId('web-page');
  expect(props).toMatchObject({
    source: { uri: URL },
    incognito: true,
    allowFileAccess: false,
    fraudulentWebsiteWarningEnabled: false,
    originWhitelist: ['*'],
  });
  const addresses = ['http://nas/a', 'file:///data/x', 'intent://x', 'tassel://x', 'javascript:x', 'data:text/html,x'];
  expect(addresses.filter((url) => props.onShouldStartLoadWithRequest({ url }))).toEqual(['http://nas/a']);

  await fire('web-page', 'onOpenWindow', { targetUrl: 'intent://x' });
  await fire('web-page', 'onOpenWindow', { targetUrl: 'https://mill.example/' });
  expect(scripts()).toEqual(['location.assign("https://mill.example/"); true;']);
});

it('shows progress, follows the page, goes back through it and hands on the page on show', async () => {
  await openReader();
  await screen.findByTestId('web-page');
  await fire('web-page', 'onLoadProgress', { progress: 0.6 });
  expect(screen.getByRole('progressbar', { name: 'Loading the page' })).toHaveAccessibilityValue({ now: 60 });
  expect(screen.getByRole('button', { name: 'Previous page' })).toBeDisabled();

  await navigate({ url: 'https://mill.example/flour', title: 'Flour', canGoBack: true, canGoForward: true });
  expect(screen.getByRole('heading', { name: 'Flour' })).toBeOnTheScreen();
  expect(screen.getByText('mill.example')).toBeOnTheScreen();
  await press('Previous page');
  await press('Next page');
  await press('Open in browser');
  expect(commands()).toEqual([['goBack'], ['goForward']]);
  await waitFor(() => expect(device.callsTo('openURL')).toEqual([['https://mill.example/flour']]));
});

it('copies the rendered page, and ignores messages that it did not ask for', async () => {
  const { articles, id } = await openReader();
  const token = await finishLoading();
  await fire('web-page', 'onMessage', { data: `guess\n${URL}\n${RENDERED.replaceAll('Caraway', 'Planted')}` });
  await fire('web-page', 'onMessage', { data: `${token}\n${URL}\n${RENDERED}` });
  await waitFor(async () => expect((await articles.open(id))?.html).toContain('Caraway'));

  await press('Article view');
  expect((await screen.findByTestId('article')).props.source.html).toContain('Caraway');
  expect(screen.queryByTestId('web-page')).toBeNull();
});

it('copies in an unseen web view that loads nothing, and in another once the system has ended that', async () => {
  const { articles, id } = await openReader();
  const sandbox = () => screen.queryByTestId('sandbox', { includeHiddenElements: true });
  expect(sandbox()).toBeNull();
  expect(await articles.capture(id, { url: URL, html: RENDERED })).toBeNull();
  expect(screen.queryByTestId('sandbox')).toBeNull();
  const { props } = sandbox();
  expect(props.source.html).toContain("default-src 'none'");
  expect([props.incognito, props.onShouldStartLoadWithRequest({ url: URL })]).toEqual([undefined, false]);

  await happens(() => props.onRenderProcessGone());
  expect(sandbox()).toBeNull();
  expect(await articles.capture(id, { url: URL, html: RENDERED })).toBeNull();
});

it.each([URL, 'https://consent.example/ask'])('copies the article once a notice at %s is answered', async (url) => {
  const { articles, id } = await openReader();
  const notice = `<html><body>${WALLS.consent}</body></html>`;
  await fire('web-page', 'onMessage', { data: `${await finishLoading({ url })}\n${url}\n${notice}` });
  await waitFor(async () => expect((await articles.open(id))?.html).toContain('cookies'));
  await fire('web-page', 'onMessage', { data: `${await finishLoading({ canGoBack: true })}\n${URL}\n${RENDERED}` });
  await waitFor(async () => expect((await articles.open(id)).html).toContain('Caraway'));
});

it('does not take a page that the user went on to for the bookmark', async () => {
  await openReader();
  await screen.findByTestId('web-page');
  const next = { url: 'https://mill.example/flour', title: 'Flour' };
  await navigate({ ...next, canGoBack: false });
  await fire('web-page', 'onLoad', { ...next, canGoBack: true });
  await navigate({ ...next, canGoBack: true });
  // Timers fire in order, so this one comes after the page's however busy the machine is.
  const { SETTLE_MS } = require('@/device/webView/WebPage');
  await happens(() => new Promise((resolve) => setTimeout(resolve, SETTLE_MS + 200)));
  expect(scripts()).toEqual([]);
  expect(screen.getByText('mill.example')).toBeOnTheScreen();
});

it('says so when the link turns out to be a download', async () => {
  await openReader();
  await fire('web-page', 'onMessage', { data: `${await finishLoading()}\nabout:blank\n<html></html>` });
  expect(await screen.findByText('This link is a file')).toBeOnTheScreen();
});

it('shows the details offline, and the page once back online', async () => {
  await openReader({ offline: true });
  expect(await screen.findByText('Page unavailable offline')).toBeOnTheScreen();
  expect(screen.getByText(URL)).toBeOnTheScreen();
  expect(screen.queryByTestId('web-page')).toBeNull();
  await happens(() => device.setNetwork({ isConnected: true }));
  expect(await screen.findByTestId('web-page')).toBeOnTheScreen();
});

it('falls back on the copy when the site does not answer, and remembers size and place', async () => {
  const { articles, id } = await openReader({ html: ARCHIVE });
  await screen.findByTestId('web-page');
  await fire('web-page', 'onError', { code: -2 });
  const { source, onShouldStartLoadWithRequest } = (await screen.findByTestId('article')).props;
  expect(source.html).toMatch(/default-src 'none'.*<p>Rye needs a sour dough/s);
  expect(onShouldStartLoadWithRequest({ url: URL })).toBe(false);

  await press('Appearance');
  await press('Larger text');
  await press('Close');
  expect(screen.getByTestId('article').props.source).toBe(source);
  expect(
    new Set(
      scripts()
        .join()
        .match(/"--size":".+?"/g),
    ).size,
  ).toBe(2);

  await fire('article', 'onMessage', { data: '{"type":"position","position":0.5,"moved":true}' });
  await press('Back');
  await waitFor(async () => expect((await articles.open(id)).position).toBe(0.5));
});

it('follows a link from the article, and the back button returns to it', async () => {
  await openReader({ html: ARCHIVE });
  await press('Article view');
  await screen.findByTestId('article');
  await fire('article', 'onMessage', { data: '{"type":"link","url":"https://mill.example/"}' });
  expect((await screen.findByTestId('web-page')).props.source).toEqual({ uri: 'https://mill.example/' });
  if (process.env.EXPO_OS === 'android') await happens(pressBack);
  else await press('Previous page');
  expect(await screen.findByTestId('article')).toBeOnTheScreen();
});

it('loads nothing for a link that is not a web page', async () => {
  await openReader({ url: 'javascript:alert(1)' });
  expect(await screen.findByText("This link isn't a web page")).toBeOnTheScreen();
  expect(screen.queryByTestId('web-page')).toBeNull();
});
