export type { Icons } from './icons';
