import { expect, test } from 'vitest';
import { folderContents } from './reads';

test('the contents of a large library are gathered over several tasks, however its folders divide it', async () => {
  const bookmarks = (first, length) => Array.from({ length }, (_, at) => ({ type: 'bookmark', id: first + at }));
  const folders = Array.from({ length: 50 }, (_, at) => ({
    type: 'folder',
    id: at + 1,
    children: bookmarks(100_000 + at * 1000, 1000),
  }));
  const reply = { status: 200, json: { status: 'success', data: [...bookmarks(1, 45_000), ...folders] } };
  let tasks = 0;
  const contents = await folderContents({ request: async () => reply }, async () => tasks++);
  expect([tasks, contents.size, contents.get(-1).size, contents.get(50).size]).toEqual([5, 51, 45_000, 1000]);
});
