export { noteWritten } from './fence';
export { dropBookmark, replaceTag, setBookmarkState, setFolderState, storeFolder } from './results';
export { readServerBookmarks, readServerFolders, type ServerBookmark, type ServerFolder } from './rows';
