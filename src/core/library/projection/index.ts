export { indexNow } from './indexing';
export { refreshBookmarks } from './refreshBookmarks';
export { refreshFolders } from './refreshFolders';
export { markAllStale, markStale } from './stale';
