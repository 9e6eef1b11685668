export { refreshBookmarks } from './refreshBookmarks';
export { refreshFolders } from './refreshFolders';
export { markStale } from './stale';
