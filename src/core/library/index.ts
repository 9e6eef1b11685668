export * from './api';
export { matchRanges } from './highlight';
export { parseSearch, renameTagInSearch } from './searchQuery';
export type { Shortcut } from './shortcuts';
