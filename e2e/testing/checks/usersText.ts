const ADDRESS = /\w+:\/\/\S*|[\w.-]+\.([a-z]{2,}|\d+)\b\S*/;
const MONTH = /\b(Jan|Feb|M[aä]r|Apr|Ma[iy]|Jun|Jul|Aug|Sep|O[ck]t|Nov|De[cz])[a-z]*\.?/.source;
/** The system words dates. */
const DATE = new RegExp(`${MONTH} \\d+|\\d+\\. ${MONTH}`);
const EXCERPT = /^….*/;

const escaped = (words: string) => words.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** Whether words are left once the user's own, addresses, numbers and single letters are taken out. */
export function hasAppWords(text: string, usersWords: string[]): boolean {
  const present = usersWords.filter((words) => text.includes(words)).map(escaped);
  const rest = text.replace(new RegExp([EXCERPT.source, DATE.source, ADDRESS.source, ...present].join('|'), 'g'), ' ');
  return /\p{L}{2}/u.test(rest);
}
