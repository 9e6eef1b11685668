import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Library } from '../stand-in';
import { PAGES } from './files';
import sample from './sample.json';

const NEWEST = Date.UTC(2026, 0, 5, 9) / 1000;
const SECONDS_APART = 190_000;

function archivedArticle(path: string) {
  const page = readFileSync(join(PAGES, `${path.replace('/pages/', '')}.html`), 'utf8');
  return /<article>([^]*)<\/article>/.exec(page)?.[1];
}

/** The sample's links that are paths lead to the preview's own articles. */
export function sampleLibrary(origin: string): Library {
  const indexOf = (path: string) => sample.folders.indexOf(path);
  const folders = sample.folders.map((path) => {
    const names = path.split('/');
    return { title: names.pop() ?? '', parent: names.length ? indexOf(names.join('/')) : null };
  });
  const bookmarks = sample.bookmarks.map(({ url, title, note = '', tags = [], folder, archived, broken }, index) => ({
    url: new URL(url, origin).href,
    title,
    description: note,
    tags,
    folders: folder ? [indexOf(folder)] : [],
    added: NEWEST - index * SECONDS_APART,
    lastmodified: NEWEST - index * SECONDS_APART,
    available: !broken,
    html: archived ? archivedArticle(url) : undefined,
  }));
  return { folders, bookmarks: bookmarks.reverse() };
}
