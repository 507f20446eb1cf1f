/** When a test ran, in milliseconds. A date without a time spans its whole day. */
export interface TimeSpan {
  start: number;
  end: number;
}

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const CLOCK_TIME =
  /(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|[-+]\d\d:?\d\d)?/;
/** A workbook stores a time without a date as a time on one of these days. */
const EPOCH_DAY = /(1899-12-3[01]|1904-01-01)/;
/** A year outside this range is a typing error, such as 202 for 2026. */
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the year, the month and the day. */
function parseDate(text: string, isDayFirst: boolean): (number | undefined)[] {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second, third] = numbers;
  const monthIndex = MONTH_NAMES.findIndex((name) => text.includes(name));
  if (numbers.length !== (monthIndex < 0 ? 3 : 2)) return [];
  if (monthIndex >= 0) {
    return first > 31 ? [first, monthIndex + 1, second] : [second, monthIndex + 1, first];
  }
  if (first > 31) return [first, second, third];
  return isDayFirst ? [third, second, first] : [third, first, second];
}

function getZoneOffsetMinutes(zone: string): number {
  const [, sign, hours = 0, minutes = 0] = /([-+])(\d\d):?(\d\d)/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function parseTime(rawText: string, isDayFirst: boolean): TimeSpan | null {
  const text = rawText.toLowerCase().replace(/\s+/g, ' ').replace(EPOCH_DAY, '');
  const [clockText = '', hours, minutes = 0, seconds = 0, meridiem, zone] =
    CLOCK_TIME.exec(text) ?? [];
  const [year, month, day] = parseDate(text.replace(clockText, ' '), isDayFirst);
  if (year === undefined || !month || !day) return null;
  const fullYear = year < 100 ? year + 2000 : year;
  if (fullYear < MIN_YEAR || fullYear > MAX_YEAR) return null;
  const date = new Date(fullYear, month - 1, day);
  if (date.getMonth() !== month - 1 || date.getDate() !== day) return null;
  if (hours === undefined) return { start: date.getTime(), end: date.getTime() + DAY_MS - 1 };

  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  date.setHours(hour, Number(minutes), Number(seconds));
  const shiftMinutes = zone ? date.getTimezoneOffset() + getZoneOffsetMinutes(zone) : 0;
  const start = date.getTime() - shiftMinutes * 60_000;
  return { start, end: start + 59_999 };
}

/**
 * For each of `texts`, its time under each order of day and month that the column allows: one
 * order when a date such as 25/01 settles it, otherwise two. An unreadable text has no time.
 */
export function parseTestTimes(texts: readonly string[]): TimeSpan[][] {
  const readings = [false, true].map((isDayFirst) =>
    texts.map((text) => parseTime(text, isDayFirst)),
  );
  const isReadable = (index: number) => readings.some((times) => times[index]);
  const possibleReadings = readings.filter((times) =>
    times.every((time, index) => time || !isReadable(index)),
  );
  return texts.map((_, index) => possibleReadings.flatMap((times) => times[index] ?? []));
}
