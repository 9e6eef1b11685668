import { createHash } from 'node:crypto';

export interface FileEntry {
  /** Null for a folder. */
  content: Buffer | null;
  etag: string;
  /** Seconds since 1970. */
  modified: number;
  /** How many times it has been written. The real server keeps a version of each. */
  versions: number;
}

export const parentOf = (path: string): string => path.slice(0, Math.max(0, path.lastIndexOf('/')));

/** One user's files. A path has no slash at either end, and the top folder's is empty. */
export class Files {
  /** The paths that were deleted into the trash bin. */
  readonly trash: string[] = [];
  private readonly entries = new Map<string, FileEntry>();
  private changes = 0;

  constructor(private readonly now: () => number) {
    this.makeFolder('');
  }

  find(path: string): FileEntry | undefined {
    return this.entries.get(path);
  }

  read(path: string): string | undefined {
    return this.find(path)?.content?.toString();
  }

  /** The paths directly inside a folder. */
  list(folder: string): string[] {
    return [...this.entries.keys()].filter((path) => path !== '' && parentOf(path) === folder);
  }

  usedBytes(): number {
    return [...this.entries.values()].reduce((sum, { content }) => sum + (content?.length ?? 0), 0);
  }

  /** Also makes the folders above it. All get the same new ETag. */
  makeFolder(path: string): void {
    const etag = Math.floor(this.now()).toString(16) + (++this.changes).toString(16);
    for (let folder = path; ; folder = parentOf(folder)) {
      this.entries.set(folder, { content: null, etag, modified: this.seconds(), versions: 0 });
      if (folder === '') return;
    }
  }

  /** A second write within one second keeps the file's ETag, though its folders' change. */
  write(path: string, content: string | Buffer): FileEntry {
    const [old, modified] = [this.find(path), this.seconds()];
    this.makeFolder(parentOf(path));
    const etag = old?.modified === modified ? old.etag : md5(`${this.now()} ${this.changes}`);
    const entry = { content: Buffer.from(content), etag, modified, versions: (old?.versions ?? 0) + 1 };
    this.entries.set(path, entry);
    return entry;
  }

  remove(path: string, { skipTrash = false } = {}): void {
    for (const inside of this.entries.keys()) if (`${inside}/`.startsWith(`${path}/`)) this.entries.delete(inside);
    if (!skipTrash) this.trash.push(path);
    this.makeFolder(parentOf(path));
  }

  private seconds() {
    return Math.floor(this.now() / 1000);
  }
}

const md5 = (text: string) => createHash('md5').update(text).digest('hex');
