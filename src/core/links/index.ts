export { duplicateKey, siteOf } from './duplicateKey';
export { linkAmongWords } from './enteredLink';
export { parseLink, type LinkProblem } from './link';
export { MAX_SHARED_TEXT, readShare, type SharedLink } from './sharedText';
export { removeTracking } from './tracking';
export { isWebLink } from './webAddress';
