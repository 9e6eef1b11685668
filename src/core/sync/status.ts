import { createStore } from 'zustand/vanilla';
import { UnexpectedReply } from '@/core/nextcloud/replies';
import { Outage } from '@/core/nextcloud/server';
import type { Unsubscribe } from '@/core/ports';
import type { SyncProgress, SyncStatus } from './api';

type Trouble = SyncStatus['trouble'];

/** What the engine knows. The status is worked out from it. */
export interface Facts extends Omit<SyncStatus, 'activity' | 'progress'> {
  online: boolean;
  revoked: boolean;
  /** A run was asked for or has made a request, and is not over. Others, which found nothing to do, don't show. */
  talking: boolean;
  download: SyncProgress | null;
  upload: SyncProgress | null;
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

export function troubleOf(error: unknown): NonNullable<Trouble> {
  if (error instanceof Outage) return error.kind;
  return error instanceof UnexpectedReply ? 'serverError' : 'storageFailed';
}

function statusOf({ online, revoked, talking, download, upload, ...shown }: Facts): SyncStatus {
  const offline = !online || isOutOfReach(shown.trouble);
  const activity = revoked ? 'revoked' : offline ? 'offline' : talking ? 'syncing' : 'idle';
  return { ...shown, activity, progress: activity === 'syncing' ? (upload ?? download) : null };
}

export function createStatusBoard(): StatusBoard {
  const facts: Facts = {
    online: true,
    revoked: false,
    talking: false,
    trouble: null,
    pending: 0,
    parked: 0,
    download: null,
    upload: null,
    question: null,
    waitsForWifi: false,
    lastSyncAt: null,
    hasTrash: true,
  };
  const status = createStore(() => statusOf(facts));

  return {
    facts: () => facts,
    update(change) {
      if (Object.entries(change).every(([name, value]) => facts[name as keyof Facts] === value)) return;
      const next = statusOf(Object.assign(facts, change));
      if (JSON.stringify(next) !== JSON.stringify(status.getState())) status.setState(next);
    },
    status: status.getState,
    subscribe: status.subscribe,
  };
}
