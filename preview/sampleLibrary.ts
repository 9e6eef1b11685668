import { basename } from 'node:path';
import { foldersAt, type Library } from '../stand-in';
import { readArticle } from './articles';
import { paint } from './pictures/paint';
import { SCENES } from './pictures/scenes';
import sample from './sample.json';

const NEWEST = Date.UTC(2026, 0, 5, 9) / 1000;
const SECONDS_APART = 190_000;

/** The sample's links that are paths lead to the preview's own articles. */
export function sampleLibrary(origin: string): Library {
  const bookmarks = sample.bookmarks.map(({ url, title, note = '', tags = [], folder, archived, broken }, index) => ({
    url: new URL(url, origin).href,
    title,
    description: note,
    tags,
    folders: folder ? [sample.folders.indexOf(folder)] : [],
    added: NEWEST - index * SECONDS_APART,
    lastmodified: NEWEST - index * SECONDS_APART,
    available: !broken,
    html: archived ? readArticle(basename(url)).content : undefined,
  }));
  return { folders: foldersAt(sample.folders), bookmarks: bookmarks.reverse() };
}

const painted: Record<string, Buffer> = {};

export function samplePicture(url: string): Buffer | undefined {
  const scene = sample.bookmarks.find((link) => new URL(link.url, url).href === url)?.picture;
  return scene ? (painted[scene] ??= paint(SCENES[scene as keyof typeof SCENES])) : undefined;
}
