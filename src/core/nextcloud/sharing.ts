import * as v from 'valibot';
import { get } from './reads';
import { Flag, Name, ocsReply, parseReply, SHARE_TYPES, SharesReply } from './replies';
import type { Server } from './server';
import { write, WriteRefused } from './writes';

// Giving others access to a folder. None of these routes knows the top level.

export interface Rights {
  canWrite: boolean;
  /** Whoever has it can also change and end everybody else's shares, and make a public link. */
  canShare: boolean;
}

export interface Participant {
  kind: 'user' | 'group';
  /** Exactly as the server spells it. */
  id: string;
  name: string;
}

export interface FolderShare extends Rights {
  id: number;
  participant: Participant;
}

export interface Person extends Participant {
  /** What tells two of one name apart, such as an email address. May be blank. */
  detail: string;
}

/** The admin's switches. Bookmarks itself checks only whether links are allowed at all. */
export interface SharingRules {
  users: boolean;
  groups: boolean;
  resharing: boolean;
  /** `guarded`: links must have a password or an end date, and those of Bookmarks can have neither. */
  links: 'allowed' | 'off' | 'guarded';
}

const MAX_PEOPLE = 25;

const Switch = v.optional(Flag, false);
const Demand = v.optional(v.object({ enforced: Switch }), {});
const Capabilities = ocsReply(
  v.object({
    capabilities: v.object({
      files_sharing: v.optional(
        v.object({
          api_enabled: Switch,
          group_sharing: Switch,
          resharing: Switch,
          public: v.optional(v.object({ enabled: Switch, password: Demand, expire_date: Demand }), {}),
        }),
        {},
      ),
    }),
  }),
);

export async function sharingRules(server: Server): Promise<SharingRules> {
  const reply = await server.request({ method: 'GET', path: '/ocs/v2.php/cloud/capabilities?format=json' });
  const {
    api_enabled: on,
    public: link,
    ...rest
  } = parseReply(Capabilities, reply).ocs.data.capabilities.files_sharing;
  const guarded = link.password.enforced || link.expire_date.enforced;
  return {
    users: on,
    groups: on && rest.group_sharing,
    resharing: on && rest.resharing,
    links: !on || !link.enabled ? 'off' : guarded ? 'guarded' : 'allowed',
  };
}

const Found = ocsReply(
  v.array(v.object({ id: Name, label: Name, source: v.string(), shareWithDisplayNameUnique: v.nullish(Name, '') })),
);

/** The user is among them. */
export async function searchPeople(server: Server, search: string, signal?: AbortSignal): Promise<Person[]> {
  const types = Object.values(SHARE_TYPES).map((type) => `shareTypes%5B%5D=${type}`);
  const query = [
    'format=json&itemType=&itemId=',
    ...types,
    `limit=${MAX_PEOPLE}`,
    `search=${encodeURIComponent(search)}`,
  ];
  const path = `/ocs/v2.php/core/autocomplete/get?${query.join('&')}`;
  return parseReply(Found, await server.request({ method: 'GET', path, signal }))
    .ocs.data.filter(({ source }) => source === 'users' || source === 'groups')
    .map(({ id, label, source, shareWithDisplayNameUnique: unique }) => ({
      kind: source === 'users' ? 'user' : 'group',
      id,
      name: label || id,
      detail: unique === label ? '' : unique,
    }));
}

/**
 * All of them for someone who may share the folder, and otherwise the one that reaches the user.
 * `unseen` counts towards throttling, and is also the answer inside a received folder that may not be shared on.
 * `broken`: one names a user who does not exist. `ambiguous`: two reach the user.
 */
export async function listShares(
  server: Server,
  folderId: number,
): Promise<FolderShare[] | 'unseen' | 'broken' | 'ambiguous'> {
  const reply = await get(server, `folder/${folderId}/shares`);
  if (reply.status === 404) return 'unseen';
  if (reply.status === 500) return reply.json === undefined ? 'broken' : 'ambiguous';
  return parseReply(SharesReply, reply).data.map(({ type, participant: id, participantDisplayName, ...share }) => ({
    ...share,
    participant: { kind: type === SHARE_TYPES.user ? 'user' : 'group', id, name: participantDisplayName || id },
  }));
}

/** The server stores a name that nobody has, and can then list the owner's shares no more. Before 16.2, also a repeat. */
export async function postShare(
  server: Server,
  folderId: number,
  { kind, id }: Participant,
  rights: Rights,
): Promise<void> {
  const json = { participant: id, type: SHARE_TYPES[kind], canWrite: rights.canWrite, canShare: rights.canShare };
  await write(server, { method: 'POST', path: `folder/${folderId}/shares`, json });
}

export async function putShare(server: Server, id: number, { canWrite, canShare }: Rights): Promise<void> {
  await write(server, { method: 'PUT', path: `share/${id}`, json: { canWrite, canShare } });
}

/** Also answers with success when the user may not, and nothing was done. */
export async function deleteShare(server: Server, id: number): Promise<void> {
  await write(server, { method: 'DELETE', path: `share/${id}` });
}

const Token = v.object({ item: Name });
const pathOf = (token: string): string => `/index.php/apps/bookmarks/public/${encodeURIComponent(token)}`;

/** From the server's address on. Finding none counts towards throttling. */
export async function publicPath(server: Server, folderId: number): Promise<string | null> {
  const reply = await get(server, `folder/${folderId}/publictoken`);
  return reply.status === 404 ? null : pathOf(parseReply(Token, reply).item);
}

/** Safe to repeat: a folder has one link. */
export async function postPublicLink(server: Server, folderId: number): Promise<string> {
  const reply = await write(server, { method: 'POST', path: `folder/${folderId}/publictoken` });
  return pathOf(parseReply(Token, reply).item);
}

/** Safe to repeat. Only for someone who may share the folder: anyone else is told that it has no link. */
export async function deletePublicLink(server: Server, folderId: number): Promise<void> {
  try {
    await write(server, { method: 'DELETE', path: `folder/${folderId}/publictoken` });
  } catch (error) {
    if (!(error instanceof WriteRefused && error.detail === 'Not found')) throw error;
  }
}
