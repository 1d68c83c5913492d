import dayjs from 'dayjs';

import type { DateString, LocalTime, TimeOfDay } from '@domain/dates';
import { toInstant, toLocalTime } from '@domain/timezones';

// Hermes throws on some valid time zone names. Both conversions then use the runtime's own zone.

export function toDeviceLocalTime(instant: Date | string, timezone: string): LocalTime {
  try {
    return toLocalTime(new Date(instant), timezone);
  } catch {
    return { date: dayjs(instant).format('YYYY-MM-DD'), timeOfDay: dayjs(instant).format('HH:mm') };
  }
}

export function toDeviceInstant(date: DateString, timeOfDay: TimeOfDay, timezone: string): Date {
  try {
    return toInstant(date, timeOfDay, timezone);
  } catch {
    return dayjs(`${date}T${timeOfDay}`).toDate();
  }
}
