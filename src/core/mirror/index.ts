// The server's last known state. Whoever changes it refreshes the visible rows in the same transaction.
export {
  dropBookmark,
  dropBookmarks,
  forgetBookmarks,
  readServerBookmarks,
  releaseRemoteId,
  replaceTag,
  serverBookmarksAt,
  serverBookmarksByRemoteId,
  setBookmarkState,
  writeBookmarks,
  type IdentifiedBookmark,
  type ServerBookmark,
} from './bookmarks';
export * from './fence';
export * from './folders';
export * from './facts';
export * from './identify';
export * from './presence';
