import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { concatUint8Arrays } from 'uint8array-extras';
import { ImportRefused, MAX_IMPORT_BYTES, type Pause } from '../importFile';

/** Deflate expands a thousandfold at most, which bounds one step's time and memory. */
const BYTES_PER_STEP = 16_000;

/** From the directory at the archive's end, which a download that was cut short lacks. */
export function namesIn(bytes: Uint8Array): string[] {
  const names: string[] = [];
  try {
    unzipSync(bytes, { filter: ({ name }) => !names.push(name) });
  } catch {
    throw new ImportRefused('brokenArchive');
  }
  return names;
}

/** Counts the bytes as they come, since the sizes that an archive states need not be true. */
export async function unpack(bytes: Uint8Array, wanted: Set<string>, pause: Pause): Promise<Map<string, Uint8Array>> {
  const entries = new Map<string, Uint8Array>();
  let total = 0;
  const unzip = new Unzip((entry) => {
    if (!wanted.has(entry.name)) return;
    const parts: Uint8Array[] = [];
    entry.ondata = (error, part, final) => {
      if (error || (total += part.length) > MAX_IMPORT_BYTES) return;
      parts.push(part);
      if (final) entries.set(entry.name, concatUint8Arrays(parts.splice(0)));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length && entries.size < wanted.size; start += BYTES_PER_STEP) {
    try {
      unzip.push(bytes.subarray(start, start + BYTES_PER_STEP), start + BYTES_PER_STEP >= bytes.length);
    } catch {
      break;
    }
    if (total > MAX_IMPORT_BYTES) throw new ImportRefused('tooLarge');
    await pause();
  }
  if (entries.size < wanted.size) throw new ImportRefused('brokenArchive');
  return entries;
}
