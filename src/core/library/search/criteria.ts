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
  | { kind: 'exactSite'; site: string }
  | { kind: 'directlyIn'; id: FolderId }
  | { kind: 'addedBefore'; seconds: number }
);

export async function criteriaOf(db: Reader, terms: readonly SearchTerm[], filter: Filter = {}): Promise<Criterion[]> {
  const { folderId, withoutSubfolders, tags = [], site, flags = [] } = filter;
  const criteria: Criterion[] = [];
  for (const name of tags) criteria.push({ kind: 'labels', anyOf: [tagLabel(name)], negated: false });
  if (folderId) criteria.push({ kind: 'labels', anyOf: [folderLabel(folderId)], negated: false });
  if (folderId !== undefined && withoutSubfolders) criteria.push({ kind: 'directlyIn', id: folderId, negated: false });
  if (site !== undefined) criteria.push({ kind: 'exactSite', site, negated: false });
  for (const value of flags) criteria.push(await criterionOf(db, { kind: 'is', value, negated: false }));
  for (const term of terms) criteria.push(await criterionOf(db, term));
  return criteria;
}

async function criterionOf(db: Reader, term: SearchTerm): Promise<Criterion> {
  const { kind, value, negated } = term;
  switch (kind) {
    case 'text':
      return { kind, text: value, negated };
    case 'site':
      return { kind, site: value.toLowerCase().replace(/^(https?:\/\/)?(www\.)?\.?|\/.*$/g, ''), negated };
    case 'tag':
      return { kind: 'labels', anyOf: [tagLabel(value)], negated };
    case 'folder':
      return { kind: 'labels', anyOf: (await foldersNamed(db, value)).map(folderLabel), negated };
    case 'before':
    case 'after':
      return { kind: 'addedBefore', seconds: term.seconds, negated: negated !== (kind === 'after') };
    case 'is':
      if (value === 'unfiled') return { kind: 'directlyIn', id: ROOT_FOLDER, negated };
      if (value === 'duplicate') return { kind: 'duplicate', negated };
      return { kind: 'labels', anyOf: [value === 'broken' ? BROKEN : UNTAGGED], negated };
  }
}

async function foldersNamed(db: Reader, name: string): Promise<FolderId[]> {
  const rows = await db.all<{ id: FolderId }>('SELECT id FROM folders WHERE title_key = ?', [fold(name)]);
  return idsOf(rows);
}
