export * from './api';
export * from './model';
export type * from './ops';
export { fold } from './fold';
export { matchRanges } from './highlight';
export { parseSearch } from './searchQuery';
