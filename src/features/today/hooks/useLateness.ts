import { useLocalDay, useTimeOfDay } from '@/services/device/ClockContext';

import type { Lateness } from '../services/agendaLabels';
import { getLateness } from '../services/agendaLabels';
import type { Occurrence } from '../services/agendaTasks';

export function useLateness(occurrence: Occurrence): Lateness | null {
  return getLateness(occurrence, { date: useLocalDay().today, timeOfDay: useTimeOfDay() });
}
