import { getCalendars } from 'expo-localization';

export type Clock = { getNow: () => Date; getTimezone: () => string };

export const systemClock: Clock = {
  getNow: () => new Date(),
  // Read from the system on each call, because Hermes caches its own time zone until restart.
  getTimezone: () => getCalendars()[0]?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
};
