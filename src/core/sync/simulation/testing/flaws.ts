import { faults, type Interceptor } from '../../../../../stand-in';
import { dating } from '../../pull/testing/rewriting';
import type { Dice } from './dice';

const OVERLOADS = [faults.proxyPage(502), faults.proxyPage(504), faults.proxyPage(200), faults.hang];

const failing =
  (route: RegExp): Interceptor =>
  (call, pass) =>
    call.method === 'GET' && route.test(call.route) ? faults.status(500)(call, pass) : pass();

const reviving =
  (revive: (key: string, value) => unknown): Interceptor =>
  (_call, pass) => {
    const reply = pass();
    if (!reply.headers['content-type']?.includes('json')) return reply;
    return { ...reply, body: Buffer.from(JSON.stringify(JSON.parse(Buffer.from(reply.body).toString(), revive))) };
  };

/** The server makes it first, so it has this id. */
export const UNREADABLE = { id: 1, link: 'C3' };

/** What can be wrong with a server for good. Healing does not end it. */
export const FLAWS: Record<string, (dice: Dice, now: () => number) => Interceptor> = {
  largePages(dice) {
    // A page must repeat a row of the last, so the one after row 60 cannot have fewer than 7.
    const [maxRows, overload] = [dice.pick([7, 9]), dice.pick(OVERLOADS)];
    return (call, pass) => {
      const reply = pass();
      const isList = call.method === 'GET' && call.route === 'bookmark' && reply.status === 200;
      const rows = isList ? JSON.parse(Buffer.from(reply.body).toString()).data.length : 0;
      return rows > maxRows ? overload(call, () => reply) : reply;
    };
  },
  noChildOrder: () => failing(/childorder$/),
  noTagCounts: () => failing(/^tag$/),
  noHashOrCount: () => failing(/(hash|count)$/),
  numbersAsText: () => reviving((_key, value) => (typeof value === 'number' ? String(value) : value)),
  unreadableRow: () =>
    reviving((_key, value) => (value?.id === UNREADABLE.id && 'url' in value ? { ...value, title: [] } : value)),
  wrongDate(dice, now) {
    const ms = dice.pick([-20, 20, 600]) * 60_000;
    return dating(() => new Date(now() + ms).toUTCString());
  },
  noDate: () => dating(() => 'none'),
};
