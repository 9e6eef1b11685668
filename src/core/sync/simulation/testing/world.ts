import { isDeepStrictEqual } from 'node:util';
import { createNextcloud, RELEASES } from '../../../../../stand-in';
import { readServerBookmarks } from '@/core/mirror';
import { folderTree, libraryHash } from '@/core/nextcloud/reads';
import { createServer } from '@/core/nextcloud/transport';
import { directHttp } from '@/core/testing/phone';
import { Device } from './device';
import { Dice } from './dice';
import { FLAWS, UNREADABLE } from './flaws';
import { Model } from './model';
import { actOnPhone, remoteIdsOn, screenOf } from './phoneActions';
import { folderName, linkName, parentName, snapshotOf, urlOf } from './snapshot';
import { actOnTheWeb, CONTENDED, TAGS } from './webActions';
import { FIREWALLS, FORBIDDEN, Wire } from './wire';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const MAX_STEPS_OF_A_SYNC = 5000;
/** Bulk edits can add work faster than a sync ends it, so the users stop after this many steps. */
const DISTURBED_STEPS = 400;

/** More than the first page of the newest rows holds. */
const NEWER_EDITS = 14;

const quiet = () => new Promise(setImmediate);

const sorted = (items): string[] => [...items].map((item) => JSON.stringify(item)).sort();

async function lookAt(device: Device) {
  const { rows, folders, nameOf } = await screenOf(device);
  return { rows, all: sorted([...rows.values(), ...folders.map((f) => [f.title, nameOf(f.parentId)])]) };
}

/** After healing, only a change that cannot be made may be left, and those that wait for one. */
function isExcused({ op, problem, parked, needsAttention, blocked }, shown, flaw?: string): boolean {
  if (blocked) return true;
  if (flaw === 'unreadableRow' && needsAttention && op.content?.url === urlOf(UNREADABLE.link)) return true;
  const isImpossible =
    ['urlTaken', 'urlInTrash', 'noPermission'].includes(problem?.kind) ||
    (problem?.kind === 'refused' && op.kind.endsWith('Folder'));
  if (parked && isImpossible) return true;
  // A correction must have taken the forbidden text's place.
  return needsAttention && [op, shown ?? op].every((part) => JSON.stringify(part).includes(FORBIDDEN));
}

/** Two phones and a web user edit one account, while all that can go wrong does. */
export class World {
  readonly dice: Dice;
  time = Date.UTC(2026, 5, 1);
  readonly nextcloud;
  readonly wire = new Wire(this);
  readonly devices: Device[];
  readonly model: Model;
  /** The links that each phone has edited since its outbox was last empty; `*` for a wider change. */
  readonly busy = { A: new Set<string>(), B: new Set<string>() };
  /** The tags that each phone has put on or taken off a link in that time. */
  readonly retagged = { A: new Set<string>(), B: new Set<string>() };
  readonly undo = {};
  readonly trashedFolders = [];
  purgedFolder = false;
  /** The phones that have discarded a change. */
  readonly discarded = new Set<string>();
  /** In some runs, the owner of two writable shares. */
  partner;
  readonly large: boolean;
  readonly flaw?: string;

  constructor(
    seed: number,
    readonly trace?: string[],
  ) {
    this.dice = new Dice(seed);
    this.large = this.dice.chance(0.01);
    const release = this.dice.pick(RELEASES);
    this.nextcloud = createNextcloud({ now: () => this.time, keepsLog: false, release });
    this.devices = ['A', 'B'].map((name) => new Device(name, this.nextcloud, this.wire.send));
    this.model = new Model(snapshotOf(this.nextcloud.web));
    if (this.dice.chance(0.25)) this.wire.firewall = this.dice.pick(Object.keys(FIREWALLS));
    if (this.dice.chance(0.35)) this.flaw = this.dice.pick(Object.keys(FLAWS));
    if (this.flaw) this.wire.flaw = FLAWS[this.flaw](this.dice, () => this.time);
    this.note(() => `Bookmarks ${release}, firewall: ${this.wire.firewall}, flaw: ${this.flaw}`);
  }

  note(line: () => string): void {
    this.trace?.push(line());
  }

  observe(phone?: string, replyLost?: boolean): void {
    this.model.observe(snapshotOf(this.nextcloud.web), phone, replyLost);
  }

