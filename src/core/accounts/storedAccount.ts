import pLimit from 'p-limit';
import type { Database } from '@/core/db/database';
import { MIGRATIONS } from '@/core/db/migrations';
import { DatabaseUnusable, openDatabase } from '@/core/db/openDatabase';
import { finishRebuild } from '@/core/library/projection';
import type { Log } from '@/core/log';
import { createServer } from '@/core/nextcloud/transport';
import { revokePassword } from '@/core/nextcloud/user';
import type { Ports, Unsubscribe } from '@/core/ports';
import type { ReadingStatus, SyncStatus } from '@/core/sync';
import type { AccountId, BlockedReason, Preparation, RepairReport, SessionState } from './api';
import { accountOf, isSameAccount, readOwner, setOwner } from './owner';
import { repair } from './repair';
import { holdsSameLibrary } from './sameServer';
import { createVault, VaultUnusable, type Login } from './vault';
import { createWorkspace, type RunningWorkspace } from './workspace';

/** The part of a repair's progress bar that goes to copying. The rest is indexing. */
const SALVAGE_SHARE = 0.3;

/** `vacant`: no account is stored under this number. `abandoned`: the remains of one that has to be erased. */
export type Finding = 'opened' | 'blocked' | 'vacant' | 'abandoned';

/** One account, from its first sign-in to its erasure. Its calls take turns, and no other account waits for them. */
export interface StoredAccount {
  readonly id: AccountId;
  /** `opening` until it is asked to open. */
  state(): SessionState;
  login(): Login | null;
  /** Null until sync has had something to report. */
  status(): SyncStatus | null;
  /** How many changes, highlights and positions the server could be sent. Null until they have been counted. */
  pending(): number | null;
  /** The same, counted afresh. Null if it is not open or cannot be counted. */
  countPending(): Promise<number | null>;
  running(): RunningWorkspace | null;
  /** Learns whose it is, without opening the database. */
  readLogin(): Promise<void>;
  open(): Promise<Finding>;
  /** Takes a new password, at whichever address, and revokes the one before it. Makes the database if there is none. */
  signIn(login: Login): Promise<void>;
  /** Leaves it to be opened again. */
  repair(): Promise<RepairReport | null>;
  isHeldBy(login: Login): Promise<boolean>;
  /** `revoke` is given the password before it goes, and `alsoErase` runs before the erasure counts as finished. */
  signOut(revoke: (login: Login) => Promise<void>, alsoErase: () => Promise<void>): Promise<void>;
  /** Removes whatever was stored for an account that never came to be. */
  discard(): Promise<void>;
}

export function blockedReason(log: Log, error: unknown): BlockedReason {
  if (!(error instanceof VaultUnusable || error instanceof DatabaseUnusable)) return log.failure('opening', error);
  log.note(`opening failed: ${error.reason}`);
  return error.reason;
}

/** What the server has refused to store is not worth waking the phone for. */
function sendable(changes: number | undefined, reading: ReadingStatus | null | undefined): number | null {
  if (changes === undefined || !reading) return null;
  return changes + (reading.refusal ? 0 : reading.unsentHighlights + reading.unsentPositions);
}

