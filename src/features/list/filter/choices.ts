import type { Filter, Folder, Tag } from '@/core';
import { folderIcon, folderTitle } from '@/features/folders/folderNames';
import type { IconName } from '@/ui';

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
