import { ImportRefused, MAX_IMPORT_BYTES, type Pause } from '../importFile';

const MAGIC = 'mozLz40\0';
const SEQUENCES_PER_STEP = 10_000;

export const isMozLz4 = (bytes: Uint8Array): boolean => String.fromCharCode(...bytes.subarray(0, 8)) === MAGIC;

/** Firefox's backups are a mark, the unpacked size and one raw LZ4 block. The kept LZ4 libraries need WebAssembly. */
export async function unpackMozLz4(packed: Uint8Array, pause: Pause): Promise<Uint8Array> {
  let from = MAGIC.length;
  let to = 0;
  function byte(): number {
    if (from >= packed.length) throw new ImportRefused('brokenArchive');
    return packed[from++]!;
  }
  function length(first: number): number {
    let total = first;
    for (let more = first === 15 ? 255 : 0; more === 255; total += more) more = byte();
    return total;
  }

  const size = byte() + byte() * 2 ** 8 + byte() * 2 ** 16 + byte() * 2 ** 24;
  if (size > MAX_IMPORT_BYTES) throw new ImportRefused('tooLarge');
  const unpacked = new Uint8Array(size);
  for (let count = 1; ; count++) {
    if (count % SEQUENCES_PER_STEP === 0) await pause();
    const token = byte();
    const literals = length(token >> 4);
    if (to + literals > size || from + literals > packed.length) throw new ImportRefused('brokenArchive');
    unpacked.set(packed.subarray(from, (from += literals)), to);
    to += literals;
    if (to === size) return unpacked;

    const start = to - (byte() + byte() * 2 ** 8);
    const end = to + length(token & 15) + 4;
    if (start < 0 || start === to || end > size) throw new ImportRefused('brokenArchive');
    // A match may overlap what it is writing, so each round copies only what is there.
    for (let part; (part = Math.min(to - start, end - to)) > 0; to += part)
      unpacked.copyWithin(to, start, start + part);
  }
}
