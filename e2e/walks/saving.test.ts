import { faults } from '../../stand-in';
import { TYPED, walk, type Walker } from '../testing/walk';

async function save({ phone, say, stop, press, type, button, text, field, dialog }: Walker) {
  await press('Add bookmark');
  await stop('Save', field('URL'));
  await press('Save');
  await stop('Save, no link', text('Enter the link to save'));
  await type('Title', TYPED.title);
  await type('URL', `${TYPED.url}?utm_source=mail`);
  await stop('Save, tracking', text('Tracking will be removed'));
  await type('Tags', 'bread');
  await field('Tags').press('Enter');
  await type('Tags', 're');
  await stop('Save, tags', phone.page.getByTestId('tag-suggestion'));
  await type('Tags', '');
  await press('Folder');
  await stop('Folder picker', phone.page.getByTestId('folder-option'));
  await press('New folder');
  await stop('New folder', field('Folder name'));
  await dialog.getByText(say('Inside'), { exact: true }).click();
  await stop('New folder, parent', text('Create it inside'));
  await press('Close');
  await type('Folder name', TYPED.folder);
  await press('Create');
  await stop('Save, filed', button('Also file in…'));
  await press('Close');
  await stop('Discard?', dialog);
  await press('Keep editing');
  await press('Save');
  await stop('List, saved', text('Saved'));

  await phone.share(TYPED.url);
  await stop('Share, already saved', text('Already saved'));
  await press('Close');
  await phone.share(['a', 'b', 'c'].map((name) => `https://example.org/${name}`).join(' '), TYPED.title);
  await stop('Share, several links', text('Include all'));
  await press('Save');
  await button('Add bookmark').waitFor();
  await phone.share(TYPED.nonsense);
  await stop('Share, no link', text('No link found in shared text'));
  await press('Close');
}

async function readOnly({ phone, stop, press, choose, type, field, text }: Walker) {
  const [url, owner] = ['https://example.org/routes', phone.nextcloud.addUser('other')];
  const folder = owner.addFolder(TYPED.folder);
  owner.add({ url, title: TYPED.folder, folders: [folder] });
  owner.share(folder, phone.nextcloud.web.id);
  await phone.page.reload();
  await type('Search', 'example.org/routes');
  await field('Search').blur();
  await phone.cards.getByRole('button', { name: TYPED.folder }).waitFor();
  await phone.cards.nth(1).waitFor({ state: 'detached' });
  await press('More actions');
  await stop('More actions, read-only', text('In a read-only shared folder'));
  await choose('Details');
  await stop('Read-only bookmark', text('Shared bookmark'));
  await press('Close');
  await press('Clear');
  await field('Search').blur();
  owner.unshare(folder);
}

async function syncTrouble({ phone, say, stop, press, type, control, button, text, dialog }: Walker) {
  const { web } = phone.nextcloud;
  async function writeNote(note: string) {
    await phone.share(TYPED.url);
    await type('Description', note);
    await press('Save');
  }
  const allow = phone.nextcloud.intercept(faults.status(403), { when: /^PUT bookmark/ });
  await writeNote(TYPED.note);
  await stop('List, change refused', button('Review'));
  await press('Review');
  const act = (message: string) => control('button', `${say(message)}: ${TYPED.title}`);
  await stop('Pending, refused', act('Retry'));
  await act('Discard').click();
  await stop('Discard change?', dialog);
  await press('Cancel');

  await phone.setOffline(true);
  allow();
  web.edit(web.find(TYPED.url).id, { description: TYPED.otherNote });
  await act('Retry').click();
  await stop('Pending, offline', text('Waiting to be sent'));
  await phone.setOffline(false);
  await stop('Pending, conflict', act('Dismiss'));
  await press('Back');
  await stop('List, conflict', phone.page.getByTestId('conflict-banner'));
  await press('Review');
  await act('Dismiss').click();
  await stop('Pending, nothing', text('Nothing is waiting'));
  await press('Back');
}

walk({ name: 'saving', legs: [save, readOnly, syncTrouble] });
