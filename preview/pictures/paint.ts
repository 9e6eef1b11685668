import { encodePng } from '../../stand-in';

/** Scenes are drawn on 120 by 90 units. A shape gives a point's distance from its edge, which is negative inside. */
export type Shape = (x: number, y: number) => number;
/** A colour, or a fade from the top one to the bottom one, with what is drawn in it. With no shape, the ground. */
export type Layer = [colour: number | [number, number], ...shapes: Shape[]];

const [WIDTH, HEIGHT, PIXELS_PER_UNIT] = [120, 90, 2];

const length = (x: number, y: number): number => Math.sqrt(x * x + y * y);

export const disc =
  (cx: number, cy: number, radius: number): Shape =>
  (x, y) =>
    length(x - cx, y - cy) - radius;

export function oval(cx: number, cy: number, rx: number, ry: number, turn = 0): Shape {
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  return (x, y) => {
    const [across, down] = [(x - cx) * cos + (y - cy) * sin, (y - cy) * cos - (x - cx) * sin];
    return (length(across / rx, down / ry) - 1) * Math.min(rx, ry);
  };
}

export const box =
  (left: number, top: number, width: number, height: number, round = 0): Shape =>
  (x, y) => {
    const across = Math.abs(x - left - width / 2) - width / 2 + round;
    const down = Math.abs(y - top - height / 2) - height / 2 + round;
    return length(Math.max(across, 0), Math.max(down, 0)) + Math.min(Math.max(across, down), 0) - round;
  };

export const line =
  (x1: number, y1: number, x2: number, y2: number, width: number): Shape =>
  (x, y) => {
    const [dx, dy] = [x2 - x1, y2 - y1];
    const along = Math.max(0, Math.min(1, ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy)));
    return length(x - x1 - along * dx, y - y1 - along * dy) - width / 2;
  };

/** All that is below a curve. */
export const below =
  (height: (x: number) => number): Shape =>
  (x, y) =>
    height(x) - y;
export const hills = (height: number, rise: number, phase: number): Shape =>
  below((x) => height + rise * Math.sin(x / 18 + phase));
export const within =
  (one: Shape, other: Shape): Shape =>
  (x, y) =>
    Math.max(one(x, y), other(x, y));
export const without =
  (one: Shape, other: Shape): Shape =>
  (x, y) =>
    Math.max(one(x, y), -other(x, y));
export const times = (count: number, make: (index: number) => Shape): Shape[] =>
  Array.from({ length: count }, (_, index) => make(index));

const channel = (colour: number, index: number): number => (colour >> (16 - 8 * index)) & 255;

export function paint(layers: Layer[]): Buffer {
  const parts = layers.map(([colour, ...shapes]) => ({
    ends: typeof colour === 'number' ? [colour, colour] : colour,
    shapes,
  }));
  return encodePng(WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT, (column, row) => {
    const [x, y] = [column / PIXELS_PER_UNIT, row / PIXELS_PER_UNIT];
    let rgb = [0, 0, 0];
    for (const { ends, shapes } of parts) {
      const distance = shapes.reduce((least, shape) => Math.min(least, shape(x, y)), shapes.length > 0 ? Infinity : -1);
      const cover = Math.min(1, 0.5 - distance * PIXELS_PER_UNIT);
      if (cover <= 0) continue;
      rgb = rgb.map((under, index) => {
        const [top, bottom] = [channel(ends[0]!, index), channel(ends[1]!, index)];
        return under + (top + ((bottom - top) * y) / HEIGHT - under) * cover;
      });
    }
    return rgb;
  });
}
