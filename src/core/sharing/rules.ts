import type { Folder } from '@/core/bookmark/model';
import type { FolderSharing, Participant } from './api';

type Access = Pick<Folder, 'access'>;

export const sameParticipant = (a: Participant, b: Participant): boolean => a.kind === b.kind && a.id === b.id;

/** Whether the user may give anyone more access. Taking access away needs only `manages`. */
export const mayGrant = ({ manages, rules }: FolderSharing, { access }: Access): boolean =>
  manages && rules.users && (access === 'own' || rules.resharing);

export const mayGrantTo = (sharing: FolderSharing, folder: Access, { kind }: Participant): boolean =>
  mayGrant(sharing, folder) && (kind === 'user' || sharing.rules.groups);

export const mayMakeLink = (sharing: FolderSharing, folder: Access): boolean =>
  mayGrant(sharing, folder) && sharing.rules.links === 'allowed';
