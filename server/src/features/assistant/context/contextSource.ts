import { Op } from 'sequelize';

import type { DateString, LocalTime } from '../../../domain/dates.ts';
import { addDays, addMonths } from '../../../domain/dates.ts';
import type { GroupRecords } from '../../../domain/groupRecords.ts';
import { createGroupRecords } from '../../../domain/groupRecords.ts';
import { OVERDUE_WINDOW_DAYS } from '../../../domain/limits.ts';
import type { Animal, Completion, WeightUnit } from '../../../domain/records/index.ts';
import { toLocalTime } from '../../../domain/timezones.ts';
import type { UserContext } from '../../../http/route.ts';
import { CompletionModel } from '../../completions/model.ts';
import type { GroupAccess } from '../../groups/access.ts';
import { listRecords } from '../../sync/recordSources.ts';
import { listNamedAnimals } from './keywords.ts';

const HISTORY_MONTH_COUNT = 12;
const MAX_DETAILED_ANIMAL_COUNT = 10;
const MAX_RECENT_COMPLETION_COUNT = 25_000;

/** What the asker may read, as far as a prompt can use it. */
export type ContextSource = {
  question: string;
  now: LocalTime;
  timezone: string;
  weightUnit: WeightUnit;
  historyStartDate: DateString;
  /** Holds every animal's routine completions from `overdueStartDate` on. */
  records: GroupRecords;
  overdueStartDate: DateString;
  namedAnimals: readonly Animal[];
  /** The animals whose routine care is summarized one by one, and their completions since `historyStartDate`. */
  detailedAnimals: readonly Animal[];
  detailedCompletions: readonly Completion[];
  /** Completions since `historyStartDate`, keyed by `<routineId>/<status>`. */
  completionCounts: ReadonlyMap<string, number>;
};

/** On a large farm, the row limit shortens the overdue window to the days that were read in full. */
async function loadRecentCompletions(
  access: GroupAccess,
): Promise<{ completions: Completion[]; startDate: DateString }> {
  const windowStartDate = addDays(access.today, -OVERDUE_WINDOW_DAYS);
  const completions = await listRecords(access, 'completions', {
    where: { healthEntryId: null, dueDate: { [Op.gte]: windowStartDate } },
    order: [['dueDate', 'DESC']],
    limit: MAX_RECENT_COMPLETION_COUNT + 1,
  });
  const partialDate = completions[MAX_RECENT_COMPLETION_COUNT]?.dueDate;
  return { completions, startDate: partialDate ? addDays(partialDate, 1) : windowStartDate };
}

export async function loadContextSource(
  { user, dependencies }: UserContext,
  access: GroupAccess,
  question: string,
): Promise<ContextSource> {
  const historyStartDate = addMonths(access.today, -HISTORY_MONTH_COUNT);
  const routineHistoryFilter = { healthEntryId: null, dueDate: { [Op.gte]: historyStartDate } };

  const animals = await listRecords(access, 'animals');
  const namedAnimals = listNamedAnimals(question, animals);
  const detailedAnimals =
    animals.length <= MAX_DETAILED_ANIMAL_COUNT ? animals : namedAnimals.slice(0, MAX_DETAILED_ANIMAL_COUNT);
  const detailedCompletions = await listRecords(access, 'completions', {
    where: { ...routineHistoryFilter, animalId: detailedAnimals.map(({ id }) => id) },
    order: ['dueDate', 'completedAt'],
  });
  const countRows = await CompletionModel.count({
    where: { ...routineHistoryFilter, groupId: access.groupId },
    attributes: ['routineId', 'status'],
    group: ['routineId', 'status'],
  });
  const recent = await loadRecentCompletions(access);
  const healthCompletions = await listRecords(access, 'completions', { where: { routineId: null } });

  return {
    question,
    now: toLocalTime(dependencies.getNow(), user.timezone),
    timezone: user.timezone,
    weightUnit: user.weightUnit,
    historyStartDate,
    records: createGroupRecords({
      animals,
      memberships: await listRecords(access, 'memberships'),
      archivePeriods: await listRecords(access, 'archivePeriods', { order: ['startDate', 'createdAt'] }),
      animalNotes: await listRecords(access, 'animalNotes', {
        where: { date: { [Op.gte]: historyStartDate } },
      }),
      healthEntries: await listRecords(access, 'healthEntries'),
      routines: await listRecords(access, 'routines'),
      routineRevisions: await listRecords(access, 'routineRevisions'),
      routineAssignments: await listRecords(access, 'routineAssignments'),
      completions: [...healthCompletions, ...recent.completions, ...detailedCompletions],
    }),
    overdueStartDate: recent.startDate,
    namedAnimals,
    detailedAnimals,
    detailedCompletions,
    completionCounts: new Map(
      countRows.map(({ routineId, status, count }) => [`${routineId}/${status}`, count]),
    ),
  };
}
