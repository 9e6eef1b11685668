import type { BookmarkQuery, Filter, Folder, Tag } from '@/core';
import { folderIcon, folderTitle } from '@/features/folders/folderNames';
import type { Folders } from '@/features/folders/useFolders';
import type { IconName } from '@/ui';
import { partsOf } from './parts';

/** A tag or folder that the list can be narrowed to. */
export interface Choice {
  filter: Filter;
  label: string;
  count: number;
  icon?: IconName;
}

export function tagChoice({ name, count }: Tag): Choice {
  return { filter: { tags: [name] }, label: name, count };
}

export function folderChoice(folder: Folder): Choice {
  return {
    filter: { folderId: folder.id },
    label: folderTitle(folder),
    count: folder.count,
    icon: folderIcon(folder),
  };
}

export const mostUsedFirst = (a: { count: number }, b: { count: number }): number => b.count - a.count;

/** For one part of a filter. Undefined while its folder is not known. */
export function choiceFor({ tags, folderId }: Filter, folders: Folders | undefined): Choice | undefined {
  if (tags?.[0] !== undefined) return tagChoice({ name: tags[0], count: 0 });
  const folder = folderId === undefined ? undefined : folders?.byId.get(folderId);
  return folder && folderChoice(folder);
}

/** Such as "Kitchen · #bread · rye". */
export function describeQuery({ filter = {}, search }: BookmarkQuery, folders: Folders | undefined): string {
  const parts = partsOf(filter).map((part) => (part.tags ? `#${part.tags[0]}` : choiceFor(part, folders)?.label));
  return [...parts, search].filter(Boolean).join(' · ');
}
