import { expect, it } from 'vitest';
import { startNodeSandbox } from '@/core/testing/nodeSandbox';
import { eventually, prose, shelf } from './testing/shelf';

/** A sandbox that does `trouble` with any job that holds the word. */
async function troubled(trouble) {
  const seen = { tries: 0, running: 0 };
  async function startSandbox(signal) {
    const sandbox = await startNodeSandbox(signal);
    seen.running++;
    return {
      ask: (job) => (JSON.stringify(job).includes('treacle') && trouble(++seen.tries)) || sandbox.ask(job),
      end: () => void seen.running--,
    };
  }
  return { ...(await shelf({ startSandbox })), seen };
}
const never = () => new Promise(() => {});

it('gives up a page that takes too long, goes on with the others, and tries it again only when asked', async () => {
  const { articles, saved, seen, started } = await troubled(never);
  const ids = [await saved('/slow', prose('treacle')), await saved('/rye', prose('rye'))];
  await articles.downloads.keep({ ids });
  await eventually(() => expect(articles.downloads.status()).toMatchObject({ saved: 1, failed: 1 }));
  expect(await articles.downloads.failures(5)).toMatchObject([{ bookmarkId: ids[0], problem: 'tooSlow' }]);
  await articles.stop();
  expect(seen).toEqual({ tries: 1, running: 0 });

  const restarted = started();
  expect(await restarted.capture(ids[0])).toBe('tooSlow');
  expect(seen.tries).toBe(1);
  await restarted.downloads.retryFailed();
  await eventually(() => expect(seen.tries).toBe(2));
});

it('gives up an archive that takes too long, and never shows it unsanitised', async () => {
  const { articles, archived, indexed, seen, started } = await troubled(never);
  const id = await archived('<p onclick="x()">treacle</p>');
  await indexed();
  await articles.stop();
  const restarted = started();
  await archived(prose('rye'));
  await indexed();
  expect(seen.tries).toBe(1);
  expect(await restarted.open(id)).toBeNull();
});

it('starts another sandbox when the system ends one', async () => {
  const { articles, saved } = await troubled((tries) => tries === 1 && Promise.reject(new Error('Gone')));
  expect(await articles.capture(await saved('/page', prose('treacle')))).toBeNull();
});

it('ends a sandbox that has nothing to do', async () => {
  const { articles, saved, seen, clock } = await troubled(never);
  await articles.capture(await saved('/rye', prose('rye')));
  expect(seen.running).toBe(1);
  clock.passLongWaits();
  expect(seen.running).toBe(0);
});

it('holds it against no page when there is no sandbox', async () => {
  let start = () => Promise.reject(new Error('No web view'));
  const { articles, saved } = await shelf({ startSandbox: (signal) => start(signal) });
  const id = await saved('/rye', prose('rye'));
  await expect(articles.capture(id)).rejects.toThrow('No web view');
  start = startNodeSandbox;
  expect(await articles.capture(id)).toBeNull();
});

it('notes in the log why a download gets nowhere, and takes it up again', async () => {
  let start = () => Promise.reject(new TypeError('No web view'));
  const { articles, saved, log, network } = await shelf({ startSandbox: (signal) => start(signal) });
  await articles.downloads.keep({ ids: [await saved('/rye', prose('rye'))] });
  await eventually(() => expect(log.entries()[0].text).toMatch(/^work on offline copies failed: bug, TypeError/));
  start = startNodeSandbox;
  network.set({ metered: true });
  await eventually(() => expect(articles.downloads.status().saved).toBe(1));
});
