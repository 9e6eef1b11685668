import { expect, test } from 'vitest';
import { checkDraft, draftLink, draftOf } from './draft';
import { joinNotes, proposeMerge } from './merge';

const blank = { url: 'https://example.org/a', title: '', description: '', tags: [], folderIds: [0] };

test('a new bookmark is cleaned up, and tags that were only typed are kept', () => {
  const draft = {
    ...draftOf(blank),
    url: 'example.org/a?utm_source=x&p=1#',
    title: ' Rye ',
    tags: { tags: ['a'], typed: 'b' },
  };
  expect(checkDraft(draft, null).content).toEqual({
    ...blank,
    url: 'https://example.org/a?p=1',
    title: 'Rye',
    tags: ['a', 'b'],
  });
  expect(checkDraft({ ...draft, keepTracking: true }, null).content.url).toBe('https://example.org/a?utm_source=x&p=1');
});

test.each([
  ['3.14 aB:/ 浇水的窍门 https://v.example/Qw9Zt/ 复制此链接，打开应用观看！', 'https://v.example/Qw9Zt/'],
  ['Check this out https://example.org/a.', 'https://example.org/a'],
  ['https://example.org/a is worth a look', 'https://example.org/a'],
  ['https://example.org/a\nRye bread', 'https://example.org/a'],
  ['https://example.org/mian，很好', 'https://example.org/mian'],
  ['Read:https://example.org/a', 'https://example.org/a'],
  ['<https://example.org/a>', 'https://example.org/a'],
  ['[Rye](https://example.org/a?utm_source=x)', 'https://example.org/a'],
  ['https://example.org/my notes.pdf', 'https://example.org/my%20notes.pdf'],
  ['example.org/go?to=https://example.com/', 'https://example.org/go?to=https://example.com/'],
  ['See https://example.org/a and https://example.org/b/', 'severalLinks'],
  ["javascript:open('https://example.org/')", 'otherScheme'],
  ['https://exa mple.org/', 'notAnAddress'],
])('%j in the URL field gives %s', (url, expected) => {
  const link = draftLink({ url, keepTracking: false });
  expect(link.value ?? link.problem).toBe(expected);
});

test('each bad field gets its own problem', () => {
  const draft = {
    ...draftOf(blank),
    url: '',
    title: 'é'.repeat(513),
    description: 'a\0',
    tags: { tags: [], typed: '0' },
  };
  expect(checkDraft(draft, null).problems).toEqual({
    url: 'empty',
    title: 'tooLong',
    description: 'brokenCharacter',
    tags: 'zero',
  });
});

test.each(['ftp://files.example.org/pub/', 'javascript:void(0)', 'https://example.org/?utm_source=x#'])(
  'what another client stored at %s can be tagged, and stays as it is',
  (url) => {
    const stored = { url, title: ' t'.repeat(900), description: 'a\r\n', tags: ['a,b', 'X', 'x'], folderIds: [4, 7] };
    const draft = { ...draftOf(stored), tags: { tags: stored.tags, typed: 'new' } };
    expect(checkDraft(draft, stored).content).toEqual({ ...stored, tags: [...stored.tags, 'new'] });
  },
);

test('notes are joined without repeats, and none is lost', () => {
  expect(joinNotes(['rye', '', ' rye\n', 'dryer', 'oven\n\nsteam', 'steam'])).toBe('rye\n\ndryer\n\noven\n\nsteam');
});

test('a merge keeps the address without tracking and a title that is not just the link', () => {
  const tracked = { ...blank, url: `${blank.url}?fbclid=1`, title: 'Rye', description: 'one' };
  const clean = { ...blank, title: `${blank.url}/`, description: 'two' };
  expect(proposeMerge([tracked, clean])).toEqual({ keep: clean, title: 'Rye', description: 'one\n\ntwo' });
});
