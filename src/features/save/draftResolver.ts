import { t } from '@lingui/core/macro';
import type { FieldErrors, Resolver } from 'react-hook-form';
import { checkDraft, type BookmarkContent, type Draft, type LinkProblem } from '@/core';
import { tagProblemText, textProblemText } from '@/features/bookmark/problemText';

function linkProblemText(problem: LinkProblem): string {
  switch (problem) {
    case 'empty':
      return t`Enter the link to save`;
    case 'notAnAddress':
      return t`This is not a link. A link looks like example.org/page.`;
    case 'otherScheme':
      return t`Only http and https links can be saved`;
    case 'noHost':
      return t`This link names no site, such as example.org`;
    case 'severalLinks':
      return t`This is more than one link. Enter one at a time.`;
    case 'tooLong':
      return t`Too long: a link can have 4,096 characters`;
  }
}

export function draftResolver(stored: BookmarkContent | null): Resolver<Draft, unknown, BookmarkContent> {
  return (draft) => {
    const checked = checkDraft(draft, stored);
    if (checked.ok) return { values: checked.content, errors: {} };

    const { url, title, description, tags } = checked.problems;
    const errors: FieldErrors<Draft> = {
      ...(url && { url: { type: url, message: linkProblemText(url) } }),
      ...(title && { title: { type: title, message: textProblemText(title, draft.title) } }),
      ...(description && {
        description: { type: description, message: textProblemText(description, draft.description) },
      }),
      ...(tags && { tags: { type: tags, message: tagProblemText(tags) } }),
    };
    return { values: {}, errors };
  };
}
