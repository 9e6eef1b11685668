export type * from './api';
export * from './proxyHeaders';
export { createSession } from './session';
export { FIRST_ACCOUNT } from './vault';
export { parseServerAddress, type ServerAddressProblem } from '@/core/links/serverAddress';
