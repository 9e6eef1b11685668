import type { Credentials } from '@/core/nextcloud/transport';
import type { Ports } from '@/core/ports';
import type { Database } from '@/core/db/database';
import { DatabaseUnusable, openDatabase } from '@/core/db/openDatabase';
import type { Account, BlockedReason } from './api';

export type Login = Account & Credentials;

class Blocked extends Error {
  constructor(readonly reason: BlockedReason) {
    super(reason);
  }
}

export const blockedReason = (error: unknown): BlockedReason =>
  error instanceof Blocked || error instanceof DatabaseUnusable ? error.reason : 'storageFailed';

const LOGIN = 'login';
const DATABASE_KEY = 'databaseKey';
const ERASING = 'erasing';
const KEY_BYTES = 32;

/** What the phone holds of an account: the login and the key in secure storage, and the database that the key opens. */
export interface Vault {
  readLogin(): Promise<Login | null>;
  saveLogin(login: Login): Promise<void>;
  hasDatabase(): Promise<boolean>;
  /** Makes the database and its key where there is no database yet. */
  openDatabase(): Promise<Database>;
  isErasing(): Promise<boolean>;
  /** From here on, the next start finishes the job. */
  beginErasing(): Promise<void>;
  /** The database must be closed. Safe to repeat. */
  erase(): Promise<void>;
}

export function createVault({ secrets, storage, random }: Ports, eraseDevice: () => Promise<void>): Vault {
  const unreadable = (): never => {
    throw new Blocked('secretsUnreadable');
  };

  async function databaseKey(): Promise<string> {
    const stored = await secrets.get(DATABASE_KEY).catch(unreadable);
    if (stored) return stored;
    if (await storage.exists()) throw new Blocked('keyLost');
    const key = random.hex(KEY_BYTES);
    await secrets.set(DATABASE_KEY, key);
    return key;
  }

  return {
    readLogin: () =>
      secrets
        .get(LOGIN)
        .then((json) => JSON.parse(json ?? 'null') as Login | null)
        .catch(unreadable),
    saveLogin: (login) => secrets.set(LOGIN, JSON.stringify(login)),
    hasDatabase: () => storage.exists(),
    openDatabase: async () => openDatabase(storage, await databaseKey()),
    isErasing: async () => (await secrets.get(ERASING).catch(unreadable)) !== null,
    // Secure storage that cannot be written, on a full disk for one, must not stand in the way of erasing.
    beginErasing: () => secrets.set(ERASING, 'yes').catch(() => undefined),
    async erase() {
      await secrets.remove(LOGIN);
      await storage.destroy();
      await secrets.remove(DATABASE_KEY);
      await eraseDevice();
      await secrets.remove(ERASING);
    },
  };
}
