export * from './api';
export { matchRanges } from './highlight';
export { parseSearch } from './searchQuery';
export type { Shortcut } from './shortcuts';