  async run(): Promise<void> {
    const { dice, devices } = this;
    this.stockServer();
    for (const device of devices) await device.launch();
    for (const device of devices) if (dice.chance(0.8)) await this.sync(device);

    this.wire.faultRate = dice.pick([0, 0.03, 0.1, 0.25]);
    for (let left = dice.between(6, 24); left > 0; left--) await this.step(dice.pick(devices));
    await this.heal();
    await this.check();
    await this.checkAutomaticSync(dice.pick(devices));
    if (dice.chance(this.flaw?.endsWith('Date') ? 0.5 : 0.04)) await this.checkBuriedEdit(dice.pick(devices));
  }

  private stockServer(): void {
    const { dice, flaw } = this;
    const { web } = this.nextcloud;
    if (flaw === 'unreadableRow')
      web.add({ url: urlOf(UNREADABLE.link), title: dice.unique('text'), description: dice.unique('text') });
    const folder = web.addFolder(dice.unique('F'));
    const isPostdated = dice.chance(0.1);
    for (let left = this.large ? 40 : dice.between(0, flaw === 'largePages' ? 14 : 4); left > 0; left--) {
      const folders = [dice.pick([-1, folder])];
      const { id } = web.add({
        url: urlOf(dice.unique('L')),
        title: dice.unique('text'),
        description: '',
        tags: [dice.pick(TAGS)],
        folders,
      });
      if (isPostdated && dice.chance(0.7)) web.patch(id, { lastmodified: Date.UTC(2100, 0) / 1000 });
    }
    if (dice.chance(0.3)) {
      const url = urlOf(dice.pick(CONTENDED));
      web.trash(web.add({ url, title: dice.unique('text'), description: dice.unique('text') }).id);
    }
    if (dice.chance(0.2)) {
      this.partner = this.nextcloud.addUser('partner');
      for (let left = 2; left > 0; left--) {
        const shared = this.partner.addFolder(dice.unique('F'));
        const folders = [dice.pick([shared, this.partner.addFolder(dice.unique('F'), shared)])];
        this.partner.add({
          url: urlOf(dice.unique('L')),
          title: dice.unique('text'),
          description: '',
          tags: [dice.pick(TAGS)],
          folders,
        });
        this.partner.share(shared, 'demo', { canWrite: true });
      }
    }
    this.observe();
  }

  private async step(device: Device): Promise<void> {
    const { dice } = this;
    const step = dice.weighted({ edit: 12, web: 5, sync: 8, crash: 2, fullDisk: 1, wrongClock: 1, outage: 1 });
    this.note(() => (['edit', 'web'].includes(step) ? '' : `${device.name} ${step}`));
    if (step === 'edit') await this.edit(device);
    if (step === 'web') this.editOnTheWeb(new Set());
    if (step === 'crash') device.statementsToLive = dice.between(1, 150);
    if (step === 'fullDisk') device.writesLeft = dice.between(0, 30);
    if (step === 'wrongClock') device.clock.jump(dice.pick([-400 * DAY, -HOUR, HOUR, 400 * DAY]));
    if (step === 'outage') await this.outage(device);
    if (['sync', 'crash', 'fullDisk'].includes(step))
      await this.sync(device, dice.pick(['syncNow', 'syncLightly']), 0.05);
    await this.pass(dice.pick([0, 0, 1000, 10_000, 3 * MINUTE, HOUR]));
  }

  private async outage(device: Device): Promise<void> {
    const attempts = async () => (await device.app.pending()).reduce((sum, change) => sum + change.attempts, 0);
    const before = await attempts();
    this.wire.isDown = true;
    await this.sync(device);
    this.wire.isDown = false;
    const isSpared = (await device.app.pending()).every(({ problem }) => problem?.kind !== 'serverError');
    if (!isSpared && (await attempts()) > before) throw new Error(`${device.name} spent an attempt on an outage`);
  }

  private async edit(device: Device): Promise<void> {
    const done = await actOnPhone(this, device);
    this.note(() => `${device.name} ${done}`);
  }

  private editOnTheWeb(busy: Set<string>): string | undefined {
    const done = busy.has('*') ? undefined : actOnTheWeb(this, busy);
    this.observe();
    this.note(() => `web ${done}: ${JSON.stringify([...this.model.server.live, ...this.model.server.folders])}`);
    return done;
  }

  private async pass(ms: number): Promise<void> {
    this.time += ms;
    for (const { clock } of this.devices) await clock.advance(ms);
  }

  /** For the simulation's own look at a phone. */
  async unharmed<T>(device: Device, look: () => Promise<T>): Promise<T> {
    const { statementsToLive, writesLeft } = device;
    device.statementsToLive = device.writesLeft = Infinity;
    return look().finally(() => Object.assign(device, { statementsToLive, writesLeft }));
  }

