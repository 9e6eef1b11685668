import { addTags, parseTag, splitTags, type TagProblem } from './tags';

/** A tags field: its chips, and the text that is not a chip yet. */
export interface TagDraft {
  tags: string[];
  typed: string;
  problem?: TagProblem;
}

/** Turns the first names of the typed text into chips: one for Enter, all for Save. A refused name stays typed. */
export function enterTags({ tags, typed }: TagDraft, most = Infinity): TagDraft {
  const names = splitTags(typed);
  const entered: string[] = [];
  let problem: TagProblem | undefined;
  for (const name of names.slice(0, most)) {
    const tag = parseTag(name);
    if (!tag.ok) {
      problem = tag.problem;
      break;
    }
    entered.push(tag.value);
  }
  return { tags: addTags(tags, entered), typed: names.slice(entered.length).join(', '), problem };
}
