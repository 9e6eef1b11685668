import type { BookmarkContent } from './model';
import { accepted, type Checked } from '@/core/text/checked';
import { parseEnteredLink } from '@/core/links/enteredLink';
import type { LinkProblem } from '@/core/links/link';
import { enterTags, type TagDraft } from './tagDraft';
import type { TagProblem } from './tags';
import { parseText, type TextProblem } from '@/core/text/text';
import { removeTracking } from '@/core/links/tracking';

/** A bookmark as it stands in the form. */
export interface Draft extends Omit<BookmarkContent, 'tags'> {
  tags: TagDraft;
  keepTracking: boolean;
}

export interface DraftProblems {
  url?: LinkProblem;
  title?: TextProblem;
  description?: TextProblem;
  tags?: TagProblem;
}

export type CheckedDraft = { ok: true; content: BookmarkContent } | { ok: false; problems: DraftProblems };

export function draftOf({ url, title, description, tags, folderIds }: BookmarkContent): Draft {
  return { url, title, description, folderIds, tags: { tags, typed: '' }, keepTracking: false };
}

/** The link as it will be saved. */
export function draftLink({ url, keepTracking }: Pick<Draft, 'url' | 'keepTracking'>): Checked<LinkProblem> {
  const link = parseEnteredLink(url);
  return link.ok && !keepTracking ? accepted(removeTracking(link.value).url) : link;
}

const problemOf = <Problem extends string>(field: Checked<Problem>): Problem | undefined =>
  field.ok ? undefined : field.problem;

/** Fields that are as they were in `stored` pass unchecked, so that whatever another client saved can still be filed. */
export function checkDraft(draft: Draft, stored: BookmarkContent | null): CheckedDraft {
  const url = draft.url === stored?.url ? accepted(draft.url) : draftLink(draft);
  const text = (field: 'title' | 'description'): Checked<TextProblem> =>
    draft[field] === stored?.[field] ? accepted(draft[field]) : parseText(draft[field]);
  const title = text('title');
  const description = text('description');
  const { tags, problem } = enterTags(draft.tags);

  if (url.ok && title.ok && description.ok && !problem) {
    const { folderIds } = draft;
    return {
      ok: true,
      content: { url: url.value, title: title.value, description: description.value, tags, folderIds },
    };
  }
  return {
    ok: false,
    problems: { url: problemOf(url), title: problemOf(title), description: problemOf(description), tags: problem },
  };
}
