export { DELETED_FOR_EVER, forgetDeleted } from './deleted';
export { readPositions, writePosition } from './positions';
