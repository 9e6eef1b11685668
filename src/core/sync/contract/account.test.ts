import { expect, onTestFinished, test } from 'vitest';
import { DEMO, startStandIn } from '../../../../stand-in';
import { openEmptyAccount } from './testing/account';

test.each(['a bookmark', 'a trashed bookmark', 'a trashed folder'])(
  'the suite refuses an account with %s',
  async (what) => {
    const standIn = await startStandIn();
    onTestFinished(() => standIn.close());
    const { web } = standIn;
    const folder = what === 'a trashed folder' ? web.addFolder('Kept') : -1;
    const { id } = web.add({ url: 'https://example.org/', title: 'Kept', description: '', folders: [folder] });
    if (what === 'a trashed bookmark') web.trash(id);
    if (what === 'a trashed folder') web.trashFolder(folder);

    await expect(openEmptyAccount(standIn.url, DEMO.loginName, DEMO.appPassword)).rejects.toThrow('Use an empty one');
    expect(standIn.log.filter(({ method }) => method !== 'GET')).toEqual([]);
  },
);
