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

export const isSameAccount = (one: Account, other: Account): boolean => identity(one) === identity(other);

/** A database names its own account, so that no mix-up in secure storage can send its changes to another. */
export const readOwner = (db: Database): Promise<Account | null> => db.read(OWNER.get);

export const setOwner = (db: Database, account: Account): Promise<void> =>
  db.write((tx) => OWNER.set(tx, accountOf(account)));
