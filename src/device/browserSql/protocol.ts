import type { SqlConnection } from '../../core/ports';

/** The page's calls to the worker, which owns the one connection. */
export interface WorkerCalls extends SqlConnection {
  exists(): Promise<boolean>;
  open(): Promise<void>;
  destroy(): Promise<void>;
}

export interface Call {
  id: number;
  method: keyof WorkerCalls;
  args: unknown[];
}

export type Turn = 'ours' | 'anotherTab';

export type WorkerMessage = { turn: Turn } | { id: number; result: unknown } | { id: number; error: string };
