import { createStore } from 'zustand/vanilla';
import type { OpCounts } from '@/core/outbox';
import type { Clock, Unsubscribe } from '@/core/ports';
import type { SyncProgress, SyncStatus } from './api';

type Trouble = SyncStatus['trouble'];

/** What the engine knows. The status is worked out from it. */
export interface Facts extends Omit<SyncStatus, 'activity' | 'progress' | 'pending' | 'parked' | 'failing'> {
  online: boolean;
  revoked: boolean;
  /** A run was asked for or has made a request, and is not over. Others, which found nothing to do, don't show. */
  talking: boolean;
  download: SyncProgress | null;
  counts: OpCounts;
  /** When the push that is running began, and how many bulk ops it has sent. */
  pushingSince: number | null;
  bulkSent: number;
}

export interface StatusBoard {
  facts(): Readonly<Facts>;
  update(change: Partial<Facts>): void;
  status(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
}

const OUT_OF_REACH = new Set<Trouble>([
  'unknownHost',
  'untrustedCertificate',
  'timeout',
  'unreachable',
  'gatewayDown',
  'notNextcloud',
]);

export const isOutOfReach = (trouble: Trouble): boolean => OUT_OF_REACH.has(trouble);

/** Below this many bulk ops, an upload is over before anyone could read its progress. */
export const LONG_UPLOAD = 100;

function uploadOf({ counts, pushingSince, bulkSent: done }: Facts, now: number): SyncProgress | null {
  const total = done + counts.bulk;
  if (pushingSince === null || total < LONG_UPLOAD) return null;
  const canEstimate = done >= LONG_UPLOAD && now > pushingSince;
  const secondsLeft = canEstimate ? Math.ceil((counts.bulk * (now - pushingSince)) / done / 1000) : null;
  return { kind: 'upload', done, total, secondsLeft };
}

function statusOf(facts: Facts, now: number): SyncStatus {
  const { online, revoked, talking, download, counts, pushingSince, bulkSent, ...shown } = facts;
  const { total: pending, parked, failing } = counts;
  const offline = !online || isOutOfReach(shown.trouble);
  const activity = revoked ? 'revoked' : offline ? 'offline' : talking ? 'syncing' : 'idle';
  const progress = activity === 'syncing' ? (uploadOf(facts, now) ?? download) : null;
  return { ...shown, activity, pending, parked, failing, progress };
}

export function createStatusBoard(clock: Clock): StatusBoard {
  const facts: Facts = {
    online: true,
    revoked: false,
    talking: false,
    trouble: null,
    counts: { total: 0, parked: 0, failing: 0, bulk: 0 },
    download: null,
    pushingSince: null,
    bulkSent: 0,
    question: null,
    waitsForWifi: false,
    lastSyncAt: null,
    hasTrash: true,
    unreadable: 0,
  };
  const status = createStore(() => statusOf(facts, clock.now()));

  return {
    facts: () => facts,
    update(change) {
      if (Object.entries(change).every(([name, value]) => facts[name as keyof Facts] === value)) return;
      const next = statusOf(Object.assign(facts, change), clock.now());
      if (JSON.stringify(next) !== JSON.stringify(status.getState())) status.setState(next);
    },
    status: status.getState,
    subscribe: status.subscribe,
  };
}
