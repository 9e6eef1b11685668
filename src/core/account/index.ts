export type * from './api';
export * from './proxyHeaders';
export { createSession } from './session';
