/** In milliseconds. */
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The server and bookmarks count in seconds. */
export const DAY_SECONDS = DAY / 1000;

/** In either direction, since a phone's clock may have been set back. */
export const areWithin = (ms: number, one: number, other: number): boolean => Math.abs(one - other) < ms;
