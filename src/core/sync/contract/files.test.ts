// Highlights between two phones, through Tassel's WebDAV client, in a folder of the test's own.
import { expect, onTestFinished, test } from 'vitest';
import { FilesRefused, openFileFolder } from '@/core/nextcloud/files';
import { nodeRandom } from '@/core/testing/nodePorts';
import { openPhone } from '@/core/testing/phone';
import { receive, send } from '../reading/exchange';
import { asReader } from '../reading/testing/reader';
import { link, onEachServer } from './testing/suite';

onEachServer((scene) => {
  test('highlights travel in files that are made, listed, read and deleted', async ({ skip }) => {
    const { other } = scene;
    await scene.known();
    const second = await openPhone(other, other.login);
    onTestFinished(second.close);
    const [a, b] = [asReader(scene.phone), asReader(second)];
    const name = `.tassel-test-${nodeRandom.hex(8)}`;
    const folder = openFileFolder(a.server, other.login.userId, name, new AbortController().signal);
    onTestFinished(async () => {
      await other.send('DELETE', `remote.php/webdav/${name}`, { 'x-nc-skip-trashbin': 'true' });
    });
    expect(await folder.list()).toEqual({ etag: '', files: [] });

    const highlight = await a.mark(link('a'), 'Crème brûlée 🍮');
    await send(a.db, folder, nodeRandom).catch((error) => {
      skip(error instanceof FilesRefused && error.reason !== 'blocked', 'the account has no file access or no quota');
      throw error;
    });
    await receive(b.db, folder);
    expect(await b.lines()).toEqual(['Crème brûlée 🍮']);

    await a.highlights.setNote(highlight, 'At once');
    await send(a.db, folder, nodeRandom);
    await receive(b.db, folder);
    expect([await b.lines(), (await folder.list()).files.length]).toEqual([['Crème brûlée 🍮: At once'], 1]);

    // A phone knows its own file in the listing, and then asks only for the folder's ETag.
    scene.requests.length = 0;
    await receive(a.db, folder);
    await receive(a.db, folder);
    expect(scene.requests.map((line) => line.split(' ')[0])).toEqual(['PROPFIND', 'PROPFIND']);
  });
});