  async relaunch(device: Device): Promise<void> {
    this.note(() => `${device.name} dies`);
    while (this.wire.steps.length > 0) await this.wire.steps.shift()();
    this.model.unheard.syncEnded(device.name, true);
    await device.launch();
  }

  /** Runs one sync a step at a time. Between any two steps, this phone's user or the web user may edit. */
  private async sync(device: Device, how = 'syncNow', interference = 0): Promise<void> {
    const { dice, wire } = this;
    const { sync, library, credentials } = device.app;
    if (sync.status().activity === 'revoked') {
      this.nextcloud.addUser(credentials.loginName, (credentials.appPassword = dice.unique('password')));
      await sync.reconnected();
    }
    void (sync.status().question ? sync.answer(true) : sync[how]());
    if (interference > 0 && dice.chance(0.2)) void sync.refreshTrash();
    const slowPages = interference > 0 && dice.chance(0.3);
    for (let steps = 0; await quiet(), wire.steps.length > 0 && !device.dead; steps++) {
      if (steps > MAX_STEPS_OF_A_SYNC) throw new Error(`${device.name} never stops syncing`);
      if (steps === DISTURBED_STEPS) interference = 0;
      const byWeb = dice.chance(interference);
      const overtakes = slowPages && interference > 0 && wire.steps.every(({ isPage }) => isPage);
      if (byWeb) this.editOnTheWeb(this.busy[device.name]);
      else if (dice.chance(overtakes ? 0.5 : interference))
        await this.edit(device).then(() => void device.app.sync.sendPending());
      else await wire.step(slowPages);
    }
    if (device.dead) return this.relaunch(device);
    this.model.unheard.syncEnded(device.name, device.writesLeft < 0);
    device.statementsToLive = device.writesLeft = Infinity;
    if (library === device.app.library && (await library.pending.count()).total === 0) {
      this.busy[device.name].clear();
      this.retagged[device.name].clear();
      await this.expectNoReplacedText(device);
    }
  }

  private async expectNoReplacedText({ name, app }: Device): Promise<void> {
    const { replaced, destroyed } = this.model;
    if (replaced.size === 0 || this.discarded.has(name)) return;
    for (const { url, title, description } of await app.bookmarks()) {
      const old = [title, description].find((text) => replaced.get(text) === name);
      if (old && !destroyed.has(linkName(url))) throw new Error(`${name} shows "${old}" again after replacing it`);
    }
  }

  private async heal(): Promise<void> {
    this.note(() => 'healed');
    this.wire.faultRate = 0;
    for (let round = 0, calm = false; !calm; round++) {
      if (round > 12) throw new Error('The phones never come to rest');
      const writes = this.wire.writes;
      calm = true;
      await this.pass(round === 0 ? 2 * HOUR : 20 * MINUTE);
      for (const device of this.devices) {
        const { library, sync } = device.app;
        if (round === 0) for (const { seq } of await library.pending.list(999)) await library.pending.retry(seq);
        await this.sync(device);
        const { activity, trouble, question, pending, parked, failing } = sync.status();
        this.note(() => `${device.name} ${JSON.stringify(sync.status())}`);
        calm &&=
          activity !== 'revoked' && !trouble && !question && (pending === 0 || (parked + failing > 0 && round > 2));
      }
      calm &&= this.wire.writes === writes;
    }
  }

  private async expectSameAsServer(device: Device, all: string[], when: string): Promise<void> {
    const { server } = this.model;
    const isUnreadable = (id: number) => this.flaw === 'unreadableRow' && id === UNREADABLE.id;
    // The server's cache can hide from every client a folder that came back with one above it.
    const inTree = new Set((await folderTree(this.serverOf(device))).map(({ id }) => id));
    const onServer = sorted([
      ...[...server.live].filter(([id]) => !isUnreadable(id)).map(([, row]) => row),
      ...[...server.folders].filter(([id]) => inTree.has(id)).map(([, f]) => [f.title, parentName(server, f)]),
    ]);
    if ([...server.live.keys()].some(isUnreadable) && device.app.sync.status().unreadable !== 1)
      throw new Error(`${device.name} hides an unreadable row ${when}`);
    if (isDeepStrictEqual(all, onServer)) return;
    const only = (a, b) => a.filter((item, at) => !b.includes(item) || a.indexOf(item) < at).join('\n  ');
    throw new Error(
      `${device.name} and the server disagree ${when}\nphone:\n  ${only(all, onServer)}\nserver:\n  ${only(onServer, all)}`,
    );
  }

  private serverOf({ app }: Device) {
    return createServer(directHttp(this.nextcloud), () => app.credentials);
  }

