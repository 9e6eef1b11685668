export * from './api';
export { forgetDeleted, removeDeletedForEver } from './deleted';
export { highlightsAsMarkdown } from './markdown';
export { readPositions, writePosition } from './positions';
