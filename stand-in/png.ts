import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = Buffer.from([8, 2, 0, 0, 0]);

const uint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function chunk(type: string, data: Buffer) {
  const typed = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), typed, uint32(crc32(typed))]);
}

export function encodePng(width: number, height: number, rgbAt: (x: number, y: number) => number[]): Buffer {
  // Each line begins with its filter, which is none.
  const lineBytes = 1 + 3 * width;
  const lines = Buffer.alloc(height * lineBytes);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) lines.set(rgbAt(x, y), y * lineBytes + 1 + 3 * x);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', Buffer.concat([uint32(width), uint32(height), EIGHT_BIT_RGB])),
    chunk('IDAT', deflateSync(lines)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
