export type * from './api';
export { createArticles } from './articles';
