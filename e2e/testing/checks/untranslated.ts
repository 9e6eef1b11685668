import { CLOSE, OPEN } from '../language';
import type { Stop } from '../walk/passes';
import { hasAppWords } from './usersText';

const MESSAGE = new RegExp(`${OPEN}[^${OPEN}${CLOSE}]*${CLOSE}`);

function shownOrSpoken(): string[] {
  const names = ['aria-label', 'aria-valuetext', 'placeholder', 'title', 'alt'];
  const holdsText = (element: Element) => [...element.childNodes].some((node) => node instanceof Text);
  // An article is the site's text, and the log is for bug reports. A span is part of a text, such as a highlight.
  return [
    ...document.querySelectorAll('#root *:not(style, [data-testid=article] *, [data-testid=log-entries] *)'),
  ].flatMap((element) => [
    holdsText(element) ? element.closest(':not(span)').textContent : '',
    ...names.map((name) => element.getAttribute(name) ?? ''),
  ]);
}

/** In marked German: texts and accessible names with words outside the marks. */
export async function untranslated({ phone, usersWords }: Stop): Promise<string[]> {
  const texts = new Set(await phone.page.evaluate(shownOrSpoken));
  const withoutMessages = (text: string): string =>
    MESSAGE.test(text) ? withoutMessages(text.replace(MESSAGE, ' ')) : text;
  return [...texts].filter((text) => hasAppWords(withoutMessages(text), usersWords));
}
