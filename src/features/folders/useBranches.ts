import { useMemo, useState } from 'react';
import type { Folder, FolderId } from '@/core';
import type { Folders } from './useFolders';
import { ancestry } from './folderNames';

/** A smaller tree is seen at a glance. */
const COLLAPSED_FROM = 16;

export interface Branches {
  shown: Folder[];
  /** Null for a tree that is small enough to show whole. */
  children: Folders['children'] | null;
  isOpen(id: FolderId): boolean;
  toggle(id: FolderId): void;
}

/** Which branches of a large tree are open. */
export function useBranches(folders: Folders, reveal: readonly FolderId[]): Branches {
  const { tree } = folders;
  const large = tree.length >= COLLAPSED_FROM;
  const [opened, setOpened] = useState(
    () => new Set(reveal.flatMap((id) => ancestry(folders, id).map(({ parentId }) => parentId))),
  );
  const shown = useMemo(() => {
    if (!large) return tree;
    const visible = new Set<FolderId>();
    return tree.filter(
      ({ id, parentId, depth }) => (depth === 0 || (opened.has(parentId) && visible.has(parentId))) && visible.add(id),
    );
  }, [tree, large, opened]);
  return {
    shown,
    children: large ? folders.children : null,
    isOpen: (id) => opened.has(id),
    toggle(id) {
      const next = new Set(opened);
      if (!next.delete(id)) next.add(id);
      setOpened(next);
    },
  };
}
