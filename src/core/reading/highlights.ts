import MurmurHash3 from 'imurmurhash';
import type { Database, Transaction } from '@/core/db/database';
import { IN_LIST, readList } from '@/core/db/lists';
import { linkKey } from '@/core/library/linkKey';
import type { Clock, Random } from '@/core/ports';
import { withoutBrokenCharacters } from '@/core/text/text';
import type { Highlights, LinkHighlights, Quote } from './api';
import { deleted, noteOf, withNote, type HighlightEntry } from './entry';
import { countHighlights, highlightOf, listHighlights } from './highlightQueries';
import { followBookmarks, readEntries, storeEntries } from './highlightRows';
import { phoneIdOf } from './phoneId';

const tidy = (text: string): string => withoutBrokenCharacters(text).trim();

const unwritten = (id: string, url: string, quote: Quote, created: number): HighlightEntry => ({
  id,
  notes: {},
  passage: { ...quote, url, moves: 0, created },
});

export function createHighlights(db: Database, clock: Clock, random: Random): Highlights {
  const current = async (tx: Transaction, seen: HighlightEntry): Promise<HighlightEntry> =>
    (await readEntries(tx, [seen.id])).get(seen.id) ?? seen;

  async function writeNote(tx: Transaction, seen: HighlightEntry, note: string): Promise<HighlightEntry> {
    const entry = withNote(await current(tx, seen), seen, await phoneIdOf(tx, random), tidy(note));
    await storeEntries(tx, [entry]);
    return entry;
  }

  return {
    list: (query, limit) => db.read((reader) => listHighlights(reader, query, limit)),
    count: (query) => db.read((reader) => countHighlights(reader, query)),
    add: (bookmarkId, selected, note) =>
      db.write(async (tx) => {
        const [bookmark] = await tx.all<{ url: string; link: number }>('SELECT url, link FROM bookmarks WHERE id = ?', [
          bookmarkId,
        ]);
        if (!bookmark) return null;
        const [text, before, after] = [tidy(selected.text), tidy(selected.before), tidy(selected.after)];
        const [article] = await listHighlights(tx, { bookmarkId });
        const same = article?.highlights.find((h) => h.text === text && h.before === before && h.after === after);
        const quote = { text, before, after, at: Math.round(selected.at * 1e6) / 1e6 };
        const seen = same?.seen ?? unwritten(random.hex(8), bookmark.url, quote, clock.now());
        const entry = await writeNote(tx, seen, [same?.note, note].filter(Boolean).join('\n\n'));
        await tx.run('UPDATE highlights SET bookmark_id = ?, bookmark_link = ? WHERE id = ? AND bookmark_id IS NULL', [
          bookmarkId,
          bookmark.link,
          entry.id,
        ]);
        return highlightOf(entry);
      }),
    setNote: ({ seen }, note) => db.write(async (tx) => void (await writeNote(tx, seen, note))),
    remove: ({ seen }) =>
      db.write(async (tx) => {
        const last = await current(tx, seen);
        if (last.passage) await storeEntries(tx, [deleted(last)]);
        return highlightOf(last.passage ? last : seen);
      }),
    import: async (links) =>
      links.some(({ highlights }) => highlights.length > 0)
        ? db.write(async (tx) => importHighlights(tx, links, await phoneIdOf(tx, random), clock.now()))
        : 0,
  };
}

/** The same on every phone, so that two of them importing one file make one highlight. */
const importedId = (link: number, text: string): string =>
  link.toString(16) + MurmurHash3(text.replace(/\s+/g, '')).result().toString(16).padStart(8, '0');

async function importHighlights(
  tx: Transaction,
  links: readonly LinkHighlights[],
  phone: string,
  now: number,
): Promise<number> {
  const found = links.flatMap(({ url, highlights }) => {
    const link = highlights.length > 0 ? linkKey(url).link : 0;
    return highlights.map(({ text, note }, index) => {
      const quote = { text, before: '', after: '', at: index / highlights.length };
      return { link, note, seen: unwritten(importedId(link, text), url, quote, now) };
    });
  });
  const made = await readList<[number, string]>(
    tx,
    "json_array(link, entry ->> '$.passage.text')",
    `highlights WHERE link ${IN_LIST}`,
    [JSON.stringify(found.map(({ link }) => link))],
  );
  const present = new Set(made.map(([link, text]) => importedId(link, text)));
  const stored = await readEntries(
    tx,
    found.map(({ seen }) => seen.id),
  );
  const added = new Map<string, HighlightEntry>();
  for (const { seen, note } of found) {
    const known = stored.get(seen.id);
    if (present.has(seen.id) || known?.passage) continue;
    // A file may quote a passage twice, with a note each time.
    const first = added.get(seen.id) ?? seen;
    const notes = new Set([noteOf(first), note].filter(Boolean));
    added.set(seen.id, withNote(known ?? first, first, phone, [...notes].join('\n\n')));
  }
  await storeEntries(tx, [...added.values()]);
  await followBookmarks(tx);
  return added.size;
}
