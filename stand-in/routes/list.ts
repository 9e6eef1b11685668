import type { Work } from '../costs';
import { mayUseFolder } from '../data/access';
import { bookmarksUnder, isReachable, listedAt, liveBookmarks, sortBookmarks, trashedBookmarks } from '../data/listing';
import type { Bookmark } from '../data/store';
import { normaliseUrl } from '../data/values';
import { bookmarkListRow, type BookmarkRow } from '../data/wire';
import { page, type Reply } from '../protocol';
import { refuse, success, type Context, type Route } from './route';

/** PHP runs out of memory somewhere below the 199 MB at which the real server failed. */
const MAX_ARCHIVED_BYTES = 128 * 2 ** 20;

/** A release with no trash ignores the filter. */
const wantsTrash = ({ store, params }: Context): boolean => store.switches.trash && params.flag('deleted');

function candidates(context: Context): Bookmark[] {
  const { store, user, params } = context;
  const [sortBy, folderId, sentUrl] = [params.text('sortby'), params.number('folder'), params.text('url')];
  const trashed = wantsTrash(context);
  const url = sentUrl === undefined ? undefined : normaliseUrl(sentUrl);
  if (folderId === undefined && !trashed) {
    return url === undefined ? liveBookmarks(store, user, sortBy) : listedAt(store, user, url, sortBy);
  }
  const folder = folderId === undefined ? store.root(user) : store.folder(user, folderId);
  if (!trashed && !isReachable(store, folder, folder.owner)) return [];
  const recursive = folderId === undefined || params.flag('recursive');
  const inside = bookmarksUnder(store, folder, {
    trashed,
    intoTrashedFolders: trashed,
    intoShares: folderId === undefined,
    recursive,
  });
  return sortBookmarks(inside, sortBy).filter((bookmark) => url === undefined || bookmark.url === url);
}

function filters({ params }: Context): ((bookmark: Bookmark) => boolean)[] {
  const [tags, words] = [params.list('tags'), params.list('search')];
  const matchesWords = (bookmark: Bookmark) => {
    const text = [bookmark.url, bookmark.title, bookmark.description, bookmark.tags].join('\n').toLowerCase();
    const isFound = (word: string) => text.includes(word.toLowerCase());
    return Boolean(params.text('conjunction') === 'and' ? words?.every(isFound) : words?.some(isFound));
  };
  return [
    ...(tags ?? []).map((tag) => (bookmark: Bookmark) => bookmark.tags.includes(tag)),
    ...(words ? [matchesWords] : []),
    ...(params.flag('untagged') ? [(bookmark: Bookmark) => bookmark.tags.length === 0] : []),
    ...(params.flag('unavailable') ? [(bookmark: Bookmark) => !bookmark.available] : []),
  ];
}

function listWork({ params }: Context): Work {
  if (params.text('url') !== undefined) return 'listByUrl';
  return params.text('folder') === undefined ? 'list' : 'listByFolder';
}

function listReply(context: Context, bookmarks: Bookmark[], trashed: boolean): Reply {
  const { store, user, spend } = context;
  spend(listWork(context));
  spend('listedRow', bookmarks.length);
  const data: BookmarkRow[] = [];
  let archivedBytes = 0;
  for (const bookmark of bookmarks) {
    const row = bookmarkListRow(store, user, bookmark, trashed);
    archivedBytes += (row.htmlContent?.length ?? 0) + (row.textContent?.length ?? 0);
    if (archivedBytes > MAX_ARCHIVED_BYTES) return page(500, 'Internal Server Error');
    data.push(row);
  }
  return success({ data });
}

export const listRoutes: Route[] = [
  {
    name: 'GET bookmark',
    failures: { badUrl: [400, 'Failed to parse URL'] },
    run(context: Context): Reply {
      const { store, user, params } = context;
      const [pageNumber, limit, folderId] = [
        params.number('page') ?? 0,
        params.number('limit') ?? 10,
        params.number('folder'),
      ];
      if (
        folderId !== undefined &&
        !(store.findFolder(user, folderId) && mayUseFolder(store, user, folderId, 'read'))
      ) {
        return context.suspicious(refuse(400, 'Not found'));
      }
      if (pageNumber < -1) return page(500, 'Internal Server Error');
      const matching = filters(context).reduce((rest, keeps) => rest.filter(keeps), candidates(context));
      const isAll = pageNumber === -1 || limit === -1;
      const shown = isAll ? matching : matching.slice(pageNumber * limit, (pageNumber + 1) * limit);
      return listReply(context, shown, wantsTrash(context));
    },
  },
  {
    name: 'GET bookmark/deleted',
    since: '16.1.3',
    needsTrash: true,
    run: (context) => listReply(context, trashedBookmarks(context.store, context.user), true),
  },
  {
    name: 'GET bookmark/deletedCount',
    since: '16.1.3',
    needsTrash: true,
    run: ({ store, user }) =>
      success({ item: bookmarksUnder(store, store.root(user), { trashed: true, intoTrashedFolders: true }).length }),
  },
];
