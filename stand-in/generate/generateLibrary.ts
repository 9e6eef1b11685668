import type { Library, LibraryBookmark, LibraryFolder } from '../library';
import { capitalise, languageAt, phrase, prose, TOPICS, type Language } from './languages';
import { Random } from './random';

const LARGEST = { bookmarks: 100_000, tags: 5000, folders: 2000, sites: 20_000 };
const DEEPEST = 8;
const FIRST_SAVE = Date.UTC(2014, 0, 1) / 1000;
const LAST_SAVE = Date.UTC(2025, 5, 1) / 1000;
const STOP_WORDS = 15;

const scaled = (largest: number, size: number) => Math.ceil(largest * (size / LARGEST.bookmarks) ** 0.75);

function uncommonWord(random: Random, { words } = languageAt(random.fraction())): string {
  return words[STOP_WORDS + random.rank(words.length - STOP_WORDS)] ?? '';
}

function distinct(count: number, first: string[], make: () => string): string[] {
  const values = new Set(first.slice(0, count));
  while (values.size < count) values.add(make());
  return [...values];
}

function generateFolders(random: Random, count: number): LibraryFolder[] {
  const depths: number[] = [];
  const titles = distinct(count, TOPICS.slice(0, 12), () => uncommonWord(random).toLowerCase());
  return titles.map((title, index) => {
    const candidate = index < 8 || random.chance(0.02) ? null : random.between(0, index - 1);
    const parent = candidate !== null && (depths[candidate] ?? 0) < DEEPEST ? candidate : null;
    depths.push(1 + (depths[parent ?? -1] ?? 0));
    return { title: capitalise(title), parent };
  });
}

function article(seed: number, language: Language, bytes: number): string {
  const random = new Random(seed);
  let html = '';
  while (Buffer.byteLength(html) < bytes) html += `<p>${prose(random, language, 700)}</p>\n`;
  return html;
}

/**
 * A library like a long-time user's, oldest first: skewed tags and sites, deep folders, eight languages.
 * With `articleBytes`, every bookmark has an archived page of about that size. A row carries it twice, as HTML and text.
 */
export function generateLibrary(size: number, seed: number, { articleBytes = 0 } = {}): Library {
  const random = new Random(seed);
  const english = languageAt(0);
  const folders = generateFolders(random, scaled(LARGEST.folders, size));
  const tags = distinct(scaled(LARGEST.tags, size), TOPICS, () => uncommonWord(random).toLowerCase());
  const sites = distinct(scaled(LARGEST.sites, size), [], () => {
    return `${random.pick(['', '', 'www.', 'www.', 'blog.', 'docs.'])}${uncommonWord(random, english)}.example`;
  });

  const bookmarks = Array.from({ length: size }, (_, index): LibraryBookmark => {
    const language = languageAt(random.fraction());
    const slug = Array.from({ length: random.between(1, 5) }, () => uncommonWord(random, english)).join('-');
    const added = Math.floor(FIRST_SAVE + ((LAST_SAVE - FIRST_SAVE) * (index + random.fraction())) / size);
    const ownTags = Array.from({ length: random.pick([0, 1, 1, 2, 2, 2, 3, 3, 4, 7]) }, () => random.pickSkewed(tags));
    // Every tag is used at least once, however rare.
    const [firstUse, nextUse] = [index, index + 1].map((at) => Math.floor((at * tags.length) / size));
    const places = Array.from({ length: random.chance(0.2) ? 0 : random.chance(0.03) ? 2 : 1 }, () =>
      random.rank(folders.length),
    );
    return {
      url: `https://${random.pickSkewed(sites)}/${random.pick(['', 'posts/', 'wiki/', 'articles/'])}${slug}-${index.toString(36)}`,
      title: phrase(random, language, random.between(3, 11)),
      description: prose(random, language, random.pick([0, 0, 0, 0, 0, 120, 120, 200, 300, 1000])),
      tags: [...new Set([...ownTags, ...tags.slice(firstUse, nextUse)])],
      folders: [...new Set(places)],
      added,
      lastmodified: random.chance(0.15) ? random.between(added, LAST_SAVE) : added,
      available: !random.chance(0.02),
      html: articleBytes ? () => article(seed + index, language, articleBytes) : undefined,
    };
  });
  return { folders, bookmarks };
}
