export * from './account';
export * from './articles';
export * from './library';
export * from './links';
export * from './ports';
export * from './sync';
export * from './transfer';
export type { OutageKind } from './nextcloud/server';
export type { Topic } from './storage/database';
