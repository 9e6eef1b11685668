export * from './api';
export { matchRanges, wordRanges } from './highlight';
export { parseSearch, renameTagInSearch } from './searchQuery';
export type { Shortcut } from './shortcuts';
