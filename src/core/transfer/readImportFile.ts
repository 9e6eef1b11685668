import { TextDecoder } from '@exodus/bytes/encoding.js';
import sniffEncoding from 'html-encoding-sniffer';
import { cleanLinks } from './cleanLinks';
import { readCsv } from './formats/csv';
import { readHtml } from './formats/html';
import { readJson } from './formats/json';
import { readList } from './formats/list';
import { ImportRefused, MAX_IMPORT_BYTES, type ImportFile, type Pause, type RawFile } from './importFile';

/** Knows a file by its content. Rejects with `ImportRefused`, and changes nothing. */
export async function readImportFile(bytes: Uint8Array, pause: Pause): Promise<ImportFile> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new ImportRefused('tooLarge');
  const file = await readByFormat(decode(bytes), pause);
  if (file.links.length === 0) throw new ImportRefused('noLinks');
  return cleanLinks(file, pause);
}

function decode(bytes: Uint8Array): string {
  // Pocket sends its export zipped, and spreadsheets' own formats are zip files too.
  if (String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04') throw new ImportRefused('archive');
  try {
    return new TextDecoder(sniffEncoding(bytes, { defaultEncoding: 'UTF-8' }), { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefused(bytes.subarray(0, 1000).includes(0) ? 'notText' : 'notUtf8');
  }
}

async function readByFormat(text: string, pause: Pause): Promise<RawFile> {
  const start = text.trimStart().slice(0, 1000);
  if (start === '') throw new ImportRefused('empty');
  if (/^(?:\{|\[\s*[[{\]"])/.test(start)) return readJson(text);
  if (/^<(?!https?:)/i.test(start)) return readHtml(text, pause);
  return readCsv(text) ?? readList(text, pause);
}
