import type { Work } from '../costs';
import type { FailureKind, Store } from '../data/store';
import type { Params } from '../platform/params';
import { json, type Reply } from '../protocol';
import type { Release } from '../releases';

/** The real server's tickets open the account for an hour, so a client must not keep them. */
export const TICKET = 'ticket-never-to-be-stored';

export interface Context {
  store: Store;
  user: string;
  params: Params;
  /** What the path's `{…}` parts matched, in order. */
  path: string[];
  /** Adds to what the request would cost the real server. With nothing spent, it costs a plain read or write. */
  spend(work: Work, times?: number): void;
  /** Counts the request as a failed attempt, towards throttling. */
  suspicious(reply: Reply): Reply;
}

export type Refusal = [status: number, message: string];

export interface Route {
  /** Such as `PUT bookmark/{id}`. */
  name: string;
  run(context: Context): Reply;
  failures?: Partial<Record<FailureKind, Refusal>>;
  needsTrash?: boolean;
  /** The oldest release that has it. */
  since?: Release;
}

export const success = (content: { item?: unknown; data?: unknown } = {}): Reply =>
  json({ ...content, status: 'success', ticket: TICKET });

export const refuse = (...[status, message]: Refusal): Reply => json({ status: 'error', data: [message] }, status);

export const idAt = ({ path }: Context, index = 0): number => Number.parseInt(path[index] ?? '') || 0;

/** An old server has no trash. */
export const isPermanent = ({ params, store }: Context): boolean => params.flag('hardDelete') || !store.switches.trash;
