export { Cores } from './cores';
export type { BookmarkRow, FolderRow, ShareRow } from './data/wire';
export { faults, type Interceptor } from './faults';
export type { Files } from './files/files';
export { generateLibrary } from './generate/generateLibrary';
export {
  listenOnLoopback,
  serveNextcloud,
  startStandIn,
  type Listening,
  type StandIn,
  type StandInOptions,
} from './http';
export { foldersAt, type Library, type LibraryBookmark, type LibraryFolder } from './library';
export { createNextcloud, DEMO, type Nextcloud, type NextcloudOptions } from './nextcloud';
export { encodePng } from './png';
export type { Call, Reply, Request } from './protocol';
export { RELEASES, type Release } from './releases';
export { TICKET } from './routes/route';
export type { Switches } from './switches';
export type { LogEntry } from './traffic';
export type { WebUser } from './webUser';
