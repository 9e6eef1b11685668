import { BROKEN, directlyInLabel, folderLabel, tagLabel, UNFILED, UNTAGGED } from '../labels';
import { ROOT_FOLDER, type BookmarkContent, type BookmarkId } from '@/core/bookmark/model';
import { idsOf } from '@/core/db/lists';
import { ancestry, type FolderMap } from './placement';

/** The columns that decide whether a stored row is out of date. The rest follow from them. */
export interface VisibleRow {
  id: BookmarkId;
  added: number;
  modified: number;
  broken: number;
  read_only: number;
  owner: string;
  url: string;
  title: string;
  description: string;
  tags: string;
  folders: string;
  labels: string;
}

export const VISIBLE_COLUMNS = [
  'id',
  'added',
  'modified',
  'broken',
  'read_only',
  'owner',
  'url',
  'title',
  'description',
  'tags',
  'folders',
  'labels',
] as const satisfies (keyof VisibleRow)[];

/** The ids of the rows that are in both lists, with no difference in these columns. */
export function unchanged(
  before: VisibleRow[],
  after: VisibleRow[],
  columns: readonly (keyof VisibleRow)[],
): Set<BookmarkId> {
  const old = new Map(before.map((row) => [row.id, row]));
  const isSame = (row: VisibleRow): boolean => columns.every((column) => old.get(row.id)?.[column] === row[column]);
  return new Set(idsOf(after.filter(isSame)));
}

export interface BookmarkFacts {
  id: BookmarkId;
  added: number;
  modified: number;
  broken: number;
}

export function visibleRow(facts: BookmarkFacts, content: BookmarkContent, folders: FolderMap): VisibleRow {
  const labels = new Set(content.tags.length > 0 ? content.tags.map(tagLabel) : [UNTAGGED]);
  if (facts.broken) labels.add(BROKEN);
  const filedIn = content.folderIds.filter((id) => id !== ROOT_FOLDER);
  if (filedIn.length === 0) labels.add(UNFILED);
  for (const id of filedIn) {
    labels.add(directlyInLabel(id));
    for (const folder of ancestry(folders, id)) labels.add(folderLabel(folder.id));
  }
  return {
    id: facts.id,
    added: facts.added,
    modified: facts.modified,
    broken: facts.broken,
    read_only: Number(content.folderIds.every((id) => folders.get(id)?.access === 'sharedReadOnly')),
    owner: ownerOf(folders, content),
    url: content.url,
    title: content.title,
    description: content.description,
    tags: JSON.stringify(content.tags),
    folders: JSON.stringify(content.folderIds),
    labels: JSON.stringify([...labels]),
  };
}

export const ownerOf = (folders: FolderMap, { folderIds }: BookmarkContent): string =>
  folderIds.map((id) => folders.get(id)?.owner).find(Boolean) ?? '';
