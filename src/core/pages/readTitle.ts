import { Parser } from 'htmlparser2';
import { oneLine } from '@/core/text/text';

// A title comes early. Stopping here keeps a page of nothing but nested tags cheap.
const MAX_TAGS = 2000;

/** The page's `<title>`, or else the title that it gives for link previews. Blank when it has neither. */
export function readTitle(html: string): string {
  let title = '';
  let previewTitle = '';
  let text: string | null = null;
  let drawings = 0;
  let tags = 0;

  const parser = new Parser({
    onopentag(name, { property, name: metaName, content }) {
      if (name === 'svg') drawings++;
      if (name === 'title' && drawings === 0) text = '';
      if (name === 'meta' && /^(?:og|twitter):title$/.test(property ?? metaName ?? ''))
        previewTitle ||= oneLine(content ?? '');
      if (++tags === MAX_TAGS) parser.pause();
    },
    ontext(part) {
      if (text !== null) text += part;
    },
    onclosetag(name, implied) {
      if (name === 'svg') drawings--;
      if (name !== 'title' || text === null) return;
      // A title that never closes has swallowed the rest of the page.
      title = implied ? '' : oneLine(text);
      text = null;
      if (title) parser.pause();
    },
  });
  parser.write(html);
  return title || previewTitle;
}
