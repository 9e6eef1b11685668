import { isDeepStrictEqual } from 'node:util';
import { EditRefused } from '@/core/library';
import { Injected, type Device } from './device';
import { intentsOf } from './intents';
import { folderName, linkName, TOP, urlOf, type Row } from './snapshot';
import { CONTENDED, TAGS } from './webActions';
import { FORBIDDEN } from './wire';

const ACTIONS = {
  ...{
    add: 6,
    text: 6,
    textAndBack: 1,
    url: 1,
    tag: 4,
    untag: 2,
    move: 3,
    remove: 3,
    restore: 1,
    purge: 1,
    undo: 2,
    discard: 1,
  },
  ...{ tagAll: 1, import: 1, renameTag: 1, deleteTag: 1 },
  ...{ addFolder: 3, renameFolder: 1, moveFolder: 1, deleteFolder: 1, restoreFolder: 1, purgeFolder: 1 },
};

/** All that the phone's screens show. */
export async function screenOf({ app }: Device) {
  const [bookmarks, folders] = [await app.bookmarks(), await app.library.folders.tree()];
  const nameOf = (id: number) => (id === 0 ? TOP : folderName(folders.find((folder) => folder.id === id).title));
  const rowOf = ({ url, title, description, tags, folderIds }): Row => ({
    ...{ url, title, description },
    tags: [...tags].sort(),
    folders: folderIds.map(nameOf).sort(),
  });
  return { bookmarks, folders, nameOf, rows: new Map<number, Row>(bookmarks.map((b) => [b.id, rowOf(b)])) };
}

export async function remoteIdsOn({ app }: Device): Promise<Map<number, number>> {
  const rows = await app.db.read((reader) => reader.all('SELECT id, remote_id FROM server_bookmarks'));
  return new Map(rows.map((row) => [row.id, row.remote_id]));
}

