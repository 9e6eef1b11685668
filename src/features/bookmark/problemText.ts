import { plural, t } from '@lingui/core/macro';
import { excessCharacters, MAX_TAG_LENGTH, type FolderNameProblem, type TagProblem, type TextProblem } from '@/core';

export function textProblemText(problem: TextProblem, typed: string): string {
  if (problem === 'brokenCharacter')
    return t`This contains an invisible character or a broken emoji, which the server can't store`;
  const excess = excessCharacters(typed);
  return plural(excess, {
    one: 'Too long: the server keeps 1,024 bytes. Remove # character.',
    other: 'Too long: the server keeps 1,024 bytes. Remove # characters.',
  });
}

export function folderNameProblemText(problem: FolderNameProblem, typed: string): string {
  return problem === 'empty' ? t`Enter a name for the folder` : textProblemText(problem, typed);
}

export function tagProblemText(problem: TagProblem): string {
  switch (problem) {
    case 'empty':
      return t`Enter a name for the tag`;
    case 'comma':
      return t`A tag can't contain a comma`;
    case 'zero':
      return t`The server would drop a tag named “0”. Choose another name.`;
    case 'tooLong':
      return t`Too long: a tag can have ${MAX_TAG_LENGTH} characters`;
    case 'brokenCharacter':
      return textProblemText(problem, '');
  }
}
