import { ROOT_FOLDER, type BookmarkQuery, type Filter, type Flag } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { siteOf } from '@/core/links/duplicateKey';
import { fold } from '@/core/text/fold';
import { BROKEN, directlyInLabel, folderLabel, IS_TAG, tagLabel, UNFILED, UNTAGGED } from '../labels';
import { parseSearch, type SearchTerm } from '../searchQuery';
import { addedBetween, containing, duplicated, labelled, onSite, underSite, type Criteria, type IdSet } from './idSets';

const FLAGGED: Record<Flag, IdSet> = {
  unfiled: labelled([UNFILED]),
  untagged: labelled([UNTAGGED]),
  broken: labelled([BROKEN]),
  duplicate: duplicated,
};

export const criteriaOfQuery = (db: Reader, { search = '', filter }: BookmarkQuery): Promise<Criteria> =>
  criteriaOf(db, parseSearch(search).terms, filter);

export async function criteriaOf(db: Reader, terms: readonly SearchTerm[], filter: Filter = {}): Promise<Criteria> {
  const texts: string[] = [];
  const narrowing = setsOfFilter(filter);
  const excluded: IdSet[] = [];
  let [from, before] = [Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];
  for (const term of terms) {
    if (term.kind === 'text' && !term.negated) texts.push(term.value);
    else if (!('seconds' in term)) (term.negated ? excluded : narrowing).push(...(await setsOfTerm(db, term)));
    else if ((term.kind === 'before') !== term.negated) before = Math.min(before, term.seconds);
    else from = Math.max(from, term.seconds);
  }
  if (terms.some((term) => 'seconds' in term)) narrowing.push(addedBetween(from, before));
  return { required: [...containing(texts), ...narrowing], excluded };
}

function setsOfFilter({ folderId, withoutSubfolders, tags = [], site, flags = [] }: Filter): IdSet[] {
  const labels = tags.map(tagLabel);
  if (folderId) labels.push(withoutSubfolders ? directlyInLabel(folderId) : folderLabel(folderId));
  if (folderId === ROOT_FOLDER && withoutSubfolders) labels.push(UNFILED);
  return [
    ...labels.map((label) => labelled([label])),
    ...flags.map((flag) => FLAGGED[flag]),
    ...(site === undefined ? [] : [onSite(site)]),
  ];
}

async function setsOfTerm(db: Reader, { kind, value }: Exclude<SearchTerm, { seconds: number }>): Promise<IdSet[]> {
  switch (kind) {
    case 'text':
      return containing([value]);
    case 'site':
      return [underSite(typedSite(value))];
    case 'tag':
      return [labelled(await readList(db, 'label', `label_counts WHERE ${IS_TAG} AND folded = ?`, [fold(value)]))];
    case 'folder':
      return [
        labelled((await readList<number>(db, 'id', 'folders WHERE title_key = ?', [fold(value)])).map(folderLabel)),
      ];
    case 'is':
      return [FLAGGED[value]];
  }
}

/** As `Bookmark.site` would spell it, whether it was typed as an address, in punycode or in its own letters. */
function typedSite(typed: string): string {
  const host = typed.toLowerCase().replace(/^(https?:\/\/)?\*?\.?|\.?([/?#].*)?$/g, '');
  return siteOf(`https://${host}/`) || host;
}
