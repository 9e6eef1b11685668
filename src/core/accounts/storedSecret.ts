import pLimit from 'p-limit';
import * as v from 'valibot';
import type { Secrets } from '@/core/ports';

export interface StoredSecret<T> {
  /** Null if there is none, or none that can be read. */
  read(): Promise<T | null>;
  /** Writes land in the order in which they were asked for. Null removes it. */
  write(value: T | null): Promise<void>;
}

/** A JSON value in secure storage that the app can start without. */
export function storedSecret<T>(secrets: Secrets, name: string, schema: v.GenericSchema<unknown, T>): StoredSecret<T> {
  const inTurn = pLimit(1);
  const stored = v.pipe(v.string(), v.parseJson(), schema);
  return {
    read: () =>
      inTurn(() => secrets.get(name))
        .then((json) => v.parse(stored, json))
        .catch(() => null),
    write: (value) => inTurn(() => (value === null ? secrets.remove(name) : secrets.set(name, JSON.stringify(value)))),
  };
}
