// The routes beside sync, asked directly: sharing, pictures and files.
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { link, onEachServer } from './testing/suite';

const OCS = { 'ocs-apirequest': 'true', accept: 'application/json' };
const ETAGS = '<?xml version="1.0"?><d:propfind xmlns:d="DAV:"><d:prop><d:getetag/></d:prop></d:propfind>';

onEachServer((scene) => {
  const read = async (path: string) => (await scene.other.send('GET', path, OCS)).json();

  test('the server says whether it fetches pictures', async () => {
    const setting = await read('index.php/apps/bookmarks/settings/privacy.enableScraping');
    expect(setting['privacy.enableScraping']).toMatch(/^(true|false)$/);
  });

  test('a bookmark’s picture and icon are an image or a plain 404, which is never held against us', async () => {
    const { id } = await scene.other.add({ url: link('a') });
    for (const route of ['image', 'favicon']) {
      const { status, headers } = await scene.other.send(
        'GET',
        `index.php/apps/bookmarks/public/rest/v2/bookmark/${id}/${route}`,
      );
      expect(`${status} ${headers.get('content-type')}`).toMatch(/^(200 image\/|404 )/);
      expect(headers.has('x-nextcloud-bruteforce-throttled')).toBe(false);
    }
  });

  test('a public link is made once, shows notes to anyone, and ends', async ({ skip }) => {
    const { other } = scene;
    const { capabilities } = (await read('ocs/v2.php/cloud/capabilities')).ocs.data;
    skip(!capabilities.files_sharing.public.enabled, 'public links are off');
    const folder = await other.addFolder('F');
    await other.add({ url: link('a'), folders: [folder] });
    const make = async () => (await other.call<{ item: string }>('POST', `folder/${folder}/publictoken`)).item;
    const token = await make();
    expect(await make()).toBe(token);
    const shown = await fetch(`${other.url}/index.php/apps/bookmarks/public/rest/v2/bookmark?page=-1&token=${token}`);
    expect((await shown.json()).data).toMatchObject([{ description: 'Note' }]);
    await other.call('DELETE', `folder/${folder}/publictoken`);
    expect(await make()).not.toBe(token);
  });

  test('a file is written and read, and its folder’s ETag follows it', async ({ skip }) => {
    const { send } = scene.other;
    const folder = `remote.php/webdav/.tassel-test-${randomUUID()}`;
    const made = await send('MKCOL', folder);
    skip([403, 507].includes(made.status), 'the account has no file access or no quota');
    onTestFinished(async () => void (await send('DELETE', folder, { 'x-nc-skip-trashbin': 'true' })));
    const listing = async (depth: string) => (await send('PROPFIND', folder, { depth }, ETAGS)).text();
    const before = await listing('0');

    const written = await send('PUT', `${folder}/a.json`, {}, '{"v":1}');

    expect([made.status, written.status, (await send('MKCOL', folder)).status]).toEqual([201, 201, 405]);
    expect(await (await send('GET', `${folder}/a.json`)).text()).toBe('{"v":1}');
    expect(await listing('0')).not.toBe(before);
    expect(await listing('1')).toContain(written.headers.get('oc-etag')!.replaceAll('"', ''));
  });
});

onEachServer(
  (scene) => {
    test('a person is found by name, and a share with them is made, changed and ended', async () => {
      const { other, friend } = scene;
      const { userId } = friend.login;
      const search = `ocs/v2.php/core/autocomplete/get?itemType=&itemId=&shareTypes[]=0&search=${encodeURIComponent(userId)}`;
      const found = (await (await other.send('GET', search, OCS)).json()).ocs.data;
      expect(found).toContainEqual(expect.objectContaining({ id: userId, source: 'users' }));

      const folder = await other.addFolder('F');
      const shares = async () => (await other.call<{ data: object[] }>('GET', `folder/${folder}/shares`)).data;
      const id = await other.share(folder, friend, false);
      await other.call('PUT', `share/${id}`, { canWrite: true, canShare: false });
      expect(await shares()).toMatchObject([{ id, participant: userId, type: 0, canWrite: true }]);
      expect(await friend.folders()).toMatchObject([{ id: folder }]);
      await other.call('DELETE', `share/${id}`);
      expect([await shares(), await friend.folders()]).toEqual([[], []]);
    });
  },
  { accounts: 2 },
);
