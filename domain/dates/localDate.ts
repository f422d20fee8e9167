/** A local date is a `YYYY-MM-DD` string in the phone's time zone; it sorts as text. */

const NOON_HOUR = 12;

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

export function formatLocalDate(date: Date): string {
  return [
    padNumber(date.getFullYear(), 4),
    padNumber(date.getMonth() + 1, 2),
    padNumber(date.getDate(), 2),
  ].join('-');
}

/** Returns local noon, which no daylight-saving change moves to another day. */
export function parseLocalDate(localDate: string): Date {
  const [year = NaN, month = NaN, day = NaN] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, NOON_HOUR);
}

export function addDays(localDate: string, dayCount: number): string {
  const date = parseLocalDate(localDate);
  date.setDate(date.getDate() + dayCount);
  return formatLocalDate(date);
}

export function isSunday(localDate: string): boolean {
  return parseLocalDate(localDate).getDay() === 0;
}
