import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { connectedPhone, expectAccessible, type Phone } from './testing';
import { selectText } from './testing/highlights';
import { openFromBrowse, pressInDialog } from './testing/steps';

/** The server has archived it, so every phone has its copy. */
const TITLE = 'In praise of the night train';
const SENTENCE = 'A seat is cheap, and you will remember why.';
const LAST_WORDS = 'Night trains give way to freight';

const article = (phone: Phone) => phone.page.getByTestId('article');
const marks = (phone: Phone) => article(phone).locator('mark.highlight');
const marked = async (phone: Phone) => (await marks(phone).allTextContents()).join('').replace(/\s+/g, ' ');
const place = (phone: Phone) =>
  article(phone).evaluate((view) => view.scrollTop / (view.scrollHeight - view.clientHeight));

async function readOffline(phone: Phone) {
  await phone.setOffline(true);
  await phone.cards.getByText(TITLE).click();
  await article(phone).getByText('couchette').first().waitFor();
}

async function highlight(phone: Phone, text: string, note?: string) {
  const words = text.split(' ');
  await selectText(article(phone), words.slice(0, 2).join(' '), words.at(-1));
  await phone.button(note ? 'Add note' : 'Highlight').tap();
  if (note)
    await phone
      .field('Note')
      .fill(note)
      .then(() => pressInDialog(phone, 'Save'));
  await expect.poll(() => marked(phone)).toContain(text);
}

it('a highlight is edited, deleted and restored, found in Browse, opened there and exported', async () => {
  const phone = await connectedPhone();
  await phone.stretchTimers();
  await readOffline(phone);
  const note = `<img src="/pages/loaf.svg" onerror="throw 1"> *Book* early`;
  const requestsBefore = phone.requests.length;
  await highlight(phone, SENTENCE, 'First thought');
  await marks(phone).first().tap();
  await phone.field('Note').fill(note);
  await expectAccessible(phone);
  await pressInDialog(phone, 'Save');
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await marks(phone).first().tap();
  await pressInDialog(phone, 'Delete');
  await expect.poll(() => marked(phone)).toBe('');
  await phone.button('Undo').click();
  await expect.poll(() => marked(phone)).toBe(SENTENCE);
  await highlight(phone, LAST_WORDS);
  await phone.button('Back').click();

  await openFromBrowse(phone, 'Highlights');
  await phone.see('2 highlights · 2 changes not synced');
  await phone.button(LAST_WORDS).click();
  await expect.poll(() => place(phone)).toBeGreaterThan(0.8);
  await phone.button('Back').click();
  await phone.field('Find a highlight').fill('EARLY book');
  await phone.see(/^1 highlight/);
  await phone.button('Export highlights').click();
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.page.getByRole('menuitem', { name: 'Save the file' }).click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toBe(
    `## [${TITLE}](<${phone.origin}/pages/night-trains>)\n\n> ${SENTENCE}\n\n\\<img src="/pages/loaf.svg" onerror="throw 1"\\> \\*Book\\* early\n`,
  );
  expect(phone.requests.slice(requestsBefore).filter((url) => url.includes('/pages/'))).toEqual([]);
});

it('without file access it says that highlights stay on the phone, and warns of them before signing out', async () => {
  const phone = await connectedPhone({ fileAccess: false });
  await readOffline(phone);
  await highlight(phone, SENTENCE);
  await phone.button('Back').click();
  await phone.setOffline(false);
  await phone.button('Settings').click();
  await phone.see("Your server doesn't let Tassel write files");
  await phone.button('Sign out').click();
  await phone.see('1 unsynced change to highlights will be lost.');
  await pressInDialog(phone, 'Cancel');

  phone.nextcloud.switches.fileAccess = true;
  await phone.button('Sync now').click();
  await phone.page.getByText('stay on this phone').waitFor({ state: 'detached' });
  expect(phone.nextcloud.files().list('.tassel')).toHaveLength(1);
});
