export { forgetDeleted, removeDeletedForEver } from './deleted';
export { readPositions, writePosition } from './positions';
