import type { ImportedLink, ImportOutcome, Library } from '@/core/library';
import { chunks } from '@/core/support/chunks';

// Each step ends in a commit, whose cost grows with the library, so the steps grow with the import.
const linksPerStep = (total: number): number => Math.min(Math.max(500, Math.ceil(total / 20)), 5000);

export type ImportTally = Record<ImportOutcome, number>;

/** A cancelled import keeps what it has done. Importing the same file again finishes it. */
export async function runImport(
  library: Library,
  links: readonly ImportedLink[],
  signal: AbortSignal,
  onProgress: (tally: ImportTally) => void,
): Promise<ImportTally> {
  const tally: ImportTally = { added: 0, merged: 0, unchanged: 0 };
  // The search index grows fastest in the order of dates.
  const ordered = [...links].sort((a, b) => (a.addedAt ?? 2 ** 32) - (b.addedAt ?? 2 ** 32));
  await library.edit.importFolders([...new Set(links.flatMap((link) => link.folderPaths))]);
  for (const step of chunks(ordered, linksPerStep(links.length))) {
    if (signal.aborted) break;
    for (const outcome of await library.edit.importLinks(step)) tally[outcome]++;
    onProgress({ ...tally });
  }
  return tally;
}
