import { listActiveAnimals } from '@domain/animals';
import type { DateString } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { getRoutinesById } from '@domain/schedule';

import type { RoutineFormValues } from './routineForm';
import { createBlankFormValues, toRoutineFormValues } from './routineForm';
import { listActiveAssignedAnimals } from './routineLabels';

export type RoutineEditParams = {
  /** Edits this routine. */
  routineId?: string;
  /** Starts a new routine from this one's settings. */
  copyOfRoutineId?: string;
  prefill?: { title?: string; instructions?: string; animalIds?: string[] };
};

export function getInitialFormValues(
  records: GroupRecords,
  params: RoutineEditParams,
  today: DateString,
  createId: () => string,
): RoutineFormValues {
  const source = getRoutinesById(records).get(params.routineId ?? params.copyOfRoutineId ?? '');
  if (!source) {
    const activeAnimalIds = listActiveAnimals(records).map(({ id }) => id);
    const {
      title = '',
      instructions = '',
      animalIds = activeAnimalIds.length === 1 ? activeAnimalIds : [],
    } = params.prefill ?? {};
    return { ...createBlankFormValues(today, createId()), title, instructions, animalIds };
  }
  const values = toRoutineFormValues(
    source,
    listActiveAssignedAnimals(records, source).map(({ id }) => id),
  );
  if (params.routineId) return values;
  return {
    ...values,
    startDate: today,
    endDate: null,
    anchorDate: null,
    timeSlots: values.timeSlots.map((slot) => ({ ...slot, id: createId() })),
  };
}
