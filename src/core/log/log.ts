import * as v from 'valibot';
import { describeError, faultOf, type Fault } from './faults';

const STORED_AS = 'log';
export const MAX_ENTRIES = 200;

const Entries = v.array(v.object({ at: v.number(), text: v.string(), times: v.number() }));
const StoredEntries = v.pipe(v.string(), v.parseJson(), Entries);

/** `at` is in milliseconds, and is that of the last of `times` equal entries in a row. */
export type LogEntry = v.InferOutput<typeof Entries>[number];

/** Text that is spelt out in the source. A `string`, or a template with one in it, does not compile. */
type Fixed<Text extends string> = Record<never, never> extends Record<Text, true> ? never : Text;

/** It takes fixed text, numbers and errors, so that no secret, address or title can get in. No call throws. */
export interface Log {
  note<Event extends string>(event: Fixed<Event>, ...numbers: number[]): void;
  failure<Doing extends string>(doing: Fixed<Doing>, error: unknown): Fault;
  /** Newest first. */
  entries(): LogEntry[];
  clear(): void;
}

/** Encrypted, and apart from the database, whose failures are what the log is for. */
interface Store {
  get(name: string): string | null;
  set(name: string, value: string): void;
  remove(name: string): void;
}

export function createLog(store: Store, now: () => number): Log {
  function entries(): LogEntry[] {
    const read = v.safeParse(StoredEntries, store.get(STORED_AS));
    return read.success ? read.output : [];
  }

  function add(text: string): void {
    try {
      const earlier = entries();
      const times = earlier[0]?.text === text ? earlier.shift()!.times + 1 : 1;
      store.set(STORED_AS, JSON.stringify([{ at: now(), text, times }, ...earlier].slice(0, MAX_ENTRIES)));
    } catch {
      // On a full disk the log must not add a failure of its own.
    }
  }

  return {
    note: (event, ...numbers) => add([event, ...numbers].join(' ')),
    failure(doing, error) {
      add(`${doing} failed: ${describeError(error)}`);
      return faultOf(error);
    },
    entries,
    clear: () => store.remove(STORED_AS),
  };
}
