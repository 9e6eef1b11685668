export * from './model';
export { checkDraft, draftLink, draftOf, type Draft } from './draft';
export { hasOwnTitle, joinNotes, proposeMerge } from './merge';
export { enterTags, type TagDraft } from './tagDraft';
export { addTags, hasTag, MAX_TAG_LENGTH, parseTag, splitTags, tagKey, uniqueTags, type TagProblem } from './tags';