/** One edit. What it meant is read off the screen, from the difference that it made there. */
export async function actOnPhone(world, device: Device): Promise<string> {
  const { dice, model } = world;
  const { app, name } = device;
  const { edit, trash, pending } = app.library;
  const intents = intentsOf(model, name);
  const before = await world.unharmed(device, () => screenOf(device));
  const refused = before.bookmarks.find(({ title, description }) => (title + description).includes(FORBIDDEN));
  const action = refused && dice.chance(0.3) ? 'correct' : dice.weighted(ACTIONS);
  before.remoteIds = await world.unharmed(device, () => remoteIdsOn(device));
  const b = action === 'correct' ? refused : dice.maybePick(before.bookmarks);
  const folder = dice.maybePick(before.folders.filter(({ access }) => access === 'own'));
  const place = dice.pick([0, ...before.folders.map(({ id }) => id)]);
  const [tag, newTag] = [dice.pick(TAGS), dice.pick([...TAGS, dice.unique('tag')])];
  const typed = action === 'add' ? ['title', 'description'].filter(() => dice.chance(0.6)) : [];
  const text = () => dice.unique('text') + (world.wire.firewall && dice.chance(0.3) ? ` ${FORBIDDEN}` : '');
  const texts = Object.fromEntries(typed.map((field) => [field, text()]));
  const anyLink = () => urlOf(dice.pick([...CONTENDED, dice.unique('L'), dice.unique('L')]));
  const undoable = async (change) => void (world.undo[name] = { app, ...(await change) });
  let wide = false;
  const widely = (run) => () => ((wide = true), run());

  let asked: Partial<Row> | undefined;
  const change = (fields) => app.change(b.id, fields).then(() => (asked = fields));

  const actions = {
    // A link can rightly be both in a share and among one's own.
    add: () =>
      app.add(before.folders.find(({ id }) => id === place)?.owner ? urlOf(dice.unique('L')) : anyLink(), {
        ...texts,
        tags: [newTag],
        folderIds: [place],
      }),
    text: () => b && change({ [dice.pick(['title', 'description'])]: text() }),
    correct: () => change({ [b.title.includes(FORBIDDEN) ? 'title' : 'description']: dice.unique('text') }),
    // The screen shows no difference, so the model permits no write.
    async textAndBack() {
      if (b?.syncState !== 'synced' || b.title === '') return;
      await app.change(b.id, { title: dice.unique('text') });
      await app.change(b.id, { title: b.title });
    },
    url: () =>
      b && !CONTENDED.includes(linkName(b.url)) && change({ url: `${urlOf(linkName(b.url))}/${dice.unique('u')}` }),
    tag: () => b && change({ tags: [...b.tags, newTag] }),
    untag: () => b && change({ tags: b.tags.slice(1) }),
    move: () => b && undoable(edit.move({ ids: [b.id] }, place)),
    remove: () => b && undoable(edit.remove({ ids: [b.id] })),
    tagAll: () => undoable(edit.changeTags({ query: {} }, { add: [newTag] })),
    async restore() {
      const row = dice.maybePick(await trash.bookmarks(99));
      if (row) await edit.restore([row.id]);
    },
    async purge() {
      const row = dice.maybePick(await trash.bookmarks(99));
      if (!row) return;
      await edit.purge([row.id]);
      model.permit(name, `purge ${linkName(row.url)}`);
      if (!before.remoteIds.has(row.id)) model.withdraw(name, (wish) => wish.subject === linkName(row.url));
      world.busy[name].add(linkName(row.url));
    },
    undo: widely(async () => {
      const last = world.undo[name];
      // The screen shows no difference if the change was discarded after it had reached the server.
      if (last?.app === app && (await last.undo())) recordDifference(world, name, 'undo', [], last.after, last.before);
    }),
    discard: widely(async () => {
      const change = dice.maybePick(await pending.list(99));
      if (!change) return;
      world.discarded.add(name);
      await pending.discard(change.seq);
      model.lostFolder ||= change.op.kind.endsWith('Folder');
    }),
    import: widely(() => {
      const folderPaths = [dice.pick([[], [dice.unique('F')]])];
      // Files are used only from 20 different links on.
      const link = (_, index: number) => ({
        url: index < 3 ? anyLink() : urlOf(dice.unique('L')),
        title: dice.unique('text'),
        description: '',
        tags: [tag],
        folderPaths,
        addedAt: 1.7e9,
      });
      return edit.importLinks(Array.from({ length: world.large || dice.chance(0.07) ? 23 : 3 }, link));
    }),
    renameTag: widely(() => undoable(edit.renameTag(tag, newTag)).then(() => intents.retagged(tag, newTag))),
    deleteTag: widely(() => undoable(edit.deleteTag(tag)).then(() => intents.retagged(tag))),
    addFolder: widely(() => edit.createFolder(dice.unique('F'), place)),
    renameFolder: widely(
      () => folder && edit.updateFolder(folder.id, { title: `${folderName(folder.title)} ${dice.unique('n')}` }),
    ),
    moveFolder: widely(() => folder && edit.updateFolder(folder.id, { parentId: place })),
    deleteFolder: widely(async () => {
      if (!folder) return;
      // Undoing it puts back in the trash what was there before.
      const inTrash = await app.db.read((reader) => reader.all(`SELECT title FROM folders WHERE state <> 'alive'`));
      const names = [
        ...(await trash.bookmarks(999)).map(({ url }) => linkName(url)),
        ...inTrash.map(({ title }) => folderName(title)),
      ];
      model.permit(name, ...names.map((each) => `delete ${each}`));
      await undoable(edit.deleteFolder(folder.id));
      intents.folderDeleted(folder.title);
    }),
    purgeFolder: widely(async () => {
      const trashed = dice.maybePick(await trash.folders());
      if (!trashed) return;
      world.purgedFolder = true;
      await edit.purgeFolder(trashed.id);
      model.permit(name, 'purge a folder');
    }),
    restoreFolder: widely(async () => {
      const trashed = dice.maybePick(await trash.folders());
      if (trashed) await edit.restoreFolder(trashed.id);
    }),
  };
  try {
    await actions[action]();
  } catch (error) {
    if (!(error instanceof Injected || error instanceof EditRefused)) throw error;
  }
  if (device.dead) await world.relaunch(device);
  if (wide) world.busy[name].add('*');
  const after = await world.unharmed(device, () => screenOf(device));
  if (world.undo[name]) world.undo[name] = { before, after, ...world.undo[name] };
  if (asked) {
    const expected = { ...before.rows.get(b.id), ...asked };
    if (asked.url && b.title === b.url) expected.title = asked.url;
    expected.tags = [...new Set(expected.tags)].sort();
    // An unsent edit can show a folder that has gone as its parent, so folders may differ.
    const shown = { ...after.rows.get(b.id), folders: expected.folders };
    if (!isDeepStrictEqual(shown, expected)) throw new Error(`${name} shows ${JSON.stringify(shown)} after the edit`);
  }
  return `${action}: ${recordDifference(world, name, action, typed, before, after).join('; ')}`;
}

