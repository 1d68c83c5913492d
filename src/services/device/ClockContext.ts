import { createContext } from 'react';

import type { DateString, TimeOfDay } from '@domain/dates';
import { useRequiredContext } from '@/utils/useRequiredContext';

export type LocalDay = { today: DateString; timezone: string };

// Two contexts, so that only the readers of the time re-render each minute.
export const LocalDayContext = createContext<LocalDay | null>(null);
export const TimeOfDayContext = createContext<TimeOfDay | null>(null);

/** Changes at midnight, on resume and with the device's time zone. */
export function useLocalDay(): LocalDay {
  return useRequiredContext(LocalDayContext, 'LocalDayContext');
}

export function useTimeOfDay(): TimeOfDay {
  return useRequiredContext(TimeOfDayContext, 'TimeOfDayContext');
}
