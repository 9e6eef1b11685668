import { addTags, ROOT_FOLDER, STARRED_TAG, type FolderId } from '@/core/bookmark';
import type { ImportedLink, ImportOutcome, Library } from '@/core/library';
import type { Highlights } from '@/core/reading';
import { chunks } from '@/core/support/chunks';
import type { FileLink, ImportFile } from './importFile';

// Each step ends in a commit, whose cost grows with the library, so the steps grow with the import.
const linksPerStep = (total: number): number => Math.min(Math.max(500, Math.ceil(total / 20)), 5000);
const TOP: string[][] = [[]];

export type ImportCounts = Record<ImportOutcome | 'highlights', number>;

export interface ImportOptions {
  /** One of the user's own folders. The file's folders are made inside it. */
  into?: FolderId;
  readLaterTag: string;
  signal: AbortSignal;
  onProgress(counts: ImportCounts): void;
}

/** A cancelled import keeps what it has done. Importing the same file again finishes it. */
export async function runImport(
  { library, highlights }: { library: Library; highlights: Highlights },
  { links, folders }: ImportFile,
  { into = ROOT_FOLDER, readLaterTag, signal, onProgress }: ImportOptions,
): Promise<ImportCounts> {
  const counts: ImportCounts = { added: 0, merged: 0, unchanged: 0, highlights: 0 };
  const filed = ({ unread, favourite, highlights: _, ...link }: FileLink): ImportedLink => ({
    ...link,
    tags: addTags(link.tags, [...(unread ? [readLaterTag] : []), ...(favourite ? [STARRED_TAG] : [])]),
    folderPaths: link.folderPaths.length > 0 ? link.folderPaths : TOP,
  });
  await library.edit.importFolders(folders, into);
  for (const step of chunks(oldestFirst(links), linksPerStep(links.length))) {
    if (signal.aborted) break;
    for (const outcome of await library.edit.importLinks(step.map(filed), into)) counts[outcome]++;
    counts.highlights += await highlights.import(step);
    onProgress({ ...counts });
  }
  return counts;
}

/** The indexes grow fastest in the order of dates. A typed array sorts with no call into JavaScript. */
function oldestFirst(links: FileLink[]): FileLink[] {
  const keys = Float64Array.from(links, ({ addedAt = 2 ** 32 }, index) => addedAt * links.length + index);
  return Array.from(keys.sort(), (key) => links[key % links.length]!);
}
