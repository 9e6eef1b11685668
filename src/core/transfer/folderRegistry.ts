import { MAX_TEXT_BYTES, oneLine, shortenToBytes, trimBlanks } from '@/core/text/text';
import { checkDepth, excerpt, ImportRefused, MAX_IMPORT_FOLDERS, type ImportRemark } from './importFile';

interface Branch {
  path: string[];
  children: Map<string, Branch>;
}

/** Gives equal paths as one array, and lists the folders that they need, parents first. */
export function folderRegistry(remarks: ImportRemark[]): { clean(path: string[]): string[]; all: string[][] } {
  const top: Branch = { path: [], children: new Map() };
  const all: string[][] = [];
  const cleaned = new WeakMap<string[], string[]>();
  function walk(names: string[]): string[] {
    checkDepth(names.length);
    let folder = top;
    for (const name of names.map(trimBlanks).filter(Boolean)) {
      if (!folder.children.has(name)) {
        const title = shortenToBytes(/[\r\n]/.test(name) ? oneLine(name) : name, MAX_TEXT_BYTES);
        if (title.endsWith('…') && !name.endsWith('…'))
          remarks.push({ kind: 'folderShortened', subject: excerpt(name) });
        const path = title ? [...folder.path, title] : folder.path;
        if (title && all.push(path) > MAX_IMPORT_FOLDERS) throw new ImportRefused('tooManyFolders');
        folder.children.set(name, { path, children: new Map() });
      }
      folder = folder.children.get(name)!;
    }
    cleaned.set(names, folder.path);
    return folder.path;
  }
  return { clean: (names) => cleaned.get(names) ?? walk(names), all };
}
