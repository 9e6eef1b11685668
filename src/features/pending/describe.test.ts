import { activateLanguage } from '@/locales/activate';
import { describeChange } from './describeChange';
import { describeWait } from './describeWait';

beforeAll(() => activateLanguage(['en']));

const URL = 'https://example.org/';
const content = { url: URL, title: 'Bread {0}', description: 'Feed it', tags: ['rye', 'slow'], folderIds: [0] };
const to = (text) => ({ from: 'old', to: text });
const edit = (change) => ({ kind: 'updateBookmark', ...change });

test.each([
  [{ kind: 'createBookmark', content }, ['New bookmark', URL], `Bread {0}\n${URL}\nFeed it\nrye, slow`],
  [edit({ title: to('Rye'), url: to(URL) }), ['Edit bookmark', `New URL: ${URL}`, 'New title: Rye'], `Rye\n${URL}`],
  [edit({ description: to('') }), ['Edit bookmark', 'Remove the description'], ''],
  [
    edit({ addTags: ['c#', '{x}'], removeTags: ['old'] }),
    ['Edit bookmark', 'Add the tags c#, {x}', 'Remove the tag old'],
    'c#, {x}',
  ],
  [edit({ addFolders: [1], removeFolders: [2] }), ['Edit bookmark', 'Move to Folder 1'], ''],
  [edit({ addFolders: [1], removeFolders: [] }), ['Edit bookmark', 'Add to Folder 1'], ''],
  [edit({ removeFolders: [2] }), ['Edit bookmark', 'Remove from Folder 2'], ''],
  [{ kind: 'deleteBookmark' }, ['Delete bookmark'], ''],
  [{ kind: 'restoreBookmark', content }, ['Restore bookmark'], ''],
  [{ kind: 'purgeBookmark' }, ['Delete bookmark for ever'], ''],
  [{ kind: 'createFolder', title: 'Later', parentId: 0 }, ['New folder'], 'Later'],
  [
    { kind: 'updateFolder', title: 'Soon', parentId: 0 },
    ['Edit folder', 'Rename to “Soon”', 'Move to Folder 0'],
    'Soon',
  ],
  [{ kind: 'deleteFolder' }, ['Delete folder'], ''],
  [{ kind: 'purgeFolder' }, ['Delete folder for ever'], ''],
  [{ kind: 'unreadable', text: '{"ti' }, ['Damaged change'], '{"ti'],
  [{ kind: 'restoreFolder' }, ['Restore folder'], ''],
  [{ kind: 'renameTag', from: 'a', to: 'b' }, ['Rename tag', 'Rename to “b”'], ''],
  [{ kind: 'deleteTag', name: 'a' }, ['Delete tag'], ''],
])('%j is put in words, and its typed text is kept', (op, words, typed) => {
  const { action, details, text } = describeChange({ op }, (id) => `Folder ${id}`);
  expect([[action, ...details], text]).toEqual([words, typed]);
});

test.each([
  [{}, null],
  [{ blocked: true }, 'Waits for an earlier change that needs your attention.'],
  [{ problem: { kind: 'timeout' }, attempts: 3 }, 'The server took too long to answer. Tassel will try again.'],
  [
    { problem: { kind: 'serverError', status: 500 }, attempts: 10, parked: true },
    'The server failed with error 500. Stopped after 10 attempts.',
  ],
  [
    { problem: { kind: 'refused', status: 400, detail: 'Too long' }, parked: true },
    'The server refused it: “Too long”.',
  ],
  [{ problem: { kind: 'urlTaken' }, parked: true }, 'Another bookmark on the server already has this URL.'],
])('the wait of %j is explained', (change, words) => {
  expect(describeWait({ problem: null, parked: false, blocked: false, attempts: 1, ...change })).toBe(words);
});
