export type * from './api';
export type { ReadingStatus, ReadingSync } from './reading/readingSync';
