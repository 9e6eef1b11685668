import type { Database } from '@/core/db/database';
import { storedValue } from '@/core/db/values';

/** Once could be an edit made between two requests. */
const SIGHTINGS_TO_BELIEVE = 2;

const stored = storedValue<[string, number][]>('pull.sightings', []);

/**
 * Differences from the server's summaries that reading the rows did not mend, as when its cache is out of date.
 * Remembering them spares every later pull the same requests. One that stops showing is forgotten.
 */
export class Sightings {
  private constructor(private readonly earlier: ReadonlyMap<string, number>) {}

  static async load(db: Database): Promise<Sightings> {
    return new Sightings(new Map(await db.read(stored.get)));
  }

  wasSeen(difference: string): boolean {
    return this.earlier.has(difference);
  }

  isLasting(difference: string): boolean {
    return (this.earlier.get(difference) ?? 0) >= SIGHTINGS_TO_BELIEVE;
  }

  async save(db: Database, remaining: readonly { key: string }[]): Promise<void> {
    const { earlier } = this;
    const current = new Map(
      remaining.map(({ key }) => [key, Math.min(SIGHTINGS_TO_BELIEVE, (earlier.get(key) ?? 0) + 1)]),
    );
    if (current.size === earlier.size && [...current].every(([key, count]) => earlier.get(key) === count)) return;
    await db.write((tx) => stored.set(tx, [...current]));
  }
}
