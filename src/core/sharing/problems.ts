import { UnexpectedReply } from '@/core/nextcloud/replies';
import { Outage } from '@/core/nextcloud/server';
import type { SharingProblem } from './api';

export class SharingFailed extends Error {
  constructor(readonly problem: SharingProblem) {
    super(problem);
  }
}

/** Null for a fault of the phone's own. */
export function problemOf(error: unknown): SharingProblem | null {
  if (error instanceof SharingFailed) return error.problem;
  if (error instanceof Outage) return error.kind;
  if (error instanceof UnexpectedReply) return error.status >= 400 && error.status < 500 ? 'refused' : 'serverError';
  return null;
}

const NOT_ACTED_ON = new Set<SharingProblem | null>(['refused', 'throttled', 'revoked', 'maintenance', 'addonMissing']);

/** Whether the server may have made a change that failed so. */
export const mayHaveActed = (error: unknown): boolean => !NOT_ACTED_ON.has(problemOf(error));
