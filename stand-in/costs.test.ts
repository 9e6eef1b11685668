import { afterEach, describe, expect, test, vi } from 'vitest';
import { Cores, createNextcloud, generateLibrary } from '.';
import { costMs } from './costs';
import { empty } from './protocol';
import { clientOf } from './testing/client';

const HASH = 'GET folder/-1/hash';

describe('real costs', () => {
  test('follow the measurements at 10,000 bookmarks, and only a cold hash costs the whole library', () => {
    const nextcloud = createNextcloud({ realCosts: true, library: generateLibrary(10_000, 1) });
    const send = clientOf(nextcloud);
    const expectCost = (line, ms) => expect(Math.abs(send(line).costMs / ms - 1), line).toBeLessThan(0.1);
    expectCost('GET bookmark/1', 60);
    expectCost('GET bookmark?limit=20', 600);
    expectCost('GET bookmark?limit=4000', 780);
    expectCost('GET bookmark?page=-1', 1180);
    expectCost('GET bookmark?url=https://example.org/', 200);
    expectCost('GET tag?count=true', 280);
    expectCost(HASH, 4000);
    expectCost(HASH, 95);
    nextcloud.web.edit(1, { title: 'Edited' });
    expectCost(HASH, 95);
    nextcloud.dropCaches();
    expectCost(HASH, 4000);
    nextcloud.switches.caches = 'off';
    expectCost(HASH, 4000);
  });

  test.for([
    [20, 8000],
    [4000, 9400],
    [20_000, 11_000],
    [100_000, 20_500],
  ])('at 100,000 bookmarks a page of %i takes about %i ms', ([rows, measured]) => {
    const ms = costMs('list', 100_000) + rows * costMs('listedRow', 100_000);
    expect(Math.abs(ms / measured - 1)).toBeLessThan(0.1);
  });
});

describe('the cores', () => {
  afterEach(() => vi.useRealTimers());

  async function finishTimes(costs) {
    vi.useFakeTimers();
    const cores = new Cores();
    const runs = costs.map((ms) => cores.run(() => ({ ...empty(200), costMs: ms })).then(() => performance.now()));
    await vi.runAllTimersAsync();
    return Promise.all(runs);
  }

  test('take four requests side by side, and share themselves among more', async () => {
    expect(await finishTimes([100, 100, 100, 100])).toEqual([100, 100, 100, 100]);
    expect(await finishTimes([...Array(7).fill(100), 300])).toEqual([...Array(7).fill(200), 400]);
  });
});
