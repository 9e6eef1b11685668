import type { People, Person } from './people';

export const [USERS, GROUPS] = ['0', '1'];

const has = (text: string | null, search: string) => Boolean(text?.toLowerCase().includes(search.toLowerCase()));
const equals = (text: string | null, search: string) => text?.toLowerCase() === search.toLowerCase();
const namesOf = ({ id, displayName, email }: Person) => [id, displayName, email];
const uniqueName = ({ id, email }: Person) => email ?? id;

function find(people: People, search: string, types: string[]) {
  const users = types.includes(USERS) ? [...people.users.values()] : [];
  const groups = types.includes(GROUPS) ? [...people.groups.keys()] : [];
  return {
    users: users.filter((user) => namesOf(user).some((name) => has(name, search))),
    groups: groups.filter((group) => has(group, search)),
  };
}

/** `core/autocomplete/get`: one flat list, the searcher included. */
export function autocomplete(people: People, search: string, types: string[]): object[] {
  const { users, groups } = find(people, search, types);
  const row = (id: string, label: string, icon: string, source: string, shareWithDisplayNameUnique: string) => ({
    ...{ id, label, icon, source },
    ...{ status: '', subline: '', shareWithDisplayNameUnique },
  });
  return [
    ...users.map((user) => row(user.id, user.displayName, 'icon-user', 'users', uniqueName(user))),
    ...groups.map((group) => row(group, group, '', 'groups', '')),
  ];
}

/** The Files app's `sharees`: an exact match is only under `exact`, and a match by e-mail is there twice. */
export function sharees(people: People, search: string, types: string[]): object {
  const { users, groups } = find(people, search, types);
  const isByEmail = ({ email }: Person) => search.includes('@') && has(email, search);
  const isExact = (user: Person) => isByEmail(user) || namesOf(user).some((name) => equals(name, search));
  const userRow = (user: Person) => ({
    label: user.displayName,
    subline: '',
    icon: 'icon-user',
    value: { shareType: 0, shareWith: user.id },
    shareWithDisplayNameUnique: uniqueName(user),
    status: [],
  });
  const section = (exact: boolean) => ({
    users: [...users, ...users.filter(isByEmail)].filter((user) => isExact(user) === exact).map(userRow),
    groups: groups
      .filter((group) => equals(group, search) === exact)
      .map((group) => ({ label: group, value: { shareType: 1, shareWith: group } })),
    ...{ remotes: [], remote_groups: [], emails: [], circles: [], rooms: [] },
  });
  return { exact: section(true), ...section(false), lookup: [], lookupEnabled: false };
}
