import pLimit from 'p-limit';
import type { Log } from '@/core/log';
import type { Ports } from '@/core/ports';
import { createAccountSet } from './accountSet';
import type { AccountChoice, DeviceData, Session, SignInDialogue } from './api';
import { accountOf, isSameAccount } from './owner';
import { createSignIn, type Adopter } from './signIn';
import type { StoredAccount } from './storedAccount';
import type { Login } from './vault';

export function createSession(ports: Ports, log: Log, device: DeviceData): Session {
  const accounts = createAccountSet(ports, log, device);
  /** Opening the account on show, switching, adopting and signing out never overlap. */
  const inTurn = pLimit(1);
  let onScreen = false;

  /** An erasure that fails leaves its account blocked, and opening it again finishes the job. */
  const remove = (account: StoredAccount, signsOut: boolean): Promise<void> =>
    accounts.remove(account, { signsOut }).catch(() => undefined);

  async function open(account: StoredAccount): Promise<void> {
    const found = await account.open();
    if (found === 'vacant' || found === 'abandoned') return remove(account, found === 'abandoned');
    if (!onScreen) return;
    if (account === accounts.shown()) account.running()?.start();
    else account.running()?.workspace.sync.start();
  }

  /** Goes on to the next account when one turns out to be gone. */
  async function openShown(): Promise<void> {
    const shown = accounts.shown();
    if (shown) await open(shown);
    if (shown !== accounts.shown()) await openShown();
  }

  async function load(): Promise<void> {
    if (!accounts.all().some((account) => account.running()) && accounts.state().kind !== 'signedOut') {
      await accounts.load();
    }
    await openShown();
    await Promise.all(accounts.all().flatMap((account) => (account.login() ? [] : [account.readLogin()])));
  }

  const loaded = (): Promise<void> => inTurn(() => (accounts.state().kind === 'opening' ? load() : undefined));

  async function show(account: StoredAccount): Promise<void> {
    await accounts.show(account);
    await openShown();
  }

  async function add(login: Login): Promise<void> {
    const account = await accounts.add();
    try {
      await account.signIn(login);
    } catch (error) {
      await remove(account, false);
      throw error;
    }
    await show(account);
  }

  async function signInAgain(account: StoredAccount, login: Login): Promise<void> {
    await account.open();
    await account.signIn(login);
    await show(account);
  }

  async function ask(current: StoredAccount, login: Login, dialogue: SignInDialogue): Promise<AccountChoice> {
    const [from, running] = [current.login(), current.running()];
    if (!from || !running) return 'keepBoth';
    const { library, readingSync } = running.workspace;
    const { unsentHighlights = 0, unsentPositions = 0 } = (await readingSync.count()) ?? {};
    const unsent = (await library.pending.count()).total + unsentHighlights + unsentPositions;
    const mayHaveMoved = from.userId === login.userId && (await current.isHeldBy(login));
    if (dialogue.signal.aborted) return 'cancel';
    const choice = await dialogue.choose({ from: accountOf(from), to: accountOf(login), unsent, mayHaveMoved });
    return choice === 'moved' && !mayHaveMoved ? 'cancel' : choice;
  }

  const having = (test: (login: Login) => boolean): StoredAccount | undefined =>
    accounts.all().find((account) => account.login() && test(account.login()!));

  const adopter: Adopter = {
    async adopt(login, accountId, dialogue) {
      await loaded();
      const known = having((other) => isSameAccount(other, login));
      const current = accounts.get(accountId);
      const choice = known || !current ? 'keepBoth' : await ask(current, login, dialogue);
      if (choice === 'cancel') return false;
      const returning = known ?? (choice === 'moved' ? current : undefined);
      await inTurn(async () => {
        await (returning && accounts.all().includes(returning) ? signInAgain(returning, login) : add(login));
        // The new one comes first, so the phone is never without an account, and its lock and settings stay.
        if (current && choice === 'replace') await remove(current, true);
      });
      return true;
    },
    isInUse: ({ appPassword, serverUrl }) =>
      !!having((login) => login.appPassword === appPassword && login.serverUrl === serverUrl),
  };

  async function sendPending(account: StoredAccount): Promise<void> {
    if (account.state().kind === 'opening') await open(account);
    await account.running()?.workspace.sync.sendPending();
    await accounts.review(account);
  }

  return {
    ...createSignIn(ports, log, adopter),
    state: accounts.state,
    overview: accounts.overview,
    subscribe: accounts.subscribe,
    open: loaded,
    async start() {
      onScreen = true;
      const busy = await inTurn(() => load().then(accounts.busy));
      await Promise.all(busy.map((account) => open(account).then(() => accounts.review(account))));
    },
    async sendPending() {
      await loaded();
      const busy = await inTurn(accounts.busy);
      await Promise.all(accounts.all().map((one) => (one.running() || busy.includes(one) ? sendPending(one) : null)));
    },
    async fetchJustSaved() {
      const fetches = accounts.all().map((account) => account.running()?.workspace.articles.readLater.fetchJustSaved());
      await Promise.all(fetches).catch((error: unknown) => log.failure('fetching a page', error));
    },
    show: (id) =>
      inTurn(async () => {
        const account = accounts.get(id);
        // One that was not running syncs as it starts.
        void account?.running()?.workspace.sync.syncLightly();
        if (account) await show(account);
      }),
    async workspaceOf(id) {
      const account = accounts.get(id);
      if (!account) return null;
      await open(account);
      if (onScreen) account.running()?.start();
      await accounts.markBusy(account);
      const state = account.state();
      return state.kind === 'connected' ? state.workspace : null;
    },
    headers: () => accounts.shown()?.login()?.headers ?? {},
    repair: () =>
      inTurn(async () => {
        const report = (await accounts.shown()?.repair()) ?? null;
        if (report) await openShown();
        return report;
      }),
    async signOut() {
      await inTurn(async () => {
        const shown = accounts.shown();
        if (shown) await remove(shown, true);
        if (shown !== accounts.shown()) await openShown();
      });
      await accounts.revocations.settled();
    },
    dismissUnrevoked: accounts.revocations.dismiss,
  };
}
