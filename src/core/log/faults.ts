/** What went wrong on the phone itself. Each asks something else of the user: free space, repair, or report it. */
export type Fault = 'diskFull' | 'damaged' | 'bug';

/** The wording of SQLite and of the file systems, which every driver passes on. Their codes are not passed on alike. */
const SIGNS = {
  damaged: [
    'database disk image is malformed',
    'file is not a database',
    'malformed database schema',
    'fts5: corrupt',
    'vtable constructor failed',
    // SQLCipher's word for a bad page inside a long value. A mistake in SQL comes with a message of its own.
    'SQL logic error',
  ],
  // A full disk also shows as a failure to create or grow a side file.
  diskFull: [
    'database or disk is full',
    'disk I/O error',
    'unable to open database file',
    'No space left on device',
    'ENOSPC',
    'enough space',
    'QuotaExceededError',
  ],
};

/** Mistakes in SQL, which are worth telling apart in the log. */
const SQL_MISTAKES = ['constraint failed', 'no such table', 'no such column', 'syntax error', 'malformed JSON'];
const ERROR_TYPES = ['TypeError', 'RangeError', 'SyntaxError', 'ReferenceError', 'URIError', 'ValiError'];
const MAX_CAUSES = 4;
const MAX_PLACES = 6;

function wordsOf(error: unknown, depth = 0): string {
  const cause = error instanceof Error && depth < MAX_CAUSES ? error.cause : undefined;
  return cause ? `${String(error)}\n${wordsOf(cause, depth + 1)}` : String(error);
}

export function faultOf(error: unknown): Fault {
  const words = wordsOf(error);
  const shows = (fault: keyof typeof SIGNS): boolean => SIGNS[fault].some((sign) => words.includes(sign));
  return shows('damaged') ? 'damaged' : shows('diskFull') ? 'diskFull' : 'bug';
}

/** An error's message can quote anything, so this gives only words from the lists above, and places in the code. */
export function describeError(error: unknown): string {
  const words = wordsOf(error);
  const known = [...SIGNS.damaged, ...SIGNS.diskFull, ...SQL_MISTAKES, ...ERROR_TYPES];
  const fault = faultOf(error);
  const places = fault === 'bug' && error instanceof Error ? placesOf(error) : [];
  return [fault, ...known.filter((sign) => words.includes(sign)), ...places].join(', ');
}

/** Lines and columns, which the build's source map turns into names. */
function placesOf({ stack = '', message }: Error): string[] {
  const start = stack.indexOf(message);
  // A message that was changed later cannot be told from the frames under it.
  if (start < 0) return [];
  const frames = stack.slice(start + message.length).matchAll(/^\s+at .*:(\d+:\d+)\)?$/gm);
  return Array.from(frames, ([, place]) => place!).slice(0, MAX_PLACES);
}
