import type { exportBookmarks as writeExport } from './exportBookmarks';
import type { readImportFile as readFile } from './readImportFile';

export type { ExportFormat } from './exportBookmarks';
export {
  ImportRefused,
  MAX_FOLDER_DEPTH,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_FOLDERS,
  MAX_IMPORT_LINKS,
  type ImportFile,
  type ImportFormat,
  type ImportRemark,
  type Pause,
} from './importFile';
export { runImport, type ImportCounts } from './runImport';

// Loaded on first use, to keep their parsers out of start-up.
export const readImportFile: typeof readFile = async (...args) =>
  (await import('./readImportFile')).readImportFile(...args);
export const exportBookmarks: typeof writeExport = async (...args) =>
  (await import('./exportBookmarks')).exportBookmarks(...args);
