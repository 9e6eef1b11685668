import * as v from 'valibot';
import type { Ports } from '@/core/ports';
import type { AccountId } from './api';
import { storedSecret } from './storedSecret';
import { accountOfFile, FIRST_ACCOUNT } from './vault';

const Ids = v.array(v.pipe(v.number(), v.integer(), v.minValue(FIRST_ACCOUNT)));
const Stored = v.object({
  ids: Ids,
  shown: v.nullable(v.number()),
  /** The accounts not on show that may have work left, and so are the only others that a start opens. */
  busy: Ids,
});

export type Roster = v.InferOutput<typeof Stored>;

export const NO_ACCOUNTS: Roster = { ids: [], shown: null, busy: [] };

export interface RosterStore {
  load(): Promise<Roster>;
  save(roster: Roster): Promise<void>;
}

/** Which accounts the phone has. It is stored only once there is more to say than "the first, if any". */
export function createRosterStore({ secrets, databases }: Ports): RosterStore {
  const stored = storedSecret(secrets, 'accounts', Stored);
  return {
    async load() {
      const [roster, names] = await Promise.all([stored.read(), databases.names()]);
      // The files have the last word, so that a lost or unreadable list hides no account.
      const unlisted = (names ?? [])
        .map(accountOfFile)
        .filter((id): id is AccountId => id !== null && !roster?.ids.includes(id));
      const known = [...new Set([...(roster?.ids ?? []), ...unlisted])].sort((a, b) => a - b);
      const ids = known.length > 0 ? known : [FIRST_ACCOUNT];
      const shown = ids.find((id) => id === roster?.shown) ?? ids[0]!;
      return {
        ids,
        shown,
        busy: ids.filter((id) => id !== shown && (roster?.busy.includes(id) || unlisted.includes(id))),
      };
    },
    save: (roster) => stored.write(roster.ids.every((id) => id === FIRST_ACCOUNT) ? null : roster),
  };
}
