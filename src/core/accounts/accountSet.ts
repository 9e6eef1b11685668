import { createStore } from 'zustand/vanilla';
import type { Log } from '@/core/log';
import type { Ports, Unsubscribe } from '@/core/ports';
import type { AccountId, AccountSummary, DeviceData, Overview, SessionState } from './api';
import { accountOf } from './owner';
import { createRevocations, type Revocations } from './revocations';
import { createRosterStore, NO_ACCOUNTS, type Roster } from './roster';
import { blockedReason, createStoredAccount, type StoredAccount } from './storedAccount';
import { FIRST_ACCOUNT } from './vault';

const SIGNED_OUT: SessionState = { kind: 'signedOut' };

/** The phone's accounts, which of them is on show, and which others have work left. */
export interface AccountSet {
  state(): SessionState;
  overview(): Overview;
  subscribe(listener: () => void): Unsubscribe;
  revocations: Revocations;
  load(): Promise<void>;
  all(): StoredAccount[];
  get(id: AccountId | null): StoredAccount | undefined;
  shown(): StoredAccount | undefined;
  busy(): StoredAccount[];
  /** Lists an account that has nothing stored yet. It counts as busy, so that a start clears it up if it stays so. */
  add(): Promise<StoredAccount>;
  show(account: StoredAccount): Promise<void>;
  markBusy(account: StoredAccount): Promise<void>;
  /** Ends its being busy, if it has nothing to send. */
  review(account: StoredAccount): Promise<void>;
  /** With `signsOut`, also revokes its password and erases what the app keeps for it outside the core. */
  remove(account: StoredAccount, how: { signsOut: boolean }): Promise<void>;
}

export function createAccountSet(ports: Ports, log: Log, device: DeviceData): AccountSet {
  const rosterStore = createRosterStore(ports);
  const revocations = createRevocations(ports, publish);
  const accounts = new Map<AccountId, StoredAccount>();
  let roster = NO_ACCOUNTS;
  let stateWithoutAccount: SessionState = { kind: 'opening' };
  const store = createStore<{ state: SessionState; overview: Overview }>(() => ({
    state: stateWithoutAccount,
    overview: { accounts: [], shownId: null, unrevoked: [] },
  }));

  const get: AccountSet['get'] = (id) => (id === null ? undefined : accounts.get(id));
  const listed = (ids: readonly AccountId[]): StoredAccount[] => ids.map((id) => accounts.get(id)!);
  const isBusy = ({ id }: StoredAccount): boolean => roster.busy.includes(id);
  const isOffShow = (account: StoredAccount): boolean => get(account.id) === account && account.id !== roster.shown;

  function summaryOf(account: StoredAccount): AccountSummary {
    const [login, status] = [account.login(), account.status()];
    const isBlocked = account.state().kind === 'blocked';
    const isIdle = isBlocked || (isOffShow(account) && !isBusy(account));
    return {
      id: account.id,
      account: login && accountOf(login),
      pending: account.pending() ?? (isIdle ? 0 : null),
      trouble: isBlocked ? 'blocked' : login?.refused || status?.activity === 'revoked' ? 'revoked' : null,
    };
  }

  function publish(): void {
    const before = store.getState();
    const state = get(roster.shown)?.state() ?? stateWithoutAccount;
    const next = {
      accounts: listed(roster.ids).map(summaryOf),
      shownId: roster.shown,
      unrevoked: revocations.failedAt(),
    };
    const overview = JSON.stringify(next) === JSON.stringify(before.overview) ? before.overview : next;
    if (state !== before.state || overview !== before.overview) store.setState({ state, overview });
  }

  function track(id: AccountId): StoredAccount {
    let pending: number | null = null;
    const account = createStoredAccount(ports, log, id, () => {
      publish();
      if (pending === account.pending()) return;
      pending = account.pending();
      void (pending ? markBusy(account) : review(account));
    });
    return account;
  }

  function apply(next: Roster): void {
    roster = next;
    for (const id of accounts.keys()) if (!roster.ids.includes(id)) accounts.delete(id);
    for (const id of roster.ids) if (!accounts.has(id)) accounts.set(id, track(id));
    publish();
  }

  /** A list that cannot be stored still holds while the app runs, and the next start finds each account by its file. */
  async function change(next: Partial<Roster>): Promise<void> {
    apply({ ...roster, ...next });
    await rosterStore.save(roster).catch((error) => log.failure('storing the accounts', error));
  }

  async function markBusy(account: StoredAccount): Promise<void> {
    if (isOffShow(account) && !isBusy(account)) await change({ busy: [...roster.busy, account.id] });
  }

  async function review(account: StoredAccount): Promise<void> {
    if (isBusy(account) && (await account.countPending()) === 0)
      await change({ busy: roster.busy.filter((id) => id !== account.id) });
  }

  return {
    state: () => store.getState().state,
    overview: () => store.getState().overview,
    subscribe: store.subscribe,
    revocations,
    async load() {
      try {
        const [loaded] = await Promise.all([rosterStore.load(), revocations.load()]);
        stateWithoutAccount = SIGNED_OUT;
        apply(loaded);
      } catch (error) {
        stateWithoutAccount = { kind: 'blocked', reason: blockedReason(log, error) };
        publish();
      }
    },
    all: () => listed(roster.ids),
    get,
    shown: () => get(roster.shown),
    busy: () => listed(roster.busy),
    async add() {
      const id = Math.max(FIRST_ACCOUNT - 1, ...roster.ids) + 1;
      await change({ ids: [...roster.ids, id], busy: [...roster.busy, id] });
      return accounts.get(id)!;
    },
    async show({ id }) {
      const before = get(roster.shown);
      if (before?.id === id) return;
      await change({
        shown: id,
        busy: [...roster.busy.filter((other) => other !== id), ...(before ? [before.id] : [])],
      });
      if (before) await review(before);
    },
    markBusy,
    review,
    async remove(account, { signsOut }) {
      const others = (ids: AccountId[]): AccountId[] => ids.filter((id) => id !== account.id);
      async function eraseDeviceData(): Promise<void> {
        await device.forgetAccount(account.id);
        if (others(roster.ids).length === 0) await device.erase();
      }
      await (signsOut ? account.signOut(revocations.begin, eraseDeviceData) : account.discard());
      const ids = others(roster.ids);
      const shown = roster.shown === account.id ? (ids[0] ?? null) : roster.shown;
      await change({ ids, shown, busy: others(roster.busy).filter((id) => id !== shown) });
    },
  };
}
