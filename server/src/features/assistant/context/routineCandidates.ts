import { getOpenArchivePeriod } from '../../../domain/animals.ts';
import { groupBy } from '../../../domain/collections.ts';
import type { DateString } from '../../../domain/dates.ts';
import { listDates } from '../../../domain/dates.ts';
import { countOpenItems, listRoutineTasks } from '../../../domain/dueItems.ts';
import { summarizeNames } from '../../../domain/nameSummary.ts';
import type { Animal, RoutineRevision } from '../../../domain/records/index.ts';
import { isPausedOn } from '../../../domain/recurrence.ts';
import { describeSchedule } from '../../../domain/routineSummary.ts';
import { getRoutinesById } from '../../../domain/schedule.ts';
import type { Candidate, RoutineRecord } from './contextRecords.ts';
import type { ContextSource } from './contextSource.ts';

const MAX_LISTED_NAME_COUNT = 10;

/** "Clover, Hazel and 120 more". */
function summarizeAnimals(animals: readonly Animal[]): string {
  return summarizeNames([...new Set(animals)], ({ name }) => name, MAX_LISTED_NAME_COUNT);
}

function getRoutineStatus(revision: RoutineRevision, today: DateString): RoutineRecord['status'] {
  if (revision.endDate && revision.endDate < today) return 'ended';
  return isPausedOn(revision, today) ? 'paused' : 'active';
}

/** One record per routine, with totals over all of its animals. */
export function listRoutineCandidates({
  records,
  now,
  overdueStartDate,
  completionCounts,
}: ContextSource): Candidate[] {
  const tasksByRoutineId = groupBy(
    listDates(overdueStartDate, now.date).flatMap((date) => listRoutineTasks(records, date)),
    (task) => task.revision.routineId,
  );

  return [...getRoutinesById(records).values()].map(({ routine, latestRevision, assignments }) => {
    const { title, instructions, checklist, endDate } = latestRevision;
    const animals = assignments
      .filter((assignment) => !assignment.endDate && !getOpenArchivePeriod(records, assignment.animalId))
      .flatMap(({ animalId }) => records.animals.get(animalId) ?? []);
    const tasks = tasksByRoutineId.get(routine.id) ?? [];
    const todayTasks = tasks.filter(({ dueDate }) => dueDate === now.date);
    const earlierTasks = tasks.filter(({ dueDate }) => dueDate < now.date);
    const overdueCount = countOpenItems(earlierTasks);
    const status = getRoutineStatus(latestRevision, now.date);
    return {
      record: {
        kind: 'routine',
        id: routine.id,
        title,
        instructions,
        checklist,
        schedule: describeSchedule(latestRevision, routine.startDate),
        startDate: routine.startDate,
        endDate,
        status,
        animals: summarizeAnimals(animals),
        doneCount: completionCounts.get(`${routine.id}/done`) ?? 0,
        skippedCount: completionCounts.get(`${routine.id}/skipped`) ?? 0,
        today: todayTasks.map((task) => ({
          time: task.timeSlot.timeOfDay,
          dueCount: task.animals.length,
          notDoneFor: summarizeAnimals(task.openAnimals),
        })),
        overdueCount,
        overdueFor: summarizeAnimals(earlierTasks.flatMap((task) => task.openAnimals)),
      },
      animalIds: animals.map(({ id }) => id),
      searchText: [
        'routine care',
        title,
        instructions,
        status,
        todayTasks.length > 0 ? 'due today' : '',
        overdueCount > 0 ? 'overdue late missed' : '',
      ].join(' '),
      date: status === 'ended' && endDate ? endDate : now.date,
    };
  });
}
