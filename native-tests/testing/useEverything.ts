import { createArticles } from '@/core/articles/articles';
import { nodeClock } from '@/core/testing/nodePorts';
import { startNodeSandbox } from '@/core/testing/nodeSandbox';
import { directHttp, openPhone } from '@/core/testing/phone';
import { createNextcloud, generateLibrary } from '../../stand-in';

/** A title, a link, a note, a tag, a folder and an article's text. */
export const PRIVATE_WORDS = ['Quokkaberry', 'wombat-path', 'numbatnote', 'bilbytag', 'Dunnartfolder', 'potoroo'];

const NOW = 1_800_000_000_000;
const SEARCHES = ['Quokkaberry', 'e', 'an', '日本', 'the ing', '-the "of a"', 'tag:bilbytag', 'folder:Dunnartfolder'];
const OPERATORS = ['site:example.org', 'is:untagged', 'is:duplicate', 'is:broken'];

/** Syncs a library, makes each kind of edit, syncs again, and returns the answer to each kind of query. */
export async function useEverything(db) {
  const [title, path, description, tag, folder, word] = PRIVATE_WORDS;
  const nextcloud = createNextcloud({ library: generateLibrary(300, 7), now: () => NOW });
  const archived = nextcloud.web.add({ url: 'https://example.org/archived', title: 'Archived' });
  nextcloud.web.patch(archived.id, { html: `<p>${`The ${word} digs for truffles at night. `.repeat(60)}</p>` });
  const clock = { ...nodeClock, now: () => NOW };
  const phone = await openPhone(nextcloud, { db, clock });
  const { edit, library, sync, network } = phone;
  const articles = createArticles({
    db,
    library,
    clock,
    network,
    http: directHttp(nextcloud),
    startSandbox: startNodeSandbox,
  });
  await sync.syncNow();

  const ids = (await phone.bookmarks()).map(({ id }) => id).slice(10, 20);
  const folderId = await edit.createFolder(folder, 0);
  await phone.add(`https://example.org/${path}`, { title, description, tags: [tag], folderIds: [folderId] });
  await phone.change(ids[0], { title: 'Changed 日本' });
  await edit.changeTags({ ids }, { add: ['old'] });
  await edit.renameTag('old', 'new');
  await (await edit.deleteTag('new')).undo();
  await edit.move({ ids: ids.slice(1, 3) }, folderId);
  await edit.mergeDuplicates(ids[3], [ids[4]], { title: 'Merged', description: '' });
  await edit.remove({ ids: ids.slice(5, 8) });
  await edit.importLinks([
    { url: 'https://example.org/i', title: 'I', description: '', tags: [], folderPaths: [['A']] },
  ]);
  await library.caughtUp();
  const pending = await phone.pending();
  await sync.syncNow();
  await sync.refreshTrash();
  await edit.restore([ids[5]]);
  await edit.purge([ids[6]]);
  nextcloud.web.trash(nextcloud.web.bookmarks().at(-1).id);
  await sync.syncNow();
  await library.caughtUp();

  const titles = async (query) => (await library.bookmarks.page(query, { limit: 50 })).bookmarks.map((b) => b.title);
  const each = async (names, queryOf) =>
    Object.fromEntries(await Promise.all(names.map(async (name) => [name, await titles(queryOf(name))])));
  articles.start();
  let articleHits = [];
  for (let tries = 0; articleHits.length === 0 && tries < 2000; tries++) {
    await new Promise((resolve) => setTimeout(resolve, 10));
    articleHits = (await articles.search({ search: word }, 10)).hits;
  }
  const answers = {
    pending,
    status: sync.status(),
    searches: await each([...SEARCHES, ...OPERATORS], (search) => ({ search })),
    sorts: await each(['modified', 'added', 'oldest', 'title', 'site'], (sort) => ({ sort })),
    inFolder: await titles({ filter: { folderId } }),
    count: await library.bookmarks.count({ search: 'the' }),
    best: await titles({ search: 'the', sort: 'best' }),
    near: await library.bookmarks.nearMatches({ search: 'recpies' }, 5),
    months: await library.bookmarks.months({ search: 'e', sort: 'added' }),
    suggested: await library.bookmarks.suggest({ url: 'https://example.org/new', title: 'The new guide' }),
    duplicates: await library.bookmarks.duplicateGroups(10),
    tags: [await library.tags.list({ limit: 50 }), await library.tags.suggest('b')],
    folders: await library.folders.tree(),
    trash: await library.trash.bookmarks(10),
    articleHits,
    article: await articles.open((await phone.at(archived.url)).id),
  };
  await Promise.all([articles.stop(), sync.stop()]);
  return answers;
}
