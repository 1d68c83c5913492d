import { addDays } from '../../domain/dates.ts';
import { LIMITS } from '../../domain/limits.ts';
import type { RoutineRevision } from '../../domain/records/index.ts';
import type {
  RoutineChanges,
  RoutineCreation,
  RoutineState,
  RoutineUpdate,
} from '../../domain/routineChanges.ts';
import { buildRoutineCreation, buildRoutineUpdate } from '../../domain/routineChanges.ts';
import { createFieldError, createNotFoundError, HttpError } from '../../http/HttpError.ts';
import { filterExistingAnimalIds } from '../animals/service.ts';
import { CompletionModel } from '../completions/model.ts';
import type { GroupAccess } from '../groups/access.ts';
import { listRecords } from '../sync/recordSources.ts';
import { RoutineAssignmentModel, RoutineModel, RoutineRevisionModel } from './model.ts';

/** Checks the rules that span fields, on the merged revision. */
function validateRevision(revision: RoutineRevision, startDate: string): void {
  if (revision.recurrence === 'weekly' && revision.weekdays.length === 0) {
    throw createFieldError('weekdays', 'must not be empty when recurrence is weekly');
  }
  if (revision.recurrence === 'everyNDays' && revision.intervalDays === null) {
    throw createFieldError('intervalDays', 'is required when recurrence is everyNDays');
  }
  if (revision.endDate !== null && revision.endDate < startDate) {
    throw createFieldError(
      'endDate',
      `must not be before startDate ${startDate}, received ${revision.endDate}`,
    );
  }
}

async function saveRevision(
  groupId: string,
  { routineRevisions, routineAssignments }: RoutineChanges,
): Promise<void> {
  await RoutineRevisionModel.create({ ...routineRevisions[0], groupId });
  const newAssignments = routineAssignments.filter(({ endDate }) => endDate === null);
  const endedIds = routineAssignments.filter(({ endDate }) => endDate !== null).map(({ id }) => id);
  if (endedIds.length > 0) {
    await RoutineAssignmentModel.update(
      { endDate: routineRevisions[0].effectiveDate },
      { where: { groupId, id: endedIds } },
    );
  }
  await RoutineAssignmentModel.bulkCreate(
    newAssignments.map((assignment) => ({ ...assignment, groupId })),
    { returning: false },
  );
}

export async function createRoutine(
  { groupId, today }: GroupAccess,
  creation: RoutineCreation,
): Promise<void> {
  if ((await RoutineModel.count({ where: { groupId, deletedAt: null } })) >= LIMITS.routinesPerGroup) {
    throw new HttpError(
      422,
      'routine_limit_reached',
      `A group holds at most ${LIMITS.routinesPerGroup} routines`,
    );
  }
  const animalIds = await filterExistingAnimalIds(groupId, creation.animalIds);
  const changes = buildRoutineCreation({ ...creation, animalIds }, today);
  validateRevision(changes.routineRevisions[0], creation.startDate);
  await RoutineModel.create({ id: creation.id, groupId, startDate: creation.startDate });
  await saveRevision(groupId, changes);
}

async function loadRoutineState(
  access: GroupAccess,
  { id, startDate, deletedAt }: RoutineModel,
): Promise<RoutineState> {
  const [latestRevision] = await listRecords(access, 'routineRevisions', {
    where: { routineId: id },
    order: [['sequence', 'DESC']],
    limit: 1,
  });
  if (deletedAt || !latestRevision) throw createNotFoundError('Routine', id);
  const assignments = await listRecords(access, 'routineAssignments', {
    where: { routineId: id, endDate: null },
  });
  return { routine: { id, startDate, deletedAt }, latestRevision, assignments };
}

async function correctStartDate(routine: RoutineModel, startDate: string): Promise<void> {
  if (await CompletionModel.findOne({ where: { routineId: routine.id }, attributes: ['id'] })) {
    throw createFieldError('startDate', 'cannot change after the first completion', 'start_date_locked');
  }
  await routine.update({ startDate });
}

export async function updateRoutine(
  access: GroupAccess,
  routine: RoutineModel,
  update: RoutineUpdate,
): Promise<void> {
  const latestEffectiveDate = addDays(access.today, 1);
  if (update.effectiveDate && update.effectiveDate > latestEffectiveDate) {
    throw createFieldError('effectiveDate', `must not be after ${latestEffectiveDate}`, 'date_in_future');
  }
  const addAnimalIds = await filterExistingAnimalIds(access.groupId, update.addAnimalIds ?? []);
  const changes = buildRoutineUpdate(
    await loadRoutineState(access, routine),
    { ...update, addAnimalIds },
    access.today,
  );
  const [correctedRoutine] = changes.routines;
  if (correctedRoutine) await correctStartDate(routine, correctedRoutine.startDate);
  validateRevision(changes.routineRevisions[0], routine.startDate);
  await saveRevision(access.groupId, changes);
}
