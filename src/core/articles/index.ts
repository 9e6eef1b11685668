export type * from './api';
export { createArticles } from './articles';
export { MATCH_ID } from './jobs';
export { ruleKey } from './standing/rules';
