import type { BookmarkId } from '@/core/bookmark/model';
import type { Reader, Transaction } from '@/core/db/database';
import type { Context } from './context';
import { changeArticles, draftOf, hasBody, storedCopy, writeCopy } from './copies';
import type { Subject } from './jobs';
import { isSamePage } from './links';

// The server's archives are stored as they come. Here the sandbox makes them ready to show and to search.

/** About a dozen ordinary articles share a commit, and a save or a search never waits long for its turn. */
const BYTES_PER_STEP = 200_000;
const MAX_COPIES_PER_STEP = 50;

const NO_HEADING = { title: '', byline: '', language: '' };

type Outcome = (tx: Transaction) => Promise<void>;

async function subjectOf(db: Reader, id: BookmarkId): Promise<Subject | undefined> {
  return (await db.all<Subject>('SELECT url, title FROM bookmarks WHERE id = ?', [id]))[0];
}

async function prepareCopy({ db, run }: Context, id: BookmarkId): Promise<Outcome> {
  const [copy, subject] = await db.read(async (reader) => [await storedCopy(reader, id), await subjectOf(reader, id)]);
  const prepared =
    copy && (await run('prepare', { draft: draftOf(copy), url: copy.url, subject: subject ?? { ...copy, title: '' } }));
  return async (tx) => {
    if (copy && !(await hasBody(tx, id, copy.html))) return;
    if (copy && prepared) await writeCopy(tx, { ...copy, ...prepared });
    else await tx.run("UPDATE articles SET state = 'givenUp' WHERE bookmark_id = ?", [id]);
  };
}

interface Rival {
  url: string;
  html: string;
}

async function judgeRival({ db, run }: Context, id: BookmarkId): Promise<void> {
  const { archive, old, subject } = await db.read(async (reader) => ({
    archive: (await reader.all<Rival>('SELECT url, html FROM rival_archives WHERE bookmark_id = ?', [id]))[0],
    old: await storedCopy(reader, id),
    subject: await subjectOf(reader, id),
  }));
  if (!archive) return;
  const { url, html } = archive;
  // A copy of the page itself has pictures, so it gives way only if it is no article.
  const rival = old && isSamePage(old.url, url) ? { ...draftOf(old), onlyIfWall: old.source === 'page' } : undefined;
  const prepared =
    old && subject && isSamePage(subject.url, url)
      ? await run('prepare', { draft: { html, direction: 'ltr', doubtful: false }, url, subject, rival })
      : null;
  await db.write(async (tx) => {
    await tx.run('DELETE FROM rival_archives WHERE bookmark_id = ? AND html = ?', [id, html]);
    if (!old || !prepared?.wins || !(await hasBody(tx, id, old.html))) return;
    await writeCopy(tx, { id, url, source: 'server', ...NO_HEADING, ...prepared });
    tx.touch('articles');
  });
}

/** For a copy that is wanted now, ahead of its turn. */
export async function prepareOne(context: Context, id: BookmarkId): Promise<void> {
  const { db } = context;
  const unready = await db.read((reader) =>
    reader.all("SELECT 1 FROM articles WHERE bookmark_id = ? AND state <> 'ready'", [id]),
  );
  if (unready.length === 0) return;
  await changeArticles(db, await prepareCopy(context, id));
}

/** Prepares a few copies, the newest first. Resolves to whether more may be waiting. */
export async function prepareSome(context: Context): Promise<boolean> {
  const { db } = context;
  const waiting = await db.read((reader) =>
    reader.all<{ id: BookmarkId; bytes: number }>(
      "SELECT bookmark_id AS id, bytes FROM articles WHERE state = 'raw' ORDER BY bookmark_id DESC LIMIT ?",
      [MAX_COPIES_PER_STEP],
    ),
  );
  if (waiting.length === 0) {
    const [rival] = await db.read((reader) =>
      reader.all<{ id: BookmarkId }>('SELECT bookmark_id AS id FROM rival_archives LIMIT 1'),
    );
    if (rival) await judgeRival(context, rival.id);
    return rival !== undefined;
  }

  let room = BYTES_PER_STEP;
  const turn = waiting.filter(({ bytes }) => (room -= bytes) + bytes > 0);
  const outcomes: Outcome[] = [];
  for (const { id } of turn) outcomes.push(await prepareCopy(context, id));
  await db.write(async (tx) => {
    for (const outcome of outcomes) await outcome(tx);
    // Once at the end, rather than have the screens repeat their queries at every step.
    if (turn.length === waiting.length && waiting.length < MAX_COPIES_PER_STEP) tx.touch('articles');
  });
  return true;
}
