import type { SqlConnection } from '@/core/ports';

/** The page's calls to the worker, which owns the one connection. */
export interface WorkerCalls extends SqlConnection {
  exists(): Promise<boolean>;
  open(): Promise<void>;
  destroy(): Promise<void>;
}

/** Only one tab can use the database. These calls are answered in the others too. */
export interface TurnCalls {
  isOpenElsewhere(): Promise<boolean>;
  awaitTurn(): Promise<void>;
}

export interface Call {
  id: number;
  method: keyof WorkerCalls | keyof TurnCalls;
  args: unknown[];
}

export type Reply = { id: number; result: unknown } | { id: number; error: string };
