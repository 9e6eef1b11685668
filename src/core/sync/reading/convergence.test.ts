import { expect, it } from 'vitest';
import { createNextcloud, faults } from '../../../../stand-in';
import { Device } from '../simulation/testing/device';
import { Dice } from '../simulation/testing/dice';
import { Wire } from '../simulation/testing/wire';
import { asReader } from './testing/reader';

const SEEDS = Number(process.env.TASSEL_SEEDS ?? 25);
const LINKS = ['https://example.org/a', 'https://example.org/b'];
const quiet = () => new Promise(setImmediate);

/** Phones add, edit and delete while requests fail and overtake each other, disks fill and apps die. */
async function play(seed: number) {
  const dice = new Dice(seed);
  const nextcloud = createNextcloud({ now: () => Date.UTC(2026, 5, 1), keepsLog: false, throttling: false });
  const wire = new Wire({ dice, nextcloud, note() {}, observe() {} });
  const random = { hex: (bytes) => Array.from({ length: 2 * bytes }, () => dice.pick('0123456789abcdef')).join('') };
  const devices = ['A', 'B', 'Newcomer'].map((name) => new Device(name, nextcloud, wire.send));
  const phones = new Map();
  /** The notes that were written, and that nobody who saw them has replaced or deleted. */
  const standing = new Set<string>();

  async function launch(device) {
    await device.launch();
    phones.set(device, asReader(device.app, { clock: device.clock, random }));
    await device.app.sync.reconnected();
  }
  async function letThrough(steps: number) {
    for (await quiet(); steps-- > 0 && wire.steps.length > 0; await quiet()) {
      await wire.steps.splice(dice.between(0, wire.steps.length - 1), 1)[0]();
    }
  }
  async function sync(device) {
    await Promise.all([phones.get(device).sync.syncNow(), letThrough(2000)]);
  }

  async function edit(phone, kind) {
    const note = dice.unique('note');
    const highlight = dice.maybePick(await phone.all());
    if (kind === 'add' || !highlight) {
      await phone.mark(dice.pick(LINKS), dice.unique('text'), note);
      return void standing.add(note);
    }
    const seen = kind === 'delete' ? await phone.highlights.remove(highlight) : highlight;
    if (kind === 'edit') await phone.highlights.setNote(highlight, note).then(() => standing.add(note));
    for (const replaced of seen.note.split('\n\n')) standing.delete(replaced);
  }

  for (const url of LINKS) nextcloud.web.add({ url });
  for (const device of devices.slice(0, 2)) await launch(device).then(() => sync(device));
  wire.faultRate = dice.pick([0.05, 0.15, 0.3]);
  for (let turn = 0; turn < 70; turn++) {
    const device = dice.pick(devices.slice(0, 2));
    const phone = phones.get(device);
    const weights = { add: 4, edit: 4, delete: 2, read: 2, sync: 5, send: 4, lock: 1, die: 1, fill: 1, restart: 3 };
    const act = dice.weighted({ ...weights, wait: 2 });
    if (act === 'sync') void phone.sync.syncLightly();
    else if (act === 'send') void phone.readingSync.send();
    else if (act === 'die') device.statementsToLive = dice.between(1, 60);
    else if (act === 'fill') device.writesLeft = dice.between(0, 20);
    else if (act === 'restart') await launch(device);
    else if (act === 'wait') await device.clock.advance(60_000).then(() => device.clock.jump(dice.between(-1e8, 1e8)));
    else if (act === 'lock')
      nextcloud.intercept(faults.fileLocked, { when: ({ route }) => route.startsWith('remote.php'), times: 1 });
    else
      await (act === 'read' ? phone.readTo(dice.pick(LINKS), dice.between(0, 1000) / 1000) : edit(phone, act)).catch(
        () => {},
      );
    if (dice.chance(0.02)) nextcloud.files().remove('.tassel');
    await letThrough(dice.between(0, 12));
  }

  await letThrough(5000);
  wire.faultRate = 0;
  for (const device of devices) await launch(device).then(() => device.clock.advance(3_600_000));
  for (let round = 0; round < 4; round++) for (const device of devices.slice(0, 2)) await sync(device);
  const filesBefore = nextcloud.files().list('.tassel');
  for (const device of devices) await sync(device);

  const shown = [];
  for (const phone of phones.values()) {
    const positions = [await phone.positionOf(LINKS[0]), await phone.positionOf(LINKS[1])];
    const status = await phone.readingSync.count();
    shown.push({ all: await phone.all(), positions, status });
  }
  const notes = shown[0].all.flatMap(({ note }) => note.split('\n\n'));
  expect(notes.sort(), `seed ${seed}`).toEqual([...standing].sort());
  expect(shown, `seed ${seed}`).toEqual([shown[0], shown[0], shown[0]]);
  expect(shown[0].status).toMatchObject({ unsentHighlights: 0, unsentPositions: 0, damagedFiles: 0 });
  expect(nextcloud.files().list('.tassel'), `seed ${seed}`).toEqual(filesBefore);
  for (const device of devices) await device.dispose();
}

it('two phones converge on every note that nobody replaced, and a new phone gets the same', async () => {
  for (let seed = 1; seed <= SEEDS; seed++) await play(seed);
}, 600_000);
