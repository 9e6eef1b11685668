import type { Credentials } from '@/core/nextcloud/transport';
import type { Ports, SqlStorage } from '@/core/ports';
import type { Account, AccountId } from './api';

export type Login = Account & Credentials;

export class VaultUnusable extends Error {
  constructor(readonly reason: 'secretsUnreadable' | 'keyLost') {
    super(reason);
  }
}

/** Its names carry no number, so what the first release stored is this account, with nothing to move. */
export const FIRST_ACCOUNT: AccountId = 1;

const KEY_BYTES = 32;
const FILE_NAME = /^tassel(?:\.(\d+))?(?:\.repaired)?\.db$/;

export function accountOfFile(name: string): AccountId | null {
  const match = FILE_NAME.exec(name);
  return match && Number(match[1] ?? FIRST_ACCOUNT);
}

export interface DatabaseFiles {
  key: string;
  current: SqlStorage;
  /** Where a repair builds the next one. */
  spare: SqlStorage;
  /** Makes the spare the current one, in one write. */
  swap(): Promise<void>;
}

/** What the phone holds of one account: the login and the key in secure storage, and the database that the key opens. */
export interface Vault {
  readLogin(): Promise<Login | null>;
  saveLogin(login: Login): Promise<void>;
  hasDatabase(): Promise<boolean>;
  /** Makes the key where there is no database yet. */
  files(): Promise<DatabaseFiles>;
  isErasing(): Promise<boolean>;
  /** From here on, the next start finishes the job. */
  beginErasing(): Promise<void>;
  /** The database must be closed. Safe to repeat. */
  erase(): Promise<void>;
  endErasing(): Promise<void>;
}

export function createVault({ secrets, databases, random }: Ports, id: AccountId): Vault {
  const suffix = id === FIRST_ACCOUNT ? '' : `.${id}`;
  const LOGIN = `login${suffix}`;
  const DATABASE_KEY = `databaseKey${suffix}`;
  const ERASING = `erasing${suffix}`;
  const REPAIRED = `repaired${suffix}`;
  const [usual, repaired] = [databases.file(`tassel${suffix}.db`), databases.file(`tassel${suffix}.repaired.db`)];

  const unreadable = (): never => {
    throw new VaultUnusable('secretsUnreadable');
  };
  const read = (name: string): Promise<string | null> => secrets.get(name).catch(unreadable);
  const hasDatabase = async (): Promise<boolean> => (await usual.exists()) || repaired.exists();

  async function databaseKey(): Promise<string> {
    const stored = await read(DATABASE_KEY);
    if (stored) return stored;
    if (await hasDatabase()) throw new VaultUnusable('keyLost');
    const key = random.hex(KEY_BYTES);
    await secrets.set(DATABASE_KEY, key);
    return key;
  }

  return {
    readLogin: () =>
      read(LOGIN)
        .then((json) => JSON.parse(json ?? 'null') as Login | null)
        .catch(unreadable),
    saveLogin: (login) => secrets.set(LOGIN, JSON.stringify(login)),
    hasDatabase,
    async files() {
      const [key, isRepaired] = await Promise.all([databaseKey(), read(REPAIRED)]);
      return isRepaired
        ? { key, current: repaired, spare: usual, swap: () => secrets.remove(REPAIRED) }
        : { key, current: usual, spare: repaired, swap: () => secrets.set(REPAIRED, 'yes') };
    },
    isErasing: async () => (await read(ERASING)) !== null,
    // Secure storage that cannot be written, on a full disk for one, must not stand in the way of erasing.
    beginErasing: () => secrets.set(ERASING, 'yes').catch(() => undefined),
    async erase() {
      await secrets.remove(LOGIN);
      await usual.destroy();
      await repaired.destroy();
      await secrets.remove(DATABASE_KEY);
      await secrets.remove(REPAIRED);
    },
    endErasing: () => secrets.remove(ERASING),
  };
}
