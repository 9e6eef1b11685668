/** What any request costs. */
export const LEAST_MS = 50;

/** Milliseconds on an idle real server that holds no bookmarks (assumed), 10,000 and 100,000 (measured). */
const BY_SIZE = {
  read: [LEAST_MS, 60, 250],
  // Not measured at 100,000: taken as a read and the same 60 ms more.
  write: [110, 120, 310],
  tree: [LEAST_MS, 90, 220],
  childOrder: [LEAST_MS, 80, 370],
  count: [LEAST_MS, 85, 190],
  tags: [LEAST_MS, 280, 4600],
  list: [LEAST_MS, 600, 8400],
  listByUrl: [LEAST_MS, 200, 3600],
  listByFolder: [LEAST_MS, 200, 2000],
  listedRow: [0.058, 0.058, 0.12],
  hash: [LEAST_MS, 95, 260],
  hashedBookmark: [0.39, 0.39, 0.477],
  importedLink: [1.9, 1.9, 1.9],
} satisfies Record<string, [number, number, number]>;

export type Work = keyof typeof BY_SIZE;

/** On straight lines between the measurements. */
export function costMs(work: Work, bookmarks: number): number {
  const [none, small, large] = BY_SIZE[work];
  if (bookmarks <= 10_000) return none + ((small - none) * bookmarks) / 10_000;
  return small + ((large - small) * (bookmarks - 10_000)) / 90_000;
}

export const FILE_COST_MS = { read: 100, listedFile: 0.063, makeFolder: 160, write: 210 };
