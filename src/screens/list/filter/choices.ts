import type { Filter, Folder, Tag } from '../../../core';
import type { IconName } from '../../../ui';

/** A tag or folder that the list can be narrowed to. */
export interface Choice {
  filter: Filter;
  label: string;
  count: number;
  icon?: IconName;
}

export function tagChoice({ name, count }: Tag): Choice {
  return { filter: { type: 'tag', name }, label: name, count };
}

export function folderChoice({ id, title, count, access }: Folder): Choice {
  const icons = {
    own: 'folder-outline',
    sharedWritable: 'folder-account-outline',
    sharedReadOnly: 'folder-lock-outline',
  } as const;
  return { filter: { type: 'folder', id }, label: title, count, icon: icons[access] };
}

export const mostUsedFirst = (a: { count: number }, b: { count: number }): number => b.count - a.count;
