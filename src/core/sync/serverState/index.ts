export { noteManyWritten, noteWritten } from './fence';
export { dropBookmark, replaceTag, setBookmarkState, setFolderState, storeBookmark, storeFolder } from './results';
export { readServerBookmarks, readServerFolders, type ServerBookmark, type ServerFolder } from './rows';
