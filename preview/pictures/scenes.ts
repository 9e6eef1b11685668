import { below, box, disc, hills, line, oval, times, within, without, type Layer } from './paint';

const stars = times(14, (at) => disc(((at * 47) % 116) + 3, ((at * 29) % 37) + 4, at % 3 ? 0.6 : 1));
const viaduct = times(5, (at) => box(at * 26 - 1, 68, 18, 40, 9)).reduce(without, box(0, 62, 120, 30));
const carriages = times(3, (at) => box(8 + at * 33, 48, 31, 13, 3));
const windows = times(12, (at) => box(11.5 + at * 6.5 + Math.floor(at / 4) * 7, 51, 4.5, 4.5, 1));
const frond = (at: number, side: number) => {
  const size = 17 - at * 1.4;
  return oval(
    24 + at * 8.6 + size * 0.4 * (1 + side),
    70 - at * 5.2 + side * size * 0.5 - size * 0.35,
    size,
    2.6,
    side > 0 ? 0.3 : -1.5,
  );
};
const NODES = [
  [24, 26],
  [96, 20],
  [100, 66],
  [30, 70],
] as const;

/** The sample library's pictures. */
export const SCENES = {
  loaf: [
    [[0xf7ead2, 0xeccf9f]],
    [0x7a4a27, box(10, 68, 100, 7, 3.5)],
    [[0xe0a04e, 0x9c5420], within(oval(60, 58, 43, 38), box(0, 0, 120, 69))],
    [0xfaeccb, ...times(3, (at) => oval(41 + at * 19, 41 - (at % 2) * 3, 13, 3.4, -0.95))],
  ],
  discs: [
    [[0x0f6b73, 0x093b4c]],
    ...[58, 43, 28].flatMap((y, at): Layer[] => [
      [[0x39a9ae, 0x1b7f8d], oval(60, y + 11, 30, 9), box(30, y, 60, 11)],
      [at === 2 ? 0xffd27a : 0x9be3dc, oval(60, y, 30, 9)],
    ]),
  ],
  servers: [
    [[0xdfe6fb, 0xb4c3f0]],
    [0x26336b, ...times(3, (at) => box(22, 15 + at * 21, 76, 18, 4))],
    [0x6c7fcf, ...times(3, (at) => line(58, 24 + at * 21, 88, 24 + at * 21, 3))],
    [0x62e0a5, disc(33, 24, 3), disc(33, 45, 3)],
    [0xffb25c, disc(33, 66, 3)],
  ],
  dayTrain: [
    [[0x8fd0f2, 0xf4f1dc]],
    [0x8fbf9f, hills(42, 9, 1)],
    [0x4f9470, hills(66, 6, 4)],
    [0xd9bf97, viaduct],
    [0xd23b2b, ...carriages],
    [0xfff6e0, ...windows],
  ],
  nightTrain: [
    [[0x141a47, 0x6a4a8f]],
    [0xfdf3cf, disc(94, 20, 9), ...stars],
    [0x2d2a63, hills(50, 7, 2)],
    [0x10122f, viaduct, ...carriages],
    [0xffd166, ...windows],
  ],
  letter: [
    [[0xe9553b, 0xcf3a2c]],
    [0xfff4e6, line(20, 70, 40, 21, 7), line(40, 21, 60, 70, 7), line(29, 54, 51, 54, 5)],
    [0x2a1a2e, without(disc(83, 56, 17), disc(83, 56, 10.5)), line(98, 42, 98, 70, 7)],
  ],
  fern: [
    [[0x12508c, 0x082c55]],
    [0xeaf3fb, line(8, 80, 108, 19, 1.6), ...times(10, (at) => frond(at, 1)), ...times(10, (at) => frond(at, -1))],
  ],
  network: [
    [[0xfdf0d5, 0xfbd9b5]],
    [0xc98a5a, ...NODES.map(([x, y]) => line(60, 45, x, y, 2))],
    [0x1d6f82, ...NODES.map(([x, y]) => disc(x, y, 9))],
    [0xe2583e, disc(60, 45, 15)],
  ],
  coffee: [
    [[0x2f6f62, 0x17433f]],
    [0xe3d6bd, disc(58, 45, 37)],
    [0xfffaf0, disc(58, 45, 26), line(80, 52, 94, 58, 9)],
    [[0xc48a3f, 0x7c4a1c], disc(58, 45, 21)],
  ],
  tomatoes: [
    [[0xe8f3d3, 0xb9dc9b]],
    [[0xff6a45, 0xc92a22], disc(34, 56, 19), disc(92, 44, 15)],
    [0xf5a623, disc(68, 68, 13)],
    [0x2f7a3b, line(0, 20, 120, 10, 3), line(38, 17, 34, 38, 2), line(64, 15, 68, 56, 2), line(88, 13, 92, 30, 2)],
    [0x2f7a3b, oval(34, 39, 9, 2.4), oval(68, 56, 7, 2), oval(92, 30, 8, 2.2)],
  ],
  sun: [[[0xffc971, 0xff8a5b]], [0xfff3c9, disc(62, 46, 22)], [0xb5524b, hills(60, 6, 0)], [0x5c2f4a, hills(73, 6, 3)]],
  map: [
    [0xece7d8],
    [0xbfdca6, disc(24, 18, 26), disc(104, 84, 20)],
    [0x93c9ea, without(hills(58, 12, 2), hills(70, 12, 2.2))],
    [0xffffff, line(0, 44, 120, 24, 4), line(44, 0, 60, 90, 4), line(96, 0, 88, 90, 3)],
    [0xe0452f, without(disc(74, 28, 10), disc(74, 28, 4)), line(74, 36, 74, 46, 3)],
  ],
  fuji: [
    [[0xfbe3df, 0xf7b9ae]],
    [0xe0452f, disc(90, 24, 12)],
    [0x34508a, below((x) => Math.max(26, 19 + Math.abs(x - 52) * 0.9))],
    [
      0xffffff,
      without(
        below((x) => Math.max(26, 19 + Math.abs(x - 52) * 0.9)),
        below((x) => 42 + 2.5 * Math.sin(x / 1.8)),
      ),
    ],
    [0x1c2e57, hills(78, 3, 1)],
  ],
  books: [
    [[0xf3e9d8, 0xe2cfb1]],
    [0x1f5c7a, box(18, 22, 15, 54, 1), box(66, 28, 11, 48, 1)],
    [0xc8472f, box(35, 14, 13, 62, 1), line(87, 28, 100, 72, 11)],
    [0xe3a72f, box(50, 20, 14, 56, 1), box(18, 30, 15, 3), box(35, 22, 13, 3)],
    [0x5b3a24, box(0, 76, 120, 14)],
  ],
  planet: [
    [[0x0b1030, 0x2a1a52]],
    [0xffffff, ...stars],
    [0xf3d9a4, without(oval(60, 48, 48, 12, -0.3), oval(60, 48, 38, 8, -0.3))],
    [
      [0xffb36b, 0xb5482f],
      without(
        disc(60, 48, 24),
        within(
          without(oval(60, 48, 48, 12, -0.3), oval(60, 48, 38, 8, -0.3)),
          below((x) => 66 - x * 0.3),
        ),
      ),
    ],
  ],
} satisfies Record<string, Layer[]>;
