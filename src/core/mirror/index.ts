export { noteWritten } from './fence';
export { dropBookmark, replaceTag, setBookmarkState, setFolderState, storeFolder } from './results';
export { readServerBookmarks, type ServerBookmark, type ServerFolder } from './rows';
