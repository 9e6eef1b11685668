import type { FolderAccess } from '@/core/bookmark/model';
import { mayWriteToShare } from '@/core/nextcloud/reads';
import type { RemoteFolder } from '@/core/nextcloud/replies';
import { storedValue } from '@/core/db/values';
import type { PullContext } from './run';

/** Longer than the half hour over which the server counts refusals towards throttling. */
const RECHECK_MS = 60 * 60_000;

type Permissions = Record<number, { writable: boolean; checkedAt: number }>;

const sharePermissions = storedValue<Permissions>('pull.sharePermissions', {});

/** By remote id. The tree names only owners, so each share's permission takes a request, made now and then. */
export async function accessOf(
  context: PullContext,
  tree: readonly RemoteFolder[],
): Promise<Map<number, FolderAccess>> {
  const { db, server, clock, userId } = context;
  const before = await db.read(sharePermissions.get);
  const after: Permissions = {};
  const access = new Map<number, FolderAccess>();
  let refused = false;

  for (const { id, owner, parentId } of tree) {
    const inherited = access.get(parentId) ?? 'own';
    if (owner === userId || inherited !== 'own') {
      access.set(id, owner === userId ? 'own' : inherited);
      continue;
    }
    let permission = before[id];
    if (!refused && (!permission || Math.abs(clock.now() - permission.checkedAt) > RECHECK_MS)) {
      const writable = await mayWriteToShare(server, id, userId);
      refused = writable === null;
      permission = { writable: writable ?? permission?.writable ?? false, checkedAt: clock.now() };
    }
    if (permission) after[id] = permission;
    access.set(id, permission?.writable ? 'sharedWritable' : 'sharedReadOnly');
  }

  if (JSON.stringify(after) !== JSON.stringify(before)) await db.write((tx) => sharePermissions.set(tx, after));
  return access;
}
