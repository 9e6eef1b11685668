import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { forgetSharedFiles, pickFile, saveTextFile, shareTextFile } from './files';
import { device, isAndroid } from '../testing/device';
import { clearTraces, forgetSiteData } from './traces';

const EXPORT = { name: 'bookmarks.html', mimeType: 'text/html', text: '<p>Grüße</p>' };

const contentsOf = (folder) =>
  readdirSync(join(device.disk, folder), { recursive: true })
    .map((name) => join(device.disk, folder, name))
    .filter((path) => statSync(path).isFile())
    .map((path) => readFileSync(path, 'utf8'));

test('a picked file is read, or refused by its size, and no copy stays behind', async () => {
  device.fileToPick = { name: 'links.csv', bytes: Uint8Array.of(1, 2, 3) };
  expect(await pickFile(3)).toEqual({ kind: 'picked', ...device.fileToPick });
  expect(await pickFile(2)).toEqual({ kind: 'tooLarge', name: 'links.csv', size: 3 });
  expect(contentsOf('cache')).toEqual([]);
});

test('cancelling a picker is no error', async () => {
  device.picksFolder = false;
  expect(await pickFile(3)).toEqual({ kind: 'cancelled' });
  expect(await saveTextFile(EXPORT)).toBe(false);
});

test('saving twice into one folder keeps both files', async () => {
  expect(await saveTextFile(EXPORT)).toBe(true);
  expect(await saveTextFile({ ...EXPORT, text: 'later' })).toBe(true);
  expect(contentsOf('picked').sort()).toEqual([EXPORT.text, 'later']);
});

test.each([
  ['the next start', forgetSharedFiles],
  ['sign-out', clearTraces],
])('a shared file is removed by %s', async (_when, remove) => {
  await shareTextFile(EXPORT);
  expect(device.callsTo('shareFile')).toEqual([[EXPORT.text, { mimeType: 'text/html' }]]);
  expect(contentsOf('cache')).toEqual([EXPORT.text]);
  await remove();
  expect(contentsOf('cache')).toEqual([]);
});

test.each([
  ['the next start', forgetSiteData],
  ['sign-out', clearTraces],
])("what sites stored in Android's web view is removed by %s", async (_when, remove) => {
  const storage = join(device.disk, 'app_webview/Default/Local Storage');
  mkdirSync(storage, { recursive: true });
  writeFileSync(join(storage, '000003.log'), 'token');
  await remove();
  expect(contentsOf('app_webview')).toEqual(isAndroid ? [] : ['token']);
});
