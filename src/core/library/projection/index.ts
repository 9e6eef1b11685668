export { DERIVED_TABLES, finishRebuild, markAllForRebuild } from './rebuild';
export { refreshBookmarks } from './refreshBookmarks';
export { refreshFolders } from './refreshFolders';
export { markAllStale, markChanged, markStale } from './stale';
