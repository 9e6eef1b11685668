export type { Checked } from './checked';
export { duplicateKey, siteOf } from './duplicateKey';
export { checkDraft, draftLink, draftOf, type Draft } from './draft';
export { hasOwnTitle, joinNotes, proposeMerge } from './merge';
export { parseLink, type LinkProblem } from './link';
export { parseServerAddress, type ServerAddressProblem } from './serverAddress';
export { enterTags, type TagDraft } from './tagDraft';
export { MAX_SHARED_TEXT, readShare, type Share, type SharedLink } from './sharedText';
export { addTags, MAX_TAG_LENGTH, parseTag, splitTags, tagKey, uniqueTags, type TagProblem } from './tags';
export {
  collapseSpaces,
  excessCharacters,
  parseFolderName,
  parseText,
  shortenToBytes,
  type FolderNameProblem,
  type TextProblem,
} from './text';
export { removeTracking } from './tracking';
export { isWebLink } from './webAddress';
