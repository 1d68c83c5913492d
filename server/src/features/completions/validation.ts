import type { Sequelize } from 'sequelize';
import { QueryTypes } from 'sequelize';

import { indexBy } from '../../domain/collections.ts';
import type { DateString } from '../../domain/dates.ts';
import { addDays } from '../../domain/dates.ts';
import type { RoutineRevision } from '../../domain/records/index.ts';
import type { RecurrenceRule } from '../../domain/recurrence.ts';
import { isScheduledOn } from '../../domain/recurrence.ts';
import { getRevisionOn } from '../../domain/schedule.ts';
import type { GroupAccess } from '../groups/access.ts';
import { HealthEntryModel } from '../health/model.ts';
import { findEntryProblem } from '../health/validation.ts';
import type { CompletionCreation } from './schemas.ts';

type Rejection = { code: string; field: string; message: string };
type Validation = { completion: CompletionCreation; rejection?: Rejection };

type RevisionRow = RecurrenceRule &
  Pick<RoutineRevision, 'id' | 'effectiveDate' | 'timeSlots'> & { startDate: DateString };
type RoutineRow = { id: string; assignedAnimalIds: string[]; revisions: RevisionRow[] };

function listDistinct(
  completions: CompletionCreation[],
  field: 'routineId' | 'animalId' | 'healthEntryId',
): string[] {
  return [...new Set(completions.flatMap((completion) => completion[field] ?? []))];
}

/** One query, because it runs while the group is locked. */
async function loadRoutines(
  sequelize: Sequelize,
  groupId: string,
  completions: CompletionCreation[],
): Promise<RoutineRow[]> {
  const routineIds = listDistinct(completions, 'routineId');
  if (routineIds.length === 0) return [];
  return sequelize.query<RoutineRow>(
    `SELECT id,
       ARRAY(SELECT animal_id FROM routine_assignments
             WHERE routine_id = routines.id AND animal_id = ANY($animalIds)) AS "assignedAnimalIds",
       (SELECT json_agg(json_build_object(
          'id', id, 'effectiveDate', effective_date, 'startDate', start_date, 'endDate', end_date,
          'recurrence', recurrence, 'weekdays', weekdays, 'intervalDays', interval_days, 'anchorDate', anchor_date,
          'timeSlots', time_slots, 'active', active, 'resumeDate', resume_date) ORDER BY sequence)
        FROM routine_revisions WHERE routine_id = routines.id) AS revisions
     FROM routines WHERE group_id = $groupId AND id = ANY($routineIds)`,
    {
      bind: { groupId, routineIds, animalIds: listDistinct(completions, 'animalId') },
      type: QueryTypes.SELECT,
    },
  );
}

/**
 * Checks the revision that the phone showed, and ignores archive periods, assignment dates and
 * deletion of the routine: care that was given offline stays in the history.
 */
function validateRoutineCompletion(
  completion: CompletionCreation,
  routine: RoutineRow | undefined,
): Validation {
  const { routineId, revisionId, animalId, timeSlotId, dueDate } = completion;
  const buildRejection = (code: string, field: string, message: string): Validation => ({
    completion,
    rejection: { code, field, message },
  });
  if (!routine)
    return buildRejection('not_found', 'routineId', `routine ${routineId} does not exist in this group`);
  if (!routine.assignedAnimalIds.includes(animalId))
    return buildRejection('not_found', 'animalId', `animal ${animalId} does not exist on this routine`);

  const revision = revisionId
    ? routine.revisions.find(({ id }) => id === revisionId)
    : getRevisionOn(routine.revisions, dueDate);
  if (!revision)
    return buildRejection('not_found', 'revisionId', `revision ${revisionId} does not exist on this routine`);
  if (!revision.timeSlots.some(({ id }) => id === timeSlotId))
    return buildRejection(
      'not_scheduled',
      'timeSlotId',
      `time slot ${timeSlotId} is not in revision ${revision.id}`,
    );
  if (!isScheduledOn(revision, revision.startDate, dueDate))
    return buildRejection('not_scheduled', 'dueDate', `revision ${revision.id} does not schedule ${dueDate}`);
  return { completion: { ...completion, revisionId: revision.id } };
}

/** Includes the entries of any group that already have the ID of a `newHealthEntry`. */
async function loadHealthEntries(completions: CompletionCreation[]): Promise<HealthEntryModel[]> {
  const ids = [
    ...listDistinct(completions, 'healthEntryId'),
    ...completions.flatMap(({ newHealthEntry }) => newHealthEntry?.id ?? []),
  ];
  return ids.length > 0 ? HealthEntryModel.findAll({ where: { id: ids }, raw: true }) : [];
}

function validateHealthCompletion(
  { groupId, today }: GroupAccess,
  completion: CompletionCreation,
  entriesById: ReadonlyMap<string, HealthEntryModel>,
): Validation {
  const { healthEntryId = '', animalId, newHealthEntry } = completion;
  const entry = entriesById.get(healthEntryId);
  if (entry?.groupId !== groupId || entry.animalId !== animalId) {
    const message = `entry ${healthEntryId} does not exist for this animal`;
    return { completion, rejection: { code: 'not_found', field: 'healthEntryId', message } };
  }
  if (!newHealthEntry) return { completion };
  // The same animal's entry is this follow-up, sent again.
  const existingEntry = entriesById.get(newHealthEntry.id);
  if (existingEntry && existingEntry.animalId !== animalId) {
    const message = `${newHealthEntry.id} belongs to another animal's entry`;
    return { completion, rejection: { code: 'already_exists', field: 'newHealthEntry.id', message } };
  }
  const problem = findEntryProblem(newHealthEntry, today);
  return { completion, rejection: problem && { ...problem, field: `newHealthEntry.${problem.field}` } };
}

/** Returns one validation per completion, in order, with `revisionId` resolved. */
export async function validateCompletions(
  sequelize: Sequelize,
  access: GroupAccess,
  completions: CompletionCreation[],
): Promise<Validation[]> {
  const routinesById = indexBy(await loadRoutines(sequelize, access.groupId, completions), ({ id }) => id);
  const entriesById = indexBy(await loadHealthEntries(completions), ({ id }) => id);
  // One day of tolerance covers a phone whose time zone is ahead of the stored one.
  const latestDueDate = addDays(access.today, 1);

  return completions.map((completion) => {
    if (completion.dueDate > latestDueDate) {
      const message = `must not be after ${latestDueDate}, received ${completion.dueDate}`;
      return { completion, rejection: { code: 'date_in_future', field: 'dueDate', message } };
    }
    return completion.healthEntryId
      ? validateHealthCompletion(access, completion, entriesById)
      : validateRoutineCompletion(completion, routinesById.get(completion.routineId ?? ''));
  });
}
