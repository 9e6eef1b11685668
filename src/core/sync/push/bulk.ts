import type { QueuedOp } from '@/core/outbox/ops';
import { trashedUrls } from '@/core/nextcloud/lookups';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { chunks } from '@/core/support/chunks';
import { hasTrash } from '../pull/puller';
import { eachAtOnce } from './concurrency';
import { findBlockers } from './dependencies';
import type { Desk } from './desk';
import { planImport, suitsImport, type QueuedLink } from './importPlan';
import { acknowledge, packUploads, sendUpload } from './importRoute';
import { isDue, opsAfter } from './queue';
import type { Survey } from './survey';

/** Pulls, and resolves to whether the phone now knows all of the server's bookmarks. */
export type CatchUp = () => Promise<boolean>;

const AT_ONCE = 4;
const OPS_PER_READ = 250;
/** Ops that share one survey, and among which links are grouped by folder. */
const BATCH = 5000;
const OPS_PER_TREE = 100;
/** So many failures with no success between them are the server's fault, and going on would only load it. */
const FAILURES_IN_A_ROW = 20;

interface Batch {
  links: QueuedLink[];
  others: QueuedOp[];
}

/** Sends bulk ops a few at a time, and links that are new to the server by the file. */
export async function sendBulk(desk: Desk, catchUp: CatchUp): Promise<void> {
  let canCatchUp = true;
  for (let last = 0, more = true; more;) {
    const batch: Batch = { links: [], others: [] };
    while (more && batch.links.length + batch.others.length < BATCH) {
      const page = await desk.db.read((reader) => opsAfter(reader, true, last, OPS_PER_READ));
      for (const queued of page.filter((entry) => isDue(entry, desk.clock.now()))) {
        if (suitsImport(queued)) batch.links.push(queued);
        else batch.others.push(queued);
      }
      last = page[page.length - 1]?.seq ?? last;
      more = page.length > 0;
    }
    await sendBatch(desk, batch, async () => (canCatchUp &&= await catchUp()));
  }
}

/** Goes in rounds, since sending a folder frees what is bound for it. Links come last, to fill the largest files. */
async function sendBatch(desk: Desk, { links, others }: Batch, catchUp: CatchUp): Promise<void> {
  const survey = desk.newSurvey('bulk');
  for (;;) {
    let oneByOne = await takeUnblocked(desk, others);
    if (oneByOne.length === 0) {
      const ready = await takeUnblocked(desk, links);
      if (ready.length === 0) return;
      oneByOne = await importLinks(desk, ready, survey, catchUp);
    }
    await sendEach(desk, oneByOne, survey);
  }
}

/** Leaves the others in `ops`. */
async function takeUnblocked<Q extends QueuedOp>({ db }: Desk, ops: Q[]): Promise<Q[]> {
  const ready: Q[] = [];
  for (const part of chunks(ops.splice(0), OPS_PER_READ)) {
    const blockers = await findBlockers(db, part);
    for (const queued of part) (blockers.has(queued.seq) ? ops : ready).push(queued);
  }
  return ready;
}

async function sendEach(desk: Desk, ops: QueuedOp[], survey: Survey): Promise<void> {
  let failures = 0;
  for (const part of chunks(ops, OPS_PER_TREE)) {
    survey.forgetTree();
    await eachAtOnce(part, AT_ONCE, async (queued) => {
      const outcome = await desk.send('bulk', queued, survey);
      if (outcome === 'sent') failures = 0;
      if (outcome === 'failed' && ++failures >= FAILURES_IN_A_ROW) throw new UnexpectedReply(500);
    });
  }
}

/** Returns the links that must go one by one. Until a pull has shown which those are, all of them wait. */
async function importLinks(desk: Desk, links: QueuedLink[], survey: Survey, catchUp: CatchUp): Promise<QueuedOp[]> {
  const { db, server } = desk;
  if (!(await catchUp())) return [];
  const inTrash = new Set((await db.read(hasTrash.get)) ? (await trashedUrls(server)).values() : []);
  const context = { ...desk, survey };
  const { unknown, arrived, known } = await db.read((reader) => planImport(reader, links, inTrash));
  desk.count('bulk', await acknowledge(context, arrived));

  survey.forgetTree();
  const { uploads, leftOver } = await packUploads(context, unknown);
  await eachAtOnce(uploads, AT_ONCE, async (upload) => {
    desk.count('bulk', await desk.hold(upload.links, (free) => sendUpload(context, { ...upload, links: free })));
  });
  return [...known, ...leftOver];
}
