import { WriteRefused } from '@/core/nextcloud/writes';
import { noPermission, Postponed, type PushContext } from './attempt';
import { MAX_MISSES, noteMiss, recentMisses } from './throttling';
import type { Tree } from './serverView';

/** The topmost folder of the share that holds this folder. Only that one has permissions. */
export function shareOf(tree: Tree, folderId: number): number {
  let top = tree.get(folderId);
  while (top && tree.get(top.parentId)?.owner === top.owner) top = tree.get(top.parentId);
  return top?.id ?? folderId;
}

export async function requirePermission({ view }: PushContext, folderIds: readonly number[]): Promise<void> {
  const tree = await view.tree();
  const shares = folderIds.filter((id) => tree.has(id)).map((id) => shareOf(tree, id));
  if (!(await Promise.all(shares.map(view.mayWrite))).includes(true)) throw noPermission();
}

/**
 * For a write to something that may be another user's. A share can turn read-only at any time, and each refusal
 * counts towards throttling, so after one the permission is asked for first.
 */
export async function writeTo<T>(
  context: PushContext,
  { owner, folders }: { owner: string; folders: readonly number[] },
  write: () => Promise<T>,
): Promise<T> {
  if (owner === context.userId) return write();
  const misses = await recentMisses(context);
  if (misses > 0) await requirePermission(context, folders);
  if (misses > MAX_MISSES) throw new Postponed();
  try {
    return await write();
  } catch (error) {
    if (!(error instanceof WriteRefused) || error.status >= 500) throw error;
    await noteMiss(context);
    throw noPermission();
  }
}
