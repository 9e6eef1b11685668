import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { together } from '@/core/support/together';
import type { CopyProblem, QueueStatus } from '../api';
import { capturePage } from '../capture';
import { createChore, type Chore } from '../chore';
import type { Context } from '../context';
import { currentCopies } from '../copies';
import { obstacleTo, PAGES_AT_ONCE } from '../downloads';
import { createTrust } from './trust';
import { countMissing, nextRetry, readDue, settle, type Due } from './wanted';

/** Fetches the wanted copies, without a word: only the Read later tab shows how far it is. */
export function createFetcher(context: Context): { status: StoreApi<QueueStatus>; fetching: Chore } {
  const { db, clock, network, signal } = context;
  const status = createStore<QueueStatus>(() => ({ missing: 0, coming: 0, failed: 0, waitingFor: null }));
  const doubtAbout = createTrust(context);

  async function fetchOne(due: Due): Promise<void> {
    const [copy] = await db.read((reader) => currentCopies(reader, [due.id]));
    // The server's archive has no pictures. A fault counts as a try, or the page would be fetched for ever.
    const problem =
      copy?.source === 'page'
        ? null
        : ((await doubtAbout(due)) ??
          (await capturePage(context, due.id, { keep: false }).catch((): CopyProblem => 'notStored')));
    if (signal.aborted || (problem && !(await network.current()).online)) return;
    await db.write((tx) => settle(tx, due, problem, clock.now()));
  }

  const waking = createChore(context, async () => (fetching.schedule(), false));
  const fetching = createChore(context, async () => {
    const now = clock.now();
    const [due, retry, counts] = await db.read(async (reader) => [
      await readDue(reader, now, PAGES_AT_ONCE),
      await nextRetry(reader, now),
      await countMissing(reader),
    ]);
    const waitingFor = due[0] ? await obstacleTo(context, { bulk: !due[0].urgent, counting: 'wanted' }) : null;
    if (!shallow({ ...counts, waitingFor }, status.getState())) status.setState({ ...counts, waitingFor });
    if (retry !== undefined) waking.schedule(retry - now);
    if (waitingFor || due.length === 0) return false;
    await together(due.filter(({ urgent }) => urgent === due[0]?.urgent).map(fetchOne));
    return true;
  });
  return { status, fetching };
}
