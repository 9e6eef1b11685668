import notices from '@/features/licences/notices.json';
import type { Phone } from '../phone';

/** All that the walk types, shares and imports. */
export const TYPED = {
  url: 'https://example.org/rye',
  title: 'Rye with caraway',
  note: 'Needs two days',
  passage: 'A seat is cheap',
  otherNote: 'Written on the web',
  folder: 'Cycling club',
  search: 'sourdough',
  nonsense: 'xyzzy plugh',
  user: 'wren',
  file: 'browser.html',
};

/** The texts that a screen may show although no catalogue has them, the longest first. */
export function usersWords({ nextcloud: { web } }: Phone): string[] {
  const words = [
    ...[
      'Tassel',
      'demo',
      'read-later',
      `${TYPED.user} @`,
      'tag:',
      'folder:',
      'site:',
      'before:',
      'after:',
      'is:untagged',
      'is:unfiled',
      'is:duplicate',
      'is:broken',
      'utm_source',
    ],
    ...Object.values(TYPED),
    // The headings of the article that the walk reads.
    ...['Why it turns blue', 'Making one'],
    ...web.bookmarks().flatMap(({ title, description, tags }) => [title, description, ...tags]),
    ...web.folders().map(({ title }) => title),
    ...notices.packages.flatMap(({ name, licence, text }) => [name, licence, notices.texts[text]]),
  ];
  return [...new Set(words.filter(Boolean))].sort((a, b) => b.length - a.length);
}
