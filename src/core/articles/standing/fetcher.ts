import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { together } from '@/core/support/together';
import type { CopyProblem, QueueStatus } from '../api';
import { capturePage } from '../capture';
import { createBackgroundJob, type BackgroundJob } from '../backgroundJob';
import type { Context } from '../context';
import { currentCopies } from '../copies';
import { fetchSnapshot } from '../fetching';
import { obstacleTo, PAGES_AT_ONCE } from '../pacing';
import { createTrust } from '../trust';
import {
  countMissing,
  heldPage,
  holdPage,
  interrupt,
  MAX_JUST_SAVED,
  nextRetry,
  readDue,
  settle,
  type Due,
} from './wanted';

interface Fetcher {
  status: StoreApi<QueueStatus>;
  fetching: BackgroundJob;
  waking: BackgroundJob;
  holdUrgentPages(): Promise<void>;
}

/** Fetches the wanted copies, without a word: only the Read later tab shows how far it is. */
export function createFetcher(context: Context): Fetcher {
  const { db, clock, network, signal } = context;
  const status = createStore<QueueStatus>(() => ({ missing: 0, coming: 0, failed: 0, waitingFor: null }));
  const doubtAbout = createTrust(context);

  async function isCopied({ id, problem }: Due): Promise<boolean> {
    // The server's archive has no pictures.
    return !problem && (await db.read((reader) => currentCopies(reader, [id])))[0]?.source === 'page';
  }

  async function copy(due: Due): Promise<CopyProblem | null> {
    if (await isCopied(due)) return null;
    const snapshot = await db.read((reader) => heldPage(reader, due.id));
    const doubt = snapshot ? null : await doubtAbout(due);
    // A fault counts as a try, or the page would be fetched for ever.
    return doubt ?? capturePage(context, due.id, { keep: false, snapshot }).catch(() => 'notStored');
  }

  async function fetchOne(due: Due): Promise<void> {
    const problem = await copy(due);
    if (signal.aborted) return;
    const cutOff = problem && !(await network.current()).online;
    await db.write((tx) => (cutOff ? interrupt(tx, due) : settle(tx, due, problem, clock.now())));
  }

  async function holdPageOf(due: Due): Promise<void> {
    if (!due.urgent || due.hasPage || (await isCopied(due)) || (await doubtAbout(due))) return;
    const page = await fetchSnapshot(context, due.url, signal);
    if (typeof page !== 'string' && !signal.aborted) await db.write((tx) => holdPage(tx, due, page));
  }

  async function holdUrgentPages(): Promise<void> {
    if (await obstacleTo(context, { bulk: false, counting: 'wanted' })) return;
    await together((await db.read((reader) => readDue(reader, clock.now(), MAX_JUST_SAVED))).map(holdPageOf));
  }

  const waking = createBackgroundJob(context, async () => fetching.schedule());
  const fetching = createBackgroundJob(context, async () => {
    const now = clock.now();
    const [due, retry, counts] = await db.read(async (reader) => [
      await readDue(reader, now, PAGES_AT_ONCE),
      await nextRetry(reader, now),
      await countMissing(reader),
    ]);
    const [first] = due;
    const waitingFor =
      first && !first.hasPage ? await obstacleTo(context, { bulk: !first.urgent, counting: 'wanted' }) : null;
    if (!shallow({ ...counts, waitingFor }, status.getState())) status.setState({ ...counts, waitingFor });
    if (retry !== undefined) waking.schedule(retry - now);
    if (waitingFor || due.length === 0) return false;
    await together(
      due.filter(({ urgent, hasPage }) => urgent === first?.urgent && hasPage === first.hasPage).map(fetchOne),
    );
    return true;
  });
  return { status, fetching, waking, holdUrgentPages };
}
