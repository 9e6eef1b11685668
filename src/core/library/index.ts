export * from './api';
export * from './model';
export type * from './ops';
export { fold } from './fold';
export { matchRanges, type MatchRange } from './highlight';
export { parseSearch, type ParsedSearch, type SearchTerm } from './searchQuery';
