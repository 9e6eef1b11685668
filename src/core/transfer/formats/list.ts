import { findLinks } from '@/core/links/findLinks';
import { parseLink } from '@/core/links/link';
import { trimEnds } from '@/core/text/text';
import { MAX_URL_LENGTH } from '@/core/links/webAddress';
import { collect, ImportRefused, type Pause, type RawFile, type RawLink } from '../importFile';

const LINES_PER_STEP = 2000;
const AROUND_A_TITLE = /[\s"*•<>()[\]:;,|–—-]/;

/** One link a line, alone or with its title. A text in which most lines hold no link is something else. */
export async function readList(text: string, pause: Pause): Promise<RawFile> {
  const links: RawLink[] = [];
  let lines = 0;
  let linkless = 0;
  for (const [line] of text.matchAll(/\S.*/g)) {
    if (++lines % LINES_PER_STEP === 0) {
      if (linkless > lines * 0.9) break;
      await pause();
    }
    if (/^(?:#|\/\/\s)/.test(line) && !line.includes('://')) continue;
    const found = line.length > 2 * MAX_URL_LENGTH ? [] : findLinks(line);
    for (const { text: url } of found) {
      collect(links, { url, title: found.length === 1 ? trimEnds(line.replace(url, ''), AROUND_A_TITLE) : '' });
    }
    if (found.length > 0) continue;
    collect(links, { url: line.trim() });
    if (/\s/.test(line.trim()) || !parseLink(line).ok) linkless++;
  }
  if (linkless > links.length * 0.6) throw new ImportRefused('unknownFormat');
  return { format: 'list', links };
}
