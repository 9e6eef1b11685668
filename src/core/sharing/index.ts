export type * from './api';
export { mayGrant, mayGrantTo, mayMakeLink, sameParticipant } from './rules';
