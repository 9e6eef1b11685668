import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';
import { cleanLinks } from './cleanLinks';
import { readCsv } from './formats/csv';
import { isBookmarkHtml, readHtml } from './formats/html';
import { readList } from './formats/list';
import { isMozLz4, unpackMozLz4 } from './formats/mozLz4';
import { readJson, readXml } from './formats/tree';
import { isZip, readZip } from './formats/zip';
import { ImportRefused, MAX_IMPORT_BYTES, type ImportFile, type Pause, type RawFile } from './importFile';

/** Knows a file by its content. Rejects with `ImportRefused`, and changes nothing. */
export async function readImportFile(bytes: Uint8Array, pause: Pause): Promise<ImportFile> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new ImportRefused('tooLarge');
  const file = await (isZip(bytes) ? readZip(bytes, readOne, pause) : readOne(bytes, pause));
  if (file.links.length === 0 && !(file.own && file.folders.length > 0)) throw new ImportRefused('noLinks');
  return cleanLinks(file, pause);
}

async function readOne(bytes: Uint8Array, pause: Pause): Promise<RawFile> {
  const text = withoutFence(decode(isMozLz4(bytes) ? await unpackMozLz4(bytes, pause) : bytes));
  await pause();
  const start = text.trimStart().slice(0, 1000);
  if (start === '') throw new ImportRefused('empty');
  if (/^(?:\{|\[\s*(?:[{\]"]|\[(?!https?:)))/.test(start)) return readJson(text, pause);
  if (/^<(?!https?:)/i.test(start) && isBookmarkHtml(text)) return readHtml(text, pause);
  if (/^<(?!https?:|!--)/i.test(start)) return readXml(text, pause);
  return (await readCsv(text, pause)) ?? readList(text, pause);
}

/** As it is when copied out of a chat or a forum. */
function withoutFence(text: string): string {
  const [opening] = /^\s*```\w*[\r\n]/.exec(text) ?? [];
  return opening && text.trimEnd().endsWith('```') ? text.trimEnd().slice(opening.length, -3) : text;
}

function decode(bytes: Uint8Array): string {
  const named = sniffEncoding(bytes, { defaultEncoding: '' });
  try {
    // In a file that names its character set, a bad byte is damage to one text and no sign of another set.
    return new TextDecoder(named || 'UTF-8', { fatal: !named }).decode(bytes);
  } catch {
    throw new ImportRefused(bytes.subarray(0, 1000).includes(0) ? 'notText' : 'notUtf8');
  }
}
