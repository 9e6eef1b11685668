import type { Filter } from '@/core/bookmark/model';
import type { Database } from '@/core/db/database';
import { storedValue } from '@/core/db/values';

/** A pinned tag or folder or, with a name, a saved search. */
export interface Shortcut {
  name?: string;
  filter: Filter;
  search?: string;
}

/** They are kept with the library, whose folder ids they hold. The server has no place for them. */
export interface Shortcuts {
  list(): Promise<Shortcut[]>;
  /** Resolves to the new list. */
  change(update: (before: Shortcut[]) => Shortcut[]): Promise<Shortcut[]>;
}

const SHORTCUTS = storedValue<Shortcut[]>('shortcuts', []);

export function createShortcuts(db: Database): Shortcuts {
  return {
    list: () => db.read(SHORTCUTS.get),
    change: (update) =>
      db.write(async (tx) => {
        const changed = update(await SHORTCUTS.get(tx));
        await SHORTCUTS.set(tx, changed);
        return changed;
      }),
  };
}
