export type DateOrder = 'dayFirst' | 'monthFirst' | undefined;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4})\b/;
const MONTH_NAMED =
  /^(?:[a-z]{3,9},? )??(?:(\d\d?)[ .-]+([a-z]{3})[a-z]*\.?|([a-z]{3})[a-z]*\.? (\d\d?)),?[ -](\d{4})\b/i;
const TIME =
  /^(?:(?:T|,? (?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s?([ap]m)? ?(?:Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?)?$/i;
// Chrome counts microseconds from 1601.
const SECONDS_1601_TO_1970 = 11_644_473_600;

/** The order that this date proves, as 25/03/2024 does and 01/02/2024 does not. */
export function orderOf(written: string): DateOrder {
  const [, first, mark, second] = YEAR_LAST.exec(written.trim()) ?? [];
  if (mark === '.' || Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : undefined;
}

/** Seconds, undefined for no date, and null for one that cannot be read without guessing. With no zone it is UTC. */
export function readDate(written: string, order?: DateOrder): number | undefined | null {
  const text = written.trim();
  if (text === '' || text === '0') return undefined;
  const seconds = /^[\d.]+$/.test(text) && !Number.isNaN(+text) ? fromCount(+text) : fromCalendar(text, order);
  return seconds >= 1 && seconds < 2 ** 32 ? Math.floor(seconds) : null;
}

/** Files count in seconds, milliseconds, microseconds or nanoseconds. A smaller number is a year or a day's number. */
function fromCount(count: number): number {
  if (count > 1e16 && count < 2e16) return count / 1e6 - SECONDS_1601_TO_1970;
  let seconds = count;
  for (let step = 0; step < 3 && seconds > 1e11; step++) seconds /= 1000;
  return seconds > 1e8 ? seconds : NaN;
}

function fromCalendar(text: string, order: DateOrder): number {
  const { length, year, month, day } = dayIn(text, orderOf(text) ?? order);
  const time = TIME.exec(text.slice(length));
  const midnight = new Date(Date.UTC(year, month - 1, day));
  if (!time || midnight.getUTCMonth() !== month - 1) return NaN;
  const [, hour = 0, minute = 0, second = 0, half, sign, zoneHours = 0, zoneMinutes = 0] = time;
  const hours = half ? (+hour % 12) + (/p/i.test(half) ? 12 : 0) : +hour;
  const zone = (sign === '-' ? -1 : 1) * (+zoneHours * 60 + +zoneMinutes);
  return midnight.getTime() / 1000 + (hours * 60 + +minute - zone) * 60 + +second;
}

function dayIn(text: string, order: DateOrder): Record<'length' | 'year' | 'month' | 'day', number> {
  const of = (found?: RegExpExecArray | null, year?: string, month?: string | number, day?: string) => ({
    length: found?.[0].length ?? 0,
    year: Number(year),
    month: Number(month),
    day: Number(day),
  });
  let found = YEAR_FIRST.exec(text);
  if (found) return of(found, found[1], found[2], found[3]);
  found = YEAR_LAST.exec(text);
  if (found && order === 'monthFirst') return of(found, found[4], found[1], found[3]);
  if (found && (order || Number(found[1]) === Number(found[3]))) return of(found, found[4], found[3], found[1]);
  found = MONTH_NAMED.exec(text);
  const month = MONTHS.indexOf((found?.[2] ?? found?.[3] ?? '').toLowerCase()) + 1;
  return of(found, found?.[5], month, found?.[1] ?? found?.[4]);
}
