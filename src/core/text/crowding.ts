// A parser makes an object for each few bytes of a text such as "{},{},…", so a limit in bytes does not bound memory.
const MAX_CONTAINERS = 2_000_000;
const MAX_SEPARATORS = 8_000_000;

function holdsMoreThan(limit: number, text: string, marks: string): boolean {
  if (text.length <= limit) return false;
  let count = 0;
  for (const mark of marks) {
    for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) if (++count > limit) return true;
  }
  return false;
}

/** Whether these characters, wherever they stand, cut the text into more pieces than any library has. */
export const isCrowded = (text: string, separators: string): boolean => holdsMoreThan(MAX_SEPARATORS, text, separators);

export const isCrowdedJson = (text: string): boolean =>
  holdsMoreThan(MAX_CONTAINERS, text, '[{') || isCrowded(text, ',');
