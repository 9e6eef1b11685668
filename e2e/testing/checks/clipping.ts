import type { Stop } from '../walk/passes';
import { hasAppWords } from './usersText';

interface Measured {
  text: string;
  /** Ends in an ellipsis, or is a placeholder wider than its field. */
  shortened: boolean;
  /** Reaches out of a box around it that does not scroll. */
  spills: boolean;
  brokenWords: string[];
  fontSize: number;
}

function measureTexts(): Measured[] {
  const SLACK = 2;
  // A heading that only screen readers get is one pixel wide.
  const shown = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.clientWidth > 1 && element.checkVisibility({ visibilityProperty: true }),
    );

  function spills(element: Element): boolean {
    const text = element.getBoundingClientRect();
    let [across, down] = [true, true];
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(outer);
      const box = outer.getBoundingClientRect();
      across &&= overflowX !== 'auto';
      down &&= overflowY !== 'auto';
      if (display === 'contents') continue;
      if (across && (text.left < box.left - SLACK || text.right > box.right + SLACK)) return true;
      if (down && (text.top < box.top - SLACK || text.bottom > box.bottom + SLACK)) return true;
    }
    return false;
  }

  function brokenWords(node: Node): string[] {
    const isBroken = ({ index, 0: word }: RegExpMatchArray) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    };
    const words = node instanceof Text ? [...node.data.matchAll(/(?<![\p{L}./_])\p{L}+(?![\p{L}/_]|\.\w)/gu)] : [];
    return words.filter(isBroken).map(([word]) => word);
  }

  const texts = shown('#root [dir=auto]:not(input, textarea, [data-testid=article] *)').map((element) => ({
    text: element.textContent,
    shortened: element.scrollWidth > element.clientWidth + SLACK || element.scrollHeight > element.clientHeight + SLACK,
    spills: spills(element),
    brokenWords: [...element.childNodes].flatMap(brokenWords),
    fontSize: parseFloat(getComputedStyle(element).fontSize),
  }));
  const placeholders = shown('#root input:placeholder-shown').map((input: HTMLInputElement) => {
    const { font, fontSize, paddingLeft } = getComputedStyle(input);
    const { width } = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font }).measureText(
      input.placeholder,
    );
    const shortened = width > input.clientWidth - 2 * parseFloat(paddingLeft);
    return {
      text: input.placeholder,
      shortened,
      spills: spills(input),
      brokenWords: [],
      fontSize: parseFloat(fontSize),
    };
  });
  // Icons are letters of a font too.
  return [...texts, ...placeholders].filter(({ text }) => /[\p{L}\p{N}]{2}/u.test(text));
}

const SMALLEST_FONT = 12;

/** The app's own words must show in full. The user's may end in an ellipsis, as a long title does at any size. */
export async function clipped(
  { phone, usersWords }: Stop,
  { fontScale = 1, wholeWords = true } = {},
): Promise<string[]> {
  return (await phone.page.evaluate(measureTexts)).flatMap(({ text, ...measured }) => {
    const apps = hasAppWords(text, usersWords);
    const faults = [
      measured.spills && 'spills out of its box',
      apps && measured.shortened && 'is cut short',
      apps && wholeWords && measured.brokenWords.length > 0 && `breaks within "${measured.brokenWords}"`,
      measured.fontSize < SMALLEST_FONT * fontScale && 'is too small',
    ];
    return faults.filter(Boolean).map((fault) => `"${text.slice(0, 80)}" ${fault}`);
  });
}
