export type * from './api';
export { mayGrant, sameParticipant } from './rules';
