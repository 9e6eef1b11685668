import type { FolderSharing, Participant } from './api';

export const sameParticipant = (a: Participant, b: Participant): boolean => a.kind === b.kind && a.id === b.id;

/** Whether the user may give anyone more access. Taking access away needs only `manages`. */
export const mayGrant = ({ manages, rules }: FolderSharing, isOwner: boolean): boolean =>
  manages && rules.users && (isOwner || rules.resharing);
