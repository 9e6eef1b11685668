import { closeLoginTab, openInBrowser, openLoginTab } from './browser';
import { device, isAndroid } from '../testing/device';

test.each(['javascript:alert(1)', 'intent://x#Intent;end', 'file:///etc/hosts', 'tassel://dataUrl=x'])(
  '%s never reaches the system',
  async (url) => {
    expect([await openInBrowser(url), await openLoginTab(url)]).toEqual([false, false]);
    expect(device.calls).toEqual([]);
  },
);

test('a phone with no browser is reported', async () => {
  device.installedApps.delete('browser');
  const url = 'https://example.org/';
  expect([await openInBrowser(url), await openLoginTab(url)]).toEqual([false, false]);
});

test('the login tab is closed where the system allows it, and closing it twice is harmless', async () => {
  const opened = openLoginTab('https://cloud.example.org/login');
  closeLoginTab();
  closeLoginTab();
  expect(await opened).toBe(true);
  expect(device.calls).toEqual([['openTab', 'https://cloud.example.org/login'], ...(isAndroid ? [] : [['closeTab']])]);
});
