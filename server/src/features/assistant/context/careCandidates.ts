import { groupBy } from '../../../domain/collections.ts';
import { addDays, listDates } from '../../../domain/dates.ts';
import type { RoutineTask } from '../../../domain/dueItems.ts';
import { listRoutineTasks } from '../../../domain/dueItems.ts';
import type { GroupRecords } from '../../../domain/groupRecords.ts';
import { getCompletionTitle, getMemberName } from '../../../domain/groupRecords.ts';
import { OVERDUE_WINDOW_DAYS } from '../../../domain/limits.ts';
import { getMonth } from '../../../domain/months.ts';
import type { Animal, Completion } from '../../../domain/records/index.ts';
import { toLocalTime } from '../../../domain/timezones.ts';
import { formatAnimalLabel } from './animalCandidates.ts';
import type { Candidate } from './contextRecords.ts';
import type { ContextSource } from './contextSource.ts';

const RECENT_DAY_COUNT = 14;

/** One animal on one routine. Both lists are in date order. */
type Care = { animal: Animal; routineId: string; completions: Completion[]; openTasks: RoutineTask[] };

function describeCompletion({ records, timezone }: ContextSource, completion: Completion): string {
  const { dueDate, revisionId, timeSlotId, status, completedAt, completedBy } = completion;
  const timeSlot = records.routineRevisions
    .get(revisionId ?? '')
    ?.timeSlots.find(({ id }) => id === timeSlotId);
  const { date, timeOfDay } = toLocalTime(new Date(completedAt), timezone);
  const completionTime = date === dueDate ? timeOfDay : `${date} ${timeOfDay}`;
  const dueTime = [dueDate, timeSlot?.timeOfDay].join(' ').trim();
  return `${dueTime}: ${status} at ${completionTime} by ${getMemberName(records, completedBy)}`;
}

function describeVersions(records: GroupRecords, completions: Completion[]): string[] {
  return [...groupBy(completions, ({ revisionId }) => revisionId)].map(
    ([revisionId, revisionCompletions]) => {
      const revision = records.routineRevisions.get(revisionId ?? '');
      const dateRange = `${revisionCompletions[0]?.dueDate} to ${revisionCompletions.at(-1)?.dueDate}`;
      return `${dateRange}: ${[revision?.title, revision?.instructions].filter(Boolean).join(', ')}`;
    },
  );
}

function buildCareCandidates(
  source: ContextSource,
  { animal, routineId, completions, openTasks }: Care,
): Candidate[] {
  const { records, now } = source;
  const subject = { routineId, animalId: animal.id, animal: formatAnimalLabel(records, animal) };
  const title = openTasks.at(-1)?.revision.title ?? getCompletionTitle(records, completions.at(-1) ?? {});
  const doneCompletions = completions.filter(({ status }) => status === 'done');
  const doneByMonth = groupBy(doneCompletions, ({ dueDate }) => getMonth(dueDate));
  const versions = describeVersions(records, completions);
  const recentStartDate = addDays(now.date, -RECENT_DAY_COUNT);

  const summary: Candidate = {
    record: {
      kind: 'careSummary',
      ...subject,
      title,
      doneCount: doneCompletions.length,
      skippedCount: completions.length - doneCompletions.length,
      doneCountByMonth: Object.fromEntries([...doneByMonth].map(([month, { length }]) => [month, length])),
      versions,
      recentCompletions: completions
        .filter(({ dueDate }) => dueDate >= recentStartDate)
        .map((completion) => describeCompletion(source, completion))
        .reverse(),
      notDone: openTasks.map(({ dueDate, timeSlot }) => `${dueDate} ${timeSlot.timeOfDay}`),
    },
    animalIds: [animal.id],
    searchText: ['routine care', title, ...versions, openTasks.length > 0 ? 'due overdue missed' : ''].join(
      ' ',
    ),
    date: completions.at(-1)?.dueDate ?? now.date,
  };
  const notes = completions
    .filter(({ status, note }) => status === 'skipped' || note)
    .map((completion): Candidate => ({
      record: {
        kind: 'careNote',
        ...subject,
        title: getCompletionTitle(records, completion),
        completion: describeCompletion(source, completion),
        note: completion.note,
      },
      animalIds: [animal.id],
      searchText: `${title} ${completion.status} ${completion.note}`,
      date: completion.dueDate,
    }));
  return [summary, ...notes];
}

/** Summarizes the routine care of each detailed animal, deleted routines included. */
export function listCareCandidates(source: ContextSource): Candidate[] {
  const { records, now, detailedAnimals, detailedCompletions } = source;
  return detailedAnimals.flatMap((animal) => {
    const completionsByRoutineId = groupBy(
      detailedCompletions.filter(({ animalId }) => animalId === animal.id),
      ({ routineId }) => routineId ?? '',
    );
    const openTasksByRoutineId = groupBy(
      listDates(addDays(now.date, -OVERDUE_WINDOW_DAYS), now.date)
        .flatMap((date) => listRoutineTasks(records, date))
        .filter(({ openAnimals }) => openAnimals.includes(animal)),
      ({ revision }) => revision.routineId,
    );
    const routineIds = new Set([...completionsByRoutineId.keys(), ...openTasksByRoutineId.keys()]);
    return [...routineIds].flatMap((routineId) =>
      buildCareCandidates(source, {
        animal,
        routineId,
        completions: completionsByRoutineId.get(routineId) ?? [],
        openTasks: openTasksByRoutineId.get(routineId) ?? [],
      }),
    );
  });
}
