export * from './api';
export * from './model';
export type * from './ops';
