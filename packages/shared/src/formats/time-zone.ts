// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive; a lower-case key bounds the cache by the number of zones.
  const cacheKey = timeZone.toLowerCase();
  let formatter = formattersByTimeZone.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimeZone.set(cacheKey, formatter);
  }
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

function formatInTimeZone(instant: string | Date, timeZone: string, replacement: string): string {
  return getFormatter(timeZone)
    .format(new Date(instant))
    .replace(/^(\d\d)\D+(\d\d)\D+(\d{4})\D+(\d\d)\D+(\d\d)$/, replacement);
}

/** The calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getLocalDate(instant: string | Date, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, '$3-$1-$2');
}

/** The wall-clock time (HH:mm) of `instant` in `timeZone`. */
export function getLocalTime(instant: string | Date, timeZone: string): string {
  // Hermes on Android ignores `hourCycle` and formats the first hour of the day as 24.
  return formatInTimeZone(instant, timeZone, '$4:$5').replace(/^24/, '00');
}
