import { linkName, urlOf } from './snapshot';

export const TAGS = ['red', 'green', 'blue'];
/** Links that any side may add, so that two of them do. */
export const CONTENDED = ['C1', 'C2', 'C3'];

const ON_ONE_LINK = { add: 4, text: 4, url: 1, tag: 3, untag: 2, drag: 2, click: 1, trash: 2, restore: 1, destroy: 1 };
const WIDER = {
  addFolder: 2,
  renameFolder: 1,
  moveFolder: 1,
  trashFolder: 1,
  restoreFolder: 1,
  renameTag: 1,
  deleteTag: 1,
};

/**
 * One edit in Nextcloud's own pages. `busy` are the links that a phone may be writing at this moment: the server has
 * no conditional writes, so no client can keep an edit that falls between its read and its write.
 */
export function actOnTheWeb(world, busy: Set<string>): string | undefined {
  const { dice, nextcloud, trashedFolders } = world;
  const free = (rows) => rows.filter(({ url }) => !busy.has(linkName(url)));
  // The partner edits links in the shares, and leaves folders and tags as they are.
  const isPartner = world.partner !== undefined && dice.chance(0.5);
  const web = isPartner ? world.partner : nextcloud.web;
  const own = (rows) => rows.filter(({ userId }) => userId === web.id);
  const row = dice.maybePick(free(own(web.bookmarks())));
  const folders = own(web.folders());
  const folder = dice.maybePick(folders);
  const place = dice.pick([...(isPartner ? [] : [-1]), ...folders.map(({ id }) => id)]);
  const action = dice.weighted(busy.size > 0 || isPartner ? ON_ONE_LINK : { ...ON_ONE_LINK, ...WIDER });
  const isInside = (id: number) =>
    id === folder.id || (id !== -1 && isInside(folders.find((f) => f.id === id).parent_folder));

  const onRow = {
    text: () => web.edit(row.id, { [dice.pick(['title', 'description'])]: dice.unique('text') }),
    url: () =>
      !CONTENDED.includes(linkName(row.url)) &&
      web.edit(row.id, { url: `${urlOf(linkName(row.url))}/${dice.unique('u')}` }),
    tag: () => web.edit(row.id, { tags: [...new Set([...row.tags, dice.pick([...TAGS, dice.unique('tag')])])] }),
    untag: () => web.edit(row.id, { tags: row.tags.slice(1) }),
    drag: () => !row.folders.includes(place) && web.edit(row.id, { folders: [place] }),
    click: () => web.click(row.id),
    trash: () => web.trash(row.id),
    destroy: () => web.destroy(row.id),
  };
  const onFolder = {
    renameFolder: () => web.renameFolder(folder.id, `${folder.title.split(' ')[0]} ${dice.unique('n')}`),
    moveFolder: () => !isInside(place) && web.moveFolder(folder.id, place),
    trashFolder: () => (trashedFolders.push(folder), web.trashFolder(folder.id), (world.model.lostFolder = true)),
  };
  const others = {
    add() {
      const link = dice.pick([...(isPartner ? [] : CONTENDED), dice.unique('L')]);
      const tags = dice.chance(0.5) ? [dice.pick(TAGS)] : [];
      if (busy.has(link) || web.find(urlOf(link))) return;
      web.add({
        url: urlOf(link),
        title: dice.unique('text'),
        description: dice.pick(['', dice.unique('text')]),
        tags,
        folders: [place],
      });
    },
    restore() {
      const trashed = dice.maybePick(free(own(web.trashed())));
      if (trashed) web.restore(trashed.id);
    },
    addFolder: () => web.addFolder(dice.unique('F'), place),
    restoreFolder() {
      const trashed = trashedFolders.pop();
      if (
        trashed &&
        !world.purgedFolder &&
        (trashed.parent_folder === -1 || folders.some(({ id }) => id === trashed.parent_folder))
      )
        web.restoreFolder(trashed.id);
    },
    renameTag: () => web.renameTag(dice.pick(TAGS), dice.unique('tag')),
    deleteTag: () => web.deleteTag(dice.pick(TAGS)),
  };
  if (action in onRow) return row && (onRow[action](), `${action} ${row.url}`);
  if (action in onFolder) return folder && (onFolder[action](), `${action} ${folder.title}`);
  others[action]();
  return action;
}
