import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer } from 'htmlparser2';
import { isCrowded } from '@/core/text/crowding';
import { checkDepth, collect, ImportRefused, type Pause, type RawFile, type RawLink } from '../importFile';
import { POCKET_ARCHIVE } from './csv';

const CHARACTERS_PER_STEP = 200_000;
const ENDS_TEXT = new Set(['dt', 'dd', 'dl', 'li', 'ul', 'h1', 'h3']);
// Some services leave titles unescaped, and the tokenizer would take all that follows one of these for its content.
const SWALLOWING_TAG = /<(?=\/?(?:script|style|title|textarea|iframe|noembed|noframes|xmp|plaintext)\b)/gi;
const LONGEST_TAG = '</plaintext>'.length;
const BOOKMARK_FILE = /NETSCAPE-Bookmark-file|<dt>\s*<(?:a|h3)\b|\btime_added=/i;

/**
 * Netscape bookmark files leave most tags open, so a tree builder nests them ever deeper. Only the order of the
 * tags means anything, and the tokenizer gives that in linear time.
 */
export async function readHtml(html: string, pause: Pause): Promise<RawFile> {
  if (!BOOKMARK_FILE.test(html) || isCrowded(html, '<&')) throw new ImportRefused('unknownFormat');
  const file: RawFile = { format: 'browserHtml', links: [] };
  const openLists: string[][] = [];
  let heading: string | undefined;
  let link: RawLink | undefined;
  let inArchive = false;
  let capture: { tag: string; text: string; done(text: string): void } | undefined;

  function endCapture(): void {
    capture?.done(decodeHTML(capture.text).trim());
    capture = undefined;
  }

  function open(tag: string, attributes: Record<string, string>): void {
    if (capture?.tag === 'dd' && (tag === 'br' || tag === 'p')) capture.text += '\n';
    // A link inside a note is part of the note.
    if (!ENDS_TEXT.has(tag) && (tag !== 'a' || capture?.tag === 'dd')) return;
    endCapture();
    const read = (done: (text: string) => void): void => void (capture = { tag, text: '', done });
    const described = link;
    link = undefined;
    const path = openLists.at(-1) ?? (inArchive ? POCKET_ARCHIVE : []);

    if (tag === 'a' && attributes.href !== undefined) {
      if (attributes.time_added !== undefined) file.format = 'pocketHtml';
      const found: RawLink = {
        url: attributes.href,
        tags: attributes.tags,
        folderPaths: [path],
        added: attributes.add_date ?? attributes.time_added,
      };
      collect(file.links, (link = found));
      heading = undefined;
      read((title) => (found.title = title));
    } else if (tag === 'dd') read((note) => described && (described.note = note));
    else if (tag === 'h3') read((title) => (heading = title));
    else if (tag === 'h1') read((title) => (inArchive = title === 'Read Archive'));
    else if (tag === 'dl') {
      checkDepth(openLists.push(heading ? [...path, heading] : path) - 1);
      heading = undefined;
    }
  }

  function close(tag: string): void {
    if (tag === capture?.tag || tag === 'dl') endCapture();
    if (tag === 'dl') openLists.pop();
  }

  const tokenizer = tokenize(html, open, close, (text) => capture && (capture.text += text));
  for (let start = 0; start < html.length; start += CHARACTERS_PER_STEP) {
    // The tokenizer reports only positions, so the text is still read from the file as it is.
    const step = html.slice(start, start + CHARACTERS_PER_STEP + LONGEST_TAG).replace(SWALLOWING_TAG, ' ');
    tokenizer.write(step.slice(0, CHARACTERS_PER_STEP));
    await pause();
  }
  tokenizer.end();
  endCapture();
  return file;
}

function tokenize(
  html: string,
  open: (tag: string, attributes: Record<string, string>) => void,
  close: (tag: string) => void,
  text: (text: string) => void,
): Tokenizer {
  const name = (start: number, end: number): string => html.slice(start, end).toLowerCase();
  const ignore = (): void => undefined;
  let tag = '';
  let attributes: Record<string, string> = {};
  let attribute = '';
  let value = '';
  return new Tokenizer(
    { decodeEntities: false },
    {
      onopentagname(start, end) {
        tag = name(start, end);
        attributes = {};
      },
      onattribname(start, end) {
        attribute = name(start, end);
        value = '';
      },
      onattribdata: (start, end) => (value += html.slice(start, end)),
      onattribend: () => (attributes[attribute] = value.includes('&') ? decodeHTMLAttribute(value) : value),
      onopentagend: () => open(tag, attributes),
      onselfclosingtag: () => open(tag, attributes),
      onclosetag: (start, end) => close(name(start, end)),
      ontext: (start, end) => text(html.slice(start, end)),
      onattribentity: ignore,
      ontextentity: ignore,
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onprocessinginstruction: ignore,
      onend: ignore,
    },
  );
}
