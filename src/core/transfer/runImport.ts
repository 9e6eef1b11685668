import type { ImportedLink, ImportOutcome, Library } from '../library';

// Small enough that the list and a save get their turn in between.
const LINKS_PER_STEP = 500;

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
  for (let start = 0; start < ordered.length && !signal.aborted; start += LINKS_PER_STEP) {
    for (const outcome of await library.edit.importLinks(ordered.slice(start, start + LINKS_PER_STEP)))
      tally[outcome]++;
    onProgress({ ...tally });
  }
  return tally;
}
