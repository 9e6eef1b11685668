export { fold } from './fold';
export type { Checked } from './checked';
export {
  collapseSpaces,
  excessCharacters,
  parseFolderName,
  parseText,
  shortenToBytes,
  type FolderNameProblem,
  type TextProblem,
} from './text';
