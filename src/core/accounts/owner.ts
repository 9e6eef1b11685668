import type { Database } from '@/core/db/database';
import { storedValue } from '@/core/db/values';
import type { Account } from './api';

const OWNER = storedValue<Account | null>('owner', null);

/** Leaves out the password and the headers. */
export const accountOf = ({ serverUrl, loginName, userId, connectedAt }: Account): Account => ({
  serverUrl,
  loginName,
  userId,
  connectedAt,
});

/** A server that has gained a certificate is still the same server. */
const identity = ({ serverUrl, userId }: Account): string => `${serverUrl.replace(/^https?:/, '')} ${userId}`;

/** A database belongs to the first account that uses it. Resolves to its owner when that is somebody else. */
export async function claimDatabase(db: Database, account: Account): Promise<Account | null> {
  const owner = await db.read(OWNER.get);
  if (!owner) await db.write((tx) => OWNER.set(tx, accountOf(account)));
  return owner && identity(owner) !== identity(account) ? owner : null;
}
