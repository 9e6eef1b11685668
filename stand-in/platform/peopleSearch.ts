import type { People } from './people';

const [USERS, GROUPS] = ['0', '1'];

/** `core/autocomplete/get`: one flat list, the searcher included. */
export function autocomplete(people: People, search = '', types = [USERS]): object[] {
  const matches = (text: string | null) => text?.toLowerCase().includes(search.toLowerCase());
  const users = types.includes(USERS) ? [...people.users.values()] : [];
  const groups = types.includes(GROUPS) ? [...people.groups.keys()] : [];
  return [
    ...users
      .filter(({ id, displayName, email }) => [id, displayName, email].some(matches))
      .map(({ id, displayName, email }) => ({
        id,
        label: displayName,
        icon: 'icon-user',
        source: 'users',
        shareWithDisplayNameUnique: email ?? id,
      })),
    ...groups
      .filter(matches)
      .map((id) => ({ id, label: id, icon: '', source: 'groups', shareWithDisplayNameUnique: '' })),
  ].map((row) => ({ ...row, status: '', subline: '' }));
}