const hasEditedCard = ({ bookmarks }, link: string): boolean =>
  bookmarks.some(({ url, syncState }) => linkName(url) === link && syncState.startsWith('pending'));

function recordDifference(world, phone: string, action: string, typed: string[], before, after): string[] {
  const { model } = world;
  const intents = intentsOf(model, phone);
  const differences = [];
  // These ask nothing of each bookmark, or hand the choice back to the server.
  const indirect = ['deleteFolder', 'restoreFolder', 'renameTag', 'deleteTag', 'discard'].includes(action);
  const undid = action === 'undo';

  for (const id of new Set([...before.rows.keys(), ...after.rows.keys()])) {
    const [old, row] = [before.rows.get(id), after.rows.get(id)];
    if (JSON.stringify(old) === JSON.stringify(row)) continue;
    const link = linkName((old ?? row).url);
    differences.push(row ? JSON.stringify(row) : `${link} gone`);
    // A link that was deleted for good and saved anew can have an edited card that is out of sight.
    const mayHaveTwin = model.destroyed.has(link) && world.busy[phone].has(link);
    world.busy[phone].add(link);
    // In a share, a tag is changed by an edit of each bookmark, which brings back one that was deleted.
    if (action.endsWith('Tag') && world.partner) model.permit(phone, `keep ${link}`);
    if (!row && !indirect)
      intents.deleted(link, before.remoteIds?.get(id), hasEditedCard(after, link), action === 'remove');
    else if (!old) intents.appeared(link, row, typed);
    else if (row && !indirect) intents.changed(link, old, row);
    if (!old && ['add', 'import'].includes(action)) intents.added(link, row);
    if (action === 'import' && old) {
      model.permit(phone, `fill ${row.title} in ${link}`);
      model.withdraw(phone, (wish) => wish.subject === link && wish.aspect === 'title');
    }
    // An undo that takes back an unsent change leaves the server as it is, whatever others have made of it.
    const isNew = before.bookmarks.find((b) => b.id === id)?.syncState === 'pendingCreate';
    // A title that follows the URL replaces only a title that is still the URL.
    if (action === 'url')
      model.withdraw(phone, (wish) => wish.subject === link && wish.aspect === 'title' && old.title !== row.title);
    // A tag that is put on and taken off again, or the reverse, asks nothing.
    for (const tag of old && row
      ? [...old.tags, ...row.tags].filter((t) => old.tags.includes(t) !== row.tags.includes(t))
      : []) {
      if (world.retagged[phone].has(`${link} ${tag}`))
        model.withdraw(phone, (wish) => wish.subject === link && [`tag ${tag}`, 'existence'].includes(wish.aspect));
      world.retagged[phone].add(`${link} ${tag}`);
    }
    // Taking a tag or folder off a new link says nothing about the server's copy, which the phone has not seen.
    if (isNew && row && !before.remoteIds?.has(id)) {
      const taken = (list: 'tags' | 'folders') => old[list].filter((item) => !row[list].includes(item));
      const aspects = [...taken('tags').map((tag) => `tag ${tag}`), ...taken('folders').map((f) => `folder ${f}`)];
      model.withdraw(phone, (wish) => wish.subject === link && aspects.includes(wish.aspect));
    }
    if (undid || (mayHaveTwin && !row) || (action.endsWith('Folder') && !(old && row)))
      model.withdraw(phone, (wish) => wish.subject === link);
  }
  for (const folder of after.folders) {
    const old = before.folders.find(({ id }) => id === folder.id);
    const aspect = !old
      ? 'existence'
      : old.title !== folder.title
        ? 'title'
        : old.parentId !== folder.parentId && 'parent';
    if (aspect && !(aspect === 'parent' && action !== 'moveFolder'))
      intents.folderSaved(folder.title, after.nameOf(folder.parentId), aspect);
    if (aspect === 'existence' && !['addFolder', 'import'].includes(action))
      model.withdraw(phone, (wish) => wish.subject === folderName(folder.title));
    if (aspect) differences.push(`${folder.title} in ${after.nameOf(folder.parentId)}`);
  }
  if (action === 'discard') model.withdraw(phone);
  return differences;
}
