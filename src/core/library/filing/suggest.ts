import { MAX_TAG_SUGGESTIONS, STARRED_TAG, type FolderId } from '@/core/bookmark/model';
import { tagKey } from '@/core/bookmark/tags';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { DAY_SECONDS } from '@/core/support/time';
import type { LinkToFile, Suggestions } from '../api';
import { IS_TAG } from '../labels';
import { keywords } from '../vocabulary';
import { frequencies, neighbours, type Neighbour } from './neighbours';
import { writableFolders } from './recentFolders';

/** The closest bookmarks are read, and those that are closest once their age counts too get a vote. */
const CLOSEST = { read: 100, voting: 30 };
/** Together the latest have half the say of the closest, and each a little less than the one after it. */
const LATEST = { voting: 30, say: 0.5, decay: 0.85 };
const YEAR = 365 * DAY_SECONDS;
const MAX_FOLDERS = 3;

type Voter = Pick<Neighbour, 'tags' | 'folderIds'> & { weight: number };

/** The closest bookmarks vote with their own tags and folders, and so do the latest. A tag that the link names gains. */
export async function suggest(db: Reader, { url, title, id }: LinkToFile): Promise<Suggestions> {
  const words = keywords(url, title, []);
  const counts = await frequencies(db, words);
  const latest = await readList<Pick<Neighbour, 'tags' | 'folderIds' | 'added'>>(
    db,
    `json_object('added', added, 'tags', json(tags), 'folderIds', json(folders))`,
    `(SELECT * FROM bookmarks WHERE id <> ? ORDER BY added DESC LIMIT ${LATEST.voting})`,
    [id ?? 0],
  );
  // Habits change, but an old bookmark keeps some say.
  const freshness = (added: number): number => 0.3 + 1 / (1 + Math.abs((latest[0]?.added ?? 0) - added) / YEAR);
  const closest = (await neighbours(db, counts, CLOSEST.read, id))
    .map((each) => ({ ...each, weight: each.closeness ** 2 * freshness(each.added) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, CLOSEST.voting);
  const voters = [
    ...sharing(1, closest),
    ...sharing(
      LATEST.say,
      latest.map((each, index) => ({ ...each, weight: LATEST.decay ** index })),
    ),
  ];

  const tags = ranked(
    [
      ...voters.flatMap(({ tags, weight }) => tags.map((tag) => [tag, weight] as const)),
      ...(await namedTags(db, words, counts)),
    ],
    tagKey,
  ).filter((tag) => tagKey(tag) !== STARRED_TAG);
  const folderIds = ranked(
    voters.flatMap(({ folderIds, weight }) => folderIds.map((each) => [each, weight] as const)),
    (each: FolderId) => each,
  );
  return {
    tags: tags.slice(0, MAX_TAG_SUGGESTIONS),
    folderIds: (await writableFolders(db, folderIds)).slice(0, MAX_FOLDERS),
  };
}

/** Scales the weights so that they add up to the total. */
function sharing(total: number, voters: Voter[]): Voter[] {
  const sum = voters.reduce((all, { weight }) => all + weight, 0);
  return voters.map((voter) => ({ ...voter, weight: (total * voter.weight) / sum }));
}

/** The choices by the sum of their votes, most first. */
function ranked<Choice>(votes: (readonly [Choice, number])[], keyOf: (choice: Choice) => unknown): Choice[] {
  const sums = new Map<unknown, { choice: Choice; sum: number }>();
  for (const [choice, weight] of votes) {
    const entry = sums.get(keyOf(choice)) ?? { choice, sum: 0 };
    entry.sum += weight;
    sums.set(keyOf(choice), entry);
  }
  return [...sums.values()].sort((a, b) => b.sum - a.sum).map(({ choice }) => choice);
}

/** Tags that are a word of the link, or two in a row. Each counts for as often as bookmarks with that word have the tag. */
async function namedTags(
  db: Reader,
  words: string[],
  counts: Map<string, number>,
): Promise<(readonly [string, number])[]> {
  const pairs = words.slice(1).map((word, index) => `${words[index]}${word}`);
  const names = [...words, ...pairs].flatMap((name) => [name, name.endsWith('s') ? name.slice(0, -1) : `${name}s`]);
  const rows = await db.all<{ name: string; folded: string; count: number }>(
    `SELECT name, folded, count FROM label_counts WHERE ${IS_TAG}
     AND replace(replace(replace(folded, ' ', ''), '-', ''), '_', '') IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(names)],
  );
  return rows.map(({ name, folded, count }) => [name, count / (Math.max(counts.get(folded) ?? 0, count) + 1)]);
}
