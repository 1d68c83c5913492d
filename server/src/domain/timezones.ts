import type { DateString, LocalTime, TimeOfDay } from './dates.ts';
import { MILLISECONDS_PER_DAY } from './dates.ts';

const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

/** Uses numeric fields only, because Hermes mislabels the other parts. */
function getFormatter(timezone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimezone.get(timezone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    formattersByTimezone.set(timezone, formatter);
  }
  return formatter;
}

export function isValidTimezone(timezone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

export function toLocalTime(instant: Date, timezone: string): LocalTime {
  const parts = getFormatter(timezone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  return { date: `${year}-${month}-${day}`, timeOfDay: `${hour}:${minute}` };
}

function getUtcOffsetMs(epochMs: number, timezone: string): number {
  const { date, timeOfDay } = toLocalTime(new Date(epochMs), timezone);
  return Date.parse(`${date}T${timeOfDay}:00Z`) - epochMs;
}

/**
 * Converts a wall-clock time to an instant. At a daylight saving transition, a repeated time
 * resolves to its first occurrence and a skipped time moves forward by the length of the gap.
 */
export function toInstant(date: DateString, timeOfDay: TimeOfDay, timezone: string): Date {
  const wallClockMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - MILLISECONDS_PER_DAY, timezone);
  const offsetAfterMs = getUtcOffsetMs(wallClockMs + MILLISECONDS_PER_DAY, timezone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? offsetBeforeMs));
}
