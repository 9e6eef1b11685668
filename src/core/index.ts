export * from './account';
export * from './articles';
export * from './icons';
export * from './library';
export * from './links';
export * from './ports';
export * from './sync';
export * from './transfer';
export type { Topic } from './storage/database';
