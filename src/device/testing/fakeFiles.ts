import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { device, inProcess, isAndroid, record } from './device';
import { kotlinOf, nativeError, swiftOf } from './librarySource';

const uriOf = (...parts) => `file://${join(device.disk, ...parts)}`;
const pathOf = (uri) => decodeURIComponent(uri.replace(/^(file:\/\/|content:\/\/files)/, ''));

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  get exists() {
    return existsSync(pathOf(this.uri));
  }
  delete() {
    rmSync(pathOf(this.uri), { recursive: true });
  }
}

class FileSystemFile extends Entry {
  get size() {
    return statSync(pathOf(this.uri)).size;
  }
  create({ intermediates, overwrite } = {}) {
    if (intermediates) mkdirSync(dirname(pathOf(this.uri)), { recursive: true });
    writeFileSync(pathOf(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }
  async bytes() {
    return new Uint8Array(readFileSync(pathOf(this.uri)));
  }
  async write(content) {
    writeFileSync(pathOf(this.uri), content);
  }
}

class FileSystemDirectory extends Entry {
  listAsRecords() {
    return readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: `file://${join(pathOf(this.uri), entry.name)}`,
    }));
  }
  /** Android's providers number a name that is taken. iOS refuses it. */
  createFile(name) {
    const file = new FileSystemFile(`file://${join(pathOf(this.uri), name)}`);
    if (file.exists && isAndroid) return FileSystemDirectory.prototype.createFile.call(this, `1 ${name}`);
    file.create();
    return file;
  }
}

/** The native modules for files, over a real folder. The folder that the user picks is `picked`. */
export const fakeFiles = (process) => ({
  FileSystem: {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemDownloadTask: class {},
    FileSystemUploadTask: class {},
    get documentDirectory() {
      return uriOf('documents/');
    },
    get cacheDirectory() {
      return uriOf('cache/');
    },
    pickDirectoryAsync: inProcess(process, () => {
      if (device.picksFolder) return { uri: uriOf('picked/') };
      throw isAndroid
        ? nativeError(kotlinOf('expo-file-system', 'FileSystemExceptions'), 'PickerCancelledException')
        : nativeError(swiftOf('expo-file-system', 'FileSystemExceptions'), 'FilePickingCancelledException');
    }),
  },
  ExpoDocumentPicker: {
    getDocumentAsync: inProcess(process, async () => {
      const file = await device.fileToPick;
      if (!file) return { canceled: true, assets: null };
      const uri = uriOf('cache/DocumentPicker/copy');
      mkdirSync(dirname(pathOf(uri)), { recursive: true });
      writeFileSync(pathOf(uri), file.bytes);
      return { canceled: false, assets: [{ uri, name: file.name, size: file.bytes.length }] };
    }),
  },
  ExpoSharing: {
    shareAsync: inProcess(process, (uri, options) => record('shareFile', readFileSync(pathOf(uri), 'utf8'), options)),
  },
});
