export type { Images, PageImages, Wanted } from './api';
