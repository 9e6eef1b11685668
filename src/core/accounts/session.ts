import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { countPending } from '@/core/library/pending';
import { createServer } from '@/core/nextcloud/transport';
import { revokePassword } from '@/core/nextcloud/user';
import type { Ports } from '@/core/ports';
import type { Database } from '@/core/db/database';
import type { ConnectRequest, Session, SessionState } from './api';
import { accountOf, claimDatabase } from './owner';
import { signIn } from './signIn';
import { blockedReason, createVault, type Login } from './vault';
import { createWorkspace, type RunningWorkspace } from './workspace';

type Current = RunningWorkspace & { login: Login };

/** `eraseDevice` removes what the app keeps outside the core: preferences, caches and cookies. */
export function createSession(ports: Ports, eraseDevice: () => Promise<void>): Session {
  const vault = createVault(ports, eraseDevice);
  const store = createStore<SessionState>(() => ({ kind: 'opening' }));
  /** Opening, adopting an account and signing out never overlap. */
  const inTurn = pLimit(1);
  let db: Database | null = null;
  let current: Current | null = null;
  let onScreen = false;
  let revoking: Promise<void> | undefined;

  const show = (state: SessionState): void => store.setState(state, true);

  async function close(): Promise<void> {
    const [running, database] = [current, db];
    current = db = null;
    await running?.stop();
    await database?.close();
  }

  async function block(error: unknown): Promise<void> {
    await close().catch(() => undefined);
    show({ kind: 'blocked', reason: blockedReason(error) });
  }

  function assemble(database: Database, login: Login): Current {
    const server = createServer(ports.http, () => assembled.login, rememberRefusal);
    const assembled: Current = { ...createWorkspace(ports, database, server, accountOf(login)), login };
    return assembled;
  }

  function enter(entered: Current): void {
    current = entered;
    show({ kind: 'connected', workspace: { ...entered.workspace, account: accountOf(entered.login) } });
    if (onScreen) entered.start();
  }

  function rememberRefusal(appPassword: string): void {
    // If this cannot be saved, the sync engine's own record of the 401 still holds.
    inTurn(async () => {
      if (current?.login.appPassword !== appPassword) return;
      current.login = { ...current.login, refused: true };
      await vault.saveLogin(current.login);
    }).catch(() => undefined);
  }

  async function open(): Promise<void> {
    const { kind } = store.getState();
    if (kind !== 'opening' && kind !== 'blocked') return;
    if (await vault.isErasing()) return signOut();
    const login = await vault.readLogin();
    if (login || (await vault.hasDatabase())) db = await vault.openDatabase();
    if (db && login && !(await claimDatabase(db, login))) enter(assemble(db, login));
    else show({ kind: 'signedOut' });
  }

  /** Resolves once the phone is clean. The server's answer is left to `revoking`. */
  async function erase(): Promise<void> {
    const login = current?.login ?? (await vault.readLogin().catch(() => null));
    show({ kind: 'opening' });
    await vault.beginErasing();
    await close();
    if (login) revoking = revoke(login);
    await vault.erase();
  }

  async function revoke(login: Login): Promise<void> {
    if (await revokePassword(ports.http, login)) return;
    await inTurn(() => {
      if (store.getState().kind === 'signedOut') show({ kind: 'signedOut', unrevokedAt: login.serverUrl });
    });
  }

  async function signOut(): Promise<void> {
    await erase();
    show({ kind: 'signedOut' });
  }

  async function adopt(login: Login, request: ConnectRequest): Promise<boolean> {
    db ??= await vault.openDatabase();
    const owner = await claimDatabase(db, login);
    if (owner) {
      const { total: unsent } = await db.read(countPending);
      if (unsent > 0 && !(await request.confirmSwitch({ from: owner, to: accountOf(login), unsent }))) return false;
      return erase()
        .then(() => adopt(login, request))
        .catch((error: unknown) => block(error).then(() => false));
    }
    await vault.saveLogin(login);
    if (current) void revokePassword(ports.http, current.login);
    const adopted = current ?? assemble(db, login);
    adopted.login = login;
    await adopted.workspace.sync.reconnected();
    enter(adopted);
    return true;
  }

  const opened = (): Promise<void> => inTurn(() => open().catch(block));

  return {
    state: store.getState,
    subscribe: store.subscribe,
    open: opened,
    async start() {
      onScreen = true;
      await opened();
      current?.start();
    },
    async sendPending() {
      await opened();
      await current?.workspace.sync.sendPending();
    },
    connect: (request) => signIn(ports, request, (login) => inTurn(() => adopt(login, request))),
    headers: () => current?.login.headers ?? {},
    async signOut() {
      await inTurn(() => signOut().catch(block));
      await revoking;
    },
  };
}
