import type { Reader } from '@/core/db/database';
import { idsOf } from '@/core/db/lists';
import { fold } from '@/core/text/fold';
import { BROKEN, folderLabel, tagLabel, UNTAGGED } from '../labels';
import { ROOT_FOLDER, type Filter, type FolderId } from '@/core/bookmark/model';
import type { SearchTerm } from '../searchQuery';

/** One thing that a bookmark must have or, when negated, must not have. */
export type Criterion = { negated: boolean } & (
  | { kind: 'labels'; anyOf: string[] }
  | { kind: 'text'; text: string }
  | { kind: 'site'; site: string }
  | { kind: 'duplicate' }
);

export async function criteriaOf(db: Reader, terms: readonly SearchTerm[], filter?: Filter): Promise<Criterion[]> {
  const criteria: Criterion[] = [];
  if (filter?.type === 'tag') criteria.push({ kind: 'labels', anyOf: [tagLabel(filter.name)], negated: false });
  if (filter?.type === 'folder' && filter.id !== ROOT_FOLDER) {
    criteria.push({ kind: 'labels', anyOf: [folderLabel(filter.id)], negated: false });
  }
  for (const term of terms) criteria.push(await criterionOf(db, term));
  return criteria;
}

async function criterionOf(db: Reader, { kind, value, negated }: SearchTerm): Promise<Criterion> {
  switch (kind) {
    case 'text':
      return { kind, text: value, negated };
    case 'site':
      return { kind, site: value.toLowerCase().replace(/^(https?:\/\/)?(www\.)?\.?|\/.*$/g, ''), negated };
    case 'tag':
      return { kind: 'labels', anyOf: [tagLabel(value)], negated };
    case 'folder':
      return { kind: 'labels', anyOf: (await foldersNamed(db, value)).map(folderLabel), negated };
    case 'is':
      if (value === 'duplicate') return { kind: 'duplicate', negated };
      return { kind: 'labels', anyOf: [value === 'broken' ? BROKEN : UNTAGGED], negated };
  }
}

async function foldersNamed(db: Reader, name: string): Promise<FolderId[]> {
  const rows = await db.all<{ id: FolderId }>('SELECT id FROM folders WHERE title_key = ?', [fold(name)]);
  return idsOf(rows);
}
