import { sumBy } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { addDays, listDates } from '@domain/dates';
import { countOpenItems, listOverdueRoutineTasks } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS } from '@domain/limits';
import type { Routine } from '@domain/records';
import { isScheduledOn } from '@domain/recurrence';

import type { RoutineFormValues } from './routineForm';
import { toNewRoutineSettings } from './routineForm';

export function countNewRoutineOverdueItems(values: RoutineFormValues, today: DateString): number {
  const settings = toNewRoutineSettings(values);
  const itemsPerDay = values.timeSlots.length * values.animalIds.length;
  return sumBy(listDates(addDays(today, -OVERDUE_WINDOW_DAYS), addDays(today, -1)), (date) =>
    isScheduledOn(settings, values.startDate, date) ? itemsPerDay : 0,
  );
}

/** Earlier days follow the stored revisions and assignments, so of the form's values only `startDate` counts. */
export function countCorrectedOverdueItems(
  records: GroupRecords,
  routine: Routine,
  startDate: DateString,
  today: DateString,
): number {
  const routines = new Map([[routine.id, { ...routine, startDate }]]);
  return countOpenItems(listOverdueRoutineTasks({ ...records, routines }, today));
}
