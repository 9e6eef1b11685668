import type { Model } from './model';
import { folderCalled, folderName, parentName, rowsOf, type Row, type Snapshot } from './snapshot';

/** Turns what one phone's user did, as seen on that phone, into the model's wishes and permits. */
export function intentsOf(model: Model, phone: string) {
  const permit = (...permits: string[]) => model.permit(phone, ...permits);
  const wishOfRow = (link: string, aspect: string, holds: (row: Row, server: Snapshot) => boolean, text?: string) =>
    model.wish(phone, link, aspect, (server) => rowsOf(server.live, link).some((row) => holds(row, server)), text);
  const wishAbsent = (link: string, aspect: string, has: (row: Row) => boolean) =>
    model.wish(phone, link, aspect, ({ live }) => {
      // Where a link is on the server twice, the phone has edited only one of the two.
      const rows = rowsOf(live, link);
      return rows.length === 0 || !rows.every(has);
    });

  function keep(link: string): void {
    permit(`keep ${link}`);
    wishOfRow(link, 'existence', () => true);
  }

  function changed(link: string, before: Row, after: Row): void {
    if (JSON.stringify(before) !== JSON.stringify(after)) keep(link);
    permit(`carry ${after.title}`, `carry ${after.description}`);
    for (const field of ['url', 'title', 'description'].filter((name) => before[name] !== after[name])) {
      permit(`write ${after[field]} in ${link}`, `saw ${before[field]}`, `saw ${after[field]}`);
      wishOfRow(link, field, (row) => row[field] === after[field], after[field]);
    }
    for (const tag of after.tags.filter((name) => !before.tags.includes(name))) {
      permit(`tag ${tag} ${link}`);
      wishOfRow(link, `tag ${tag}`, (row) => row.tags.includes(tag));
    }
    for (const tag of before.tags.filter((name) => !after.tags.includes(name))) {
      permit(`untag ${tag} ${link}`);
      wishAbsent(link, `tag ${tag}`, (row) => row.tags.includes(tag));
    }
    for (const folder of after.folders.filter((name) => !before.folders.includes(name))) {
      permit(`file ${folder} ${link}`);
      // A folder that was made twice can be gone although its namesake is there.
      const mayMiss = (server: Snapshot) =>
        folder === 'top' ||
        (model.lostFolder && (!folderCalled(server, folder) || model.unheard.madeTwice.has(folder)));
      wishOfRow(link, `folder ${folder}`, (row, server) => row.folders.includes(folder) || mayMiss(server));
    }
    for (const folder of before.folders.filter((name) => !after.folders.includes(name))) {
      permit(`unfile ${folder} ${link}`, `unfile ${link}`, `file top ${link}`);
      wishAbsent(
        link,
        `folder ${folder}`,
        (row) => row.folders.includes(folder) && folder !== 'top' && !model.lostFolder,
      );
    }
  }

  return {
    changed,
    /** Added, restored, or back with its folder. Only `typed` text may replace the server's. */
    appeared(link: string, row: Row, typed: string[] = []): void {
      keep(link);
      permit(`fill ${row.title} in ${link}`, `fill ${row.description} in ${link}`);
      permit(...row.tags.map((tag) => `tag ${tag} ${link}`), ...row.folders.map((name) => `file ${name} ${link}`));
      changed(link, { ...row, ...Object.fromEntries(typed.map((field) => [field, ''])) }, row);
    },
    added(link: string, row: Row): void {
      changed(link, { ...row, tags: [], folders: [] }, row);
    },
    /** A delete is meant for the bookmark that the phone knows, and spares one saved anew after that was destroyed. */
    deleted(link: string, remoteId: number | undefined, keptAnotherCard: boolean, mustReachTrash: boolean): void {
      permit(`delete ${link}`);
      model.withdraw(phone, (wish) => wish.subject === link);
      // Whoever saves or edits one of a link's two cards and deletes the other wants the link.
      if (keptAnotherCard) return keep(link);
      model.wish(phone, link, 'existence', ({ live, trashed }) => {
        if (remoteId) return !live.has(remoteId);
        const mayBeHidden = !mustReachTrash || model.lostFolder || model.destroyed.has(link);
        return rowsOf(trashed, link).length > 0 || (mayBeHidden && rowsOf(live, link).length === 0);
      });
    },
    retagged(from: string, to?: string): void {
      permit(`untag ${from}`, `tag ${to}`);
      model.withdraw(phone, (wish) => [`tag ${from}`, `tag ${to}`].includes(wish.aspect));
    },
    folderSaved(title: string, parent: string, aspect: 'existence' | 'title' | 'parent'): void {
      const name = folderName(title);
      permit(aspect === 'parent' ? `move ${name}` : `write ${title}`);
      model.wish(phone, name, aspect, (server) => {
        const folder = folderCalled(server, name);
        if (!folder) return aspect !== 'existence' && model.lostFolder;
        if (aspect === 'title') return folder.title === title;
        // Two moves that together make a circle cannot both come true.
        const isAbove = (other: string) =>
          other === name || (!!folderCalled(server, other) && isAbove(parentName(server, folderCalled(server, other))));
        return aspect === 'existence' || parentName(server, folder) === parent || model.lostFolder || isAbove(parent);
      });
    },
    folderDeleted(title: string): void {
      const name = folderName(title);
      permit(`delete ${name}`);
      model.lostFolder = true;
      model.wish(phone, name, 'existence', (server) => !folderCalled(server, name));
    },
  };
}
