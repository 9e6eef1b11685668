import { createHash } from 'node:crypto';
import { encodePng } from './png';

const CELLS = 7;
const CELL_PIXELS = 6;
const PICTURE_PIXELS = 240;

/** A mirrored pattern in a colour of the site's own. One site in four has no icon. */
export function iconFor(url: string): Buffer | undefined {
  if (!URL.canParse(url)) return undefined;
  const digest = createHash('sha256').update(new URL(url).hostname).digest();
  if (digest.readUInt8(31) % 4 === 0) return undefined;
  const colour = [...digest.subarray(0, 3)].map((value) => 40 + (value >> 1));
  return encodePng(CELLS * CELL_PIXELS, CELLS * CELL_PIXELS, (x, y) => {
    const [column, row] = [Math.abs(Math.floor(x / CELL_PIXELS) - 3), Math.floor(y / CELL_PIXELS)];
    const isMargin = column === 3 || row === 0 || row === CELLS - 1;
    return !isMargin && digest.readUInt8(row * 3 + column) % 2 ? [255, 255, 255] : colour;
  });
}

/** Hills under a sky, in colours of the page's own. One page in three has no picture. */
export function pictureFor(url: string): Buffer | undefined {
  const digest = createHash('sha256').update(url).digest();
  if (digest.readUInt8(31) % 3 === 0) return undefined;
  const ground = [...digest.subarray(0, 3)].map((value) => 30 + (value >> 1));
  const sky = ground.map((value) => value + 95);
  const horizon = (x: number) => PICTURE_PIXELS * (0.6 + 0.12 * Math.sin(x / 40 + digest.readUInt8(3)));
  return encodePng(PICTURE_PIXELS, PICTURE_PIXELS, (x, y) => (y < horizon(x) ? sky : ground));
}