export function createStoredAccount(ports: Ports, log: Log, id: AccountId, onChange: () => void): StoredAccount {
  const vault = createVault(ports, id);
  const inTurn = pLimit(1);
  let state: SessionState = { kind: 'opening' };
  let login: Login | null = null;
  let status: SyncStatus | null = null;
  let db: Database | null = null;
  let running: (RunningWorkspace & { unsubscribe: Unsubscribe }) | null = null;

  function show(next: SessionState): void {
    state = next;
    onChange();
  }

  const prepare = (preparation: Preparation): void => show({ kind: 'opening', preparation });

  async function close(): Promise<void> {
    const [workspace, database] = [running, db];
    running = db = status = null;
    workspace?.unsubscribe();
    await workspace?.stop();
    await database?.close();
  }

  async function block(error: unknown): Promise<Finding> {
    await close().catch(() => undefined);
    show({ kind: 'blocked', reason: blockedReason(log, error) });
    return 'blocked';
  }

  async function openFile(): Promise<Database> {
    const { key, current, spare } = await vault.files();
    // What a repair left, whether or not it got as far as the swap.
    if (await current.exists()) await spare.destroy();
    const opened: Database = await openDatabase(current, key, MIGRATIONS, {
      onUpgrade(from) {
        log.note('upgrading from and to format', from, MIGRATIONS.length);
        prepare({ task: 'upgrade', fraction: null });
      },
      // After one bad page, SQLCipher answers nothing more on that connection.
      onDamage: (error) => void inTurn(() => (running && db === opened ? block(error) : undefined)),
    });
    db = opened;
    const task = (state.kind === 'opening' && state.preparation?.task) || 'upgrade';
    const start = task === 'repair' ? SALVAGE_SHARE : 0;
    await finishRebuild(opened, (done, total) => prepare({ task, fraction: start + ((1 - start) * done) / total }));
    return opened;
  }

  function enter(database: Database, entered: Login): void {
    login = entered;
    running ??= assemble(database, entered);
    show({ kind: 'connected', workspace: { ...running.workspace, account: accountOf(entered) } });
  }

  function assemble(database: Database, first: Login): NonNullable<typeof running> {
    const server = createServer(ports.http, () => login ?? first, rememberRefusal);
    const assembled = createWorkspace(ports, log, database, server, id, () => accountOf(login ?? first));
    const { sync, readingSync } = assembled.workspace;
    const stopWatchingReading = readingSync.subscribe(onChange);
    const stopWatching = sync.subscribe(() => {
      const { trouble, parked } = sync.status();
      if (trouble && trouble !== status?.trouble) log.note(`sync stopped: ${trouble}`);
      if (status && parked > status.parked) log.note('changes that could not be sent:', parked);
      status = sync.status();
      onChange();
    });
    return { ...assembled, unsubscribe: () => (stopWatching(), stopWatchingReading()) };
  }

  function rememberRefusal(): void {
    const refused = login;
    // If this cannot be saved, the sync engine's own record of the 401 still holds.
    inTurn(async () => {
      if (running && refused && login === refused) await vault.saveLogin((login = { ...refused, refused: true }));
    }).catch(() => undefined);
  }

  async function open(): Promise<Finding> {
    if (running) return 'opened';
    const [isErasing, saved] = await Promise.all([vault.isErasing(), vault.readLogin()]);
    login = saved;
    // iOS keeps secure storage when the app is deleted.
    if (isErasing || (saved && !(await ports.databases.names()))) return 'abandoned';
    if (!saved && !(await vault.hasDatabase())) return 'vacant';
    const database = await openFile();
    const owner = await readOwner(database);
    if (saved && !owner) await setOwner(database, saved);
    if (saved && (!owner || isSameAccount(owner, saved))) enter(database, saved);
    // Without its own login it is as good as revoked: the library stays, and signing in again sends what waits.
    else if (owner) enter(database, { ...owner, appPassword: '', headers: {}, refused: true });
    else return 'vacant';
    return 'opened';
  }

  async function signIn(next: Login): Promise<void> {
    const before = login;
    const database = state.kind === 'blocked' ? null : (db ?? (await openFile()));
    if (database) await setOwner(database, next);
    await vault.saveLogin(next);
    login = next;
    if (before && before.appPassword !== next.appPassword) {
      void revokePassword(ports.http, { ...before, serverUrl: next.serverUrl, headers: next.headers });
    }
    if (!database) return;
    enter(database, next);
    await running?.workspace.sync.reconnected();
  }

  async function repairFile(): Promise<RepairReport | null> {
    if (state.kind !== 'blocked' || state.reason !== 'damaged') return null;
    prepare({ task: 'repair', fraction: 0 });
    const context = { userId: login?.userId ?? '', now: ports.clock.now() };
    const report = await repair(await vault.files(), context, (fraction) =>
      prepare({ task: 'repair', fraction: fraction * SALVAGE_SHARE }),
    );
    log.note(report.lostChanges ? 'repaired with losses, changes kept:' : 'repaired, changes kept:', report.unsent);
    return report;
  }

  const erasing = (steps: () => Promise<void>): Promise<void> =>
    inTurn(async () => {
      show({ kind: 'opening' });
      try {
        await steps();
      } catch (error) {
        await block(error);
        throw error;
      }
    });

  return {
    id,
    state: () => state,
    login: () => login,
    status: () => status,
    pending: () => sendable(status?.pending, running?.workspace.readingSync.status()),
    async countPending() {
      const workspace = running?.workspace;
      const changes = await workspace?.library.pending.count().catch(() => null);
      return sendable(changes?.total, await workspace?.readingSync.count());
    },
    running: () => running,
    readLogin: () =>
      inTurn(async () => {
        login ??= await vault.readLogin().catch(() => null);
        onChange();
      }),
    open: () => inTurn(() => open().catch(block)),
    signIn: (next) => inTurn(() => signIn(next)),
    repair: () => inTurn(() => repairFile().catch((error) => block(error).then(() => null))),
    isHeldBy: async (other) =>
      db !== null &&
      holdsSameLibrary(
        db,
        createServer(ports.http, () => other),
      ),
    signOut: (revoke, alsoErase) =>
      erasing(async () => {
        const last = login ?? (await vault.readLogin().catch(() => null));
        await vault.beginErasing();
        await close();
        if (last) await revoke(last);
        login = null;
        await vault.erase();
        await alsoErase();
        await vault.endErasing();
      }),
    discard: () => erasing(() => close().then(vault.erase)),
  };
}
