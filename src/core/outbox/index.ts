export type * from './ops';
