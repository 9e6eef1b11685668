import { cardText, initialOf } from './cardText';

const bookmark = {
  title: 'Bread',
  url: 'https://example.org/loaves/rye',
  site: 'example.org',
  tags: ['a', 'b', 'c', 'starter'],
  description: `${'Filler words. '.repeat(20)}Feed the Sauerteig\nevery day with crème.`,
};

test.each([
  ['', null],
  ['bread', null],
  ['-sauerteig', null],
  ['bread SAUERTEIG', '…Filler words. Feed the Sauerteig every day with crème.'],
  ['creme', '…every day with crème.'],
  ['loaves', 'https://example.org/loaves/rye'],
])('the excerpt for %j explains only what the rest of the card does not', (search, excerpt) => {
  const { note, explains } = cardText(bookmark, search);
  expect(explains ? note : null).toBe(excerpt);
});

test('a tag that matches is among the three shown', () => {
  expect(cardText(bookmark, 'start')).toMatchObject({ tags: ['starter', 'a', 'b'], moreTags: 1 });
});

test('a star is a mark and no chip, unless it was searched for', () => {
  const starred = { ...bookmark, tags: ['Starred', 'a'] };
  expect([cardText(starred, '').tags, cardText(starred, 'starr').tags]).toEqual([['a'], ['Starred', 'a']]);
});

test('a blank title or site gives way to the URL', () => {
  const url = 'javascript:void(0)';
  expect(cardText({ ...bookmark, title: ' ', site: '', url }, '')).toMatchObject({ title: url, address: url });
});

test.each([
  ['docs.nextcloud.com', 'N'],
  ['news.bbc.co.uk', 'B'],
  ['nas', 'N'],
  ['192.168.1.4', 'R'],
  ['[::1]', 'R'],
])('the monogram of %s is %s', (site, letter) => {
  expect(initialOf(site, '“router”')).toBe(letter);
});
