import type { SqlValue } from '@/core/ports';

/** The page's calls to the worker, which owns one connection for each open file. */
export interface WorkerCalls {
  names(): Promise<string[]>;
  open(name: string): Promise<void>;
  exec(name: string, script: string): Promise<void>;
  run(name: string, sql: string, params?: readonly SqlValue[]): Promise<{ changes: number }>;
  all(name: string, sql: string, params?: readonly SqlValue[]): Promise<unknown[]>;
  close(name: string): Promise<void>;
  destroy(name: string): Promise<void>;
}

/** Only one tab can use the databases. These calls are answered in the others too. */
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