  /**
   * Within the hour a sync goes by the hash. That misses a renamed or deleted tag, and so its being put back,
   * and what comes back in the subfolders of a restored folder.
   */
  private async checkAutomaticSync(device: Device): Promise<void> {
    if (this.flaw === 'noChildOrder') return;
    await this.sync(device, 'syncLightly');
    await this.pass(this.dice.pick([0, 3 * MINUTE]));
    const hash = await libraryHash(this.serverOf(device), MINUTE);
    const done = [this.editOnTheWeb(new Set()), this.editOnTheWeb(new Set())];
    const mayHide = done.some((action) => /^(tag|trashFolder) /.test(action));
    const isHidden = mayHide && hash === (await libraryHash(this.serverOf(device), MINUTE));
    if (isHidden || done.some((action) => action?.endsWith('Tag'))) await this.pass(2 * HOUR);
    if (this.flaw === 'noTagCounts' && done.some((action) => action?.endsWith('Tag'))) await this.pass(DAY);
    await this.sync(device, 'syncLightly');
    if (!device.app.sync.status().question)
      await this.expectSameAsServer(device, (await lookAt(device)).all, 'after an automatic sync');
  }

  /** An edit must show though a page of newer ones follows it, and its folder was in the trash meanwhile. */
  private async checkBuriedEdit(device: Device): Promise<void> {
    const { dice } = this;
    const { web } = this.nextcloud;
    const name = dice.unique('F');
    const add = (folder: number) =>
      web.add({ url: urlOf(dice.unique('L')), title: dice.unique('text'), description: '', folders: [folder] });
    const rows = [web.addFolder(name), ...Array(NEWER_EDITS).fill(-1)].map(add);
    await this.sync(device);
    if (device.app.sync.status().question) return;
    for (const { id } of dice.chance(0.7) ? rows : rows.slice(0, 1)) {
      await this.pass(20_000);
      web.edit(id, { title: dice.unique('text') });
    }
    this.observe();
    if (dice.chance(0.5)) {
      this.model.permit(device.name, `delete ${name}`);
      const deletion = await device.app.edit.deleteFolder(await device.app.folderId(name));
      await this.sync(device);
      await deletion.undo();
    }
    await this.sync(device);
    await this.expectSameAsServer(device, (await lookAt(device)).all, 'after a buried edit');
  }

  private async check(): Promise<void> {
    const shown = {};
    for (const device of this.devices) {
      const { name, app } = device;
      const { rows, all } = await lookAt(device);
      if (!app.sync.status().hasTrash) throw new Error(`${name} thinks that the server has no trash`);
      const failed = await app.pending();
      const unsent = failed.find((change) => !isExcused(change, rows.get(change.target), this.flaw));
      if (unsent) throw new Error(`${name} never sent what it could: ${JSON.stringify(unsent)}`);
      if (failed.length === 0) await this.expectSameAsServer(device, all, 'after healing');
      // A new link that could not be sent, and was then deleted, is in the phone's trash alone.
      const remoteIds = await remoteIdsOn(device);
      for (const { id, url } of await app.library.trash.bookmarks(999)) {
        if (!remoteIds.has(id)) this.model.withdraw(name, ({ subject }) => subject === linkName(url));
      }
      const known = await app.db.read((reader) =>
        readServerBookmarks(
          reader,
          failed.map(({ target }) => target),
        ),
      );
      const subjects = failed.map(({ target, op, subject }) => {
        const url = (rows.get(target) ?? known.find(({ id }) => id === target) ?? op.content)?.url;
        return `failed ${url ? linkName(url) : folderName(subject)}`;
      });

      const writes = this.wire.writes;
      await this.sync(device);
      if (this.wire.writes > writes || !isDeepStrictEqual((await lookAt(device)).all, all))
        throw new Error(`One more sync of ${name} wrote something`);

      // A change that cannot be sent holds its notices until the user deals with it. They must all show then.
      for (const { seq } of failed) await app.library.pending.discard(seq);
      shown[name] = JSON.stringify([subjects, await app.notices()]);
      this.note(() => `${name} shows ${shown[name]} ${JSON.stringify(failed)}`);
    }
    this.model.verdict(shown);
    if (this.nextcloud.throttle.refusals > 0) throw new Error('The server throttled the user');
  }
}

/** Resolves to what went wrong, or to null. */
export async function simulate(seed: number, trace?: string[]): Promise<string | null> {
  const world = new World(seed, trace);
  try {
    await world.run();
    return null;
  } catch (error) {
    return `Seed ${seed}: ${error.name === 'Error' ? error.message : error.stack}`;
  } finally {
    for (const device of world.devices) await device.dispose();
  }
}
