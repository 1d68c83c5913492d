import type { DateString } from './dates.ts';
import type { Animal, ArchivePeriod, RoutineAssignment } from './records/index.ts';

type DateRange = { startDate: DateString | null; endDate: DateString | null };
type Participation = { assignments: readonly RoutineAssignment[]; archivePeriods: readonly ArchivePeriod[] };

/** An animal with its assignments on one routine, and its archive periods. */
export type Participant = Participation & { animal: Animal };

function coversDate(ranges: readonly DateRange[], date: DateString): boolean {
  return ranges.some(
    ({ startDate, endDate }) =>
      (startDate === null || startDate <= date) && (endDate === null || date < endDate),
  );
}

/** Whether an assignment covers `date` and no archive period does. */
export function isParticipatingOn({ assignments, archivePeriods }: Participation, date: DateString): boolean {
  return coversDate(assignments, date) && !coversDate(archivePeriods, date);
}

/**
 * Returns a function that lists the animals participating on a date. The list changes only where a
 * range starts or ends, so the dates between two such changes share one result.
 */
export function createAnimalLister(participants: Participant[]): (date: DateString) => readonly Animal[] {
  const boundaryDates = new Set<DateString | null>();
  for (const { assignments, archivePeriods } of participants) {
    for (const { startDate, endDate } of [...assignments, ...archivePeriods])
      boundaryDates.add(startDate).add(endDate);
  }
  const changeDates = [...boundaryDates].filter((date) => date !== null).sort();
  const animalsByChangeDate = new Map<DateString | undefined, Animal[]>();

  return (date) => {
    const lastChangeDate = changeDates.findLast((changeDate) => changeDate <= date);
    const animals =
      animalsByChangeDate.get(lastChangeDate) ??
      participants.filter((participant) => isParticipatingOn(participant, date)).map(({ animal }) => animal);
    animalsByChangeDate.set(lastChangeDate, animals);
    return animals;
  };
}
