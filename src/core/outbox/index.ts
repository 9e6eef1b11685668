export type {
  BookmarkOp,
  CreateBookmark,
  FolderOp,
  NewOp,
  Op,
  OpOf,
  OpProblem,
  QueuedOp,
  TagOp,
  TextChange,
  UpdateBookmark,
} from './ops';
export { targetsOf } from './ops';
export * from './reads';
export * from './traits';
export * from './undo';
export * from './writes';
