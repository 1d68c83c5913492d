import type { Sequelize } from 'sequelize';
import { QueryTypes } from 'sequelize';

import { indexBy } from '../../domain/collections.ts';
import type { Completion } from '../../domain/records/index.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { HealthEntryModel } from '../health/model.ts';
import { listRecords } from '../sync/recordSources.ts';
import type { CompletionCreation, CompletionResult } from './schemas.ts';
import { validateCompletions } from './validation.ts';

type Duplicate = Extract<CompletionResult, { outcome: 'duplicate' }>;
/** What the idempotency key stores: the winner's membership instead of a name or user ID. */
export type StoredResult =
  | Exclude<CompletionResult, Duplicate>
  | (Omit<Duplicate, 'completedByName'> & { membershipId: string | null });

/** Returns the IDs that were inserted. The unique indexes make the first completion win. */
async function insertCompletions(
  sequelize: Sequelize,
  { groupId, userId }: GroupAccess,
  completions: CompletionCreation[],
): Promise<Set<string>> {
  // Sent in UTC, because PostgreSQL refuses offsets of 16 hours or more, which RFC 3339 allows.
  const input = completions.map((item) => ({ ...item, completedAt: new Date(item.completedAt) }));
  const [rows] = await sequelize.query(
    `INSERT INTO completions (id, group_id, animal_id, routine_id, revision_id, time_slot_id, health_entry_id,
       due_date, status, note, checklist_done, completed_at, completed_by)
     SELECT id, $groupId, "animalId", "routineId", "revisionId", "timeSlotId", "healthEntryId", "dueDate",
       coalesce(status, 'done'), coalesce(note, ''), coalesce("checklistDone", '{}'), "completedAt", $userId
     FROM json_to_recordset($completions) AS input (id uuid, "animalId" uuid, "routineId" uuid, "revisionId" uuid,
       "timeSlotId" uuid, "healthEntryId" uuid, "dueDate" date, status text, note text, "checklistDone" boolean[],
       "completedAt" timestamptz)
     ON CONFLICT DO NOTHING RETURNING id`,
    { bind: { groupId, userId, completions: JSON.stringify(input) }, type: QueryTypes.RAW },
  );
  return new Set((rows as { id: string }[]).map(({ id }) => id));
}

/** An entry is kept even when its completion lost, because it records a dose that was given. */
async function insertFollowUpEntries(
  { groupId, userId }: GroupAccess,
  completions: CompletionCreation[],
  now: Date,
): Promise<void> {
  const entries = completions.flatMap(({ newHealthEntry, animalId }) =>
    newHealthEntry ? [{ ...newHealthEntry, groupId, animalId, createdAt: now, createdBy: userId }] : [],
  );
  await HealthEntryModel.bulkCreate(entries, { ignoreDuplicates: true, returning: false });
}

function getItemKey(completion: Completion | CompletionCreation): string {
  return [
    completion.animalId,
    completion.dueDate,
    completion.healthEntryId ?? completion.routineId,
    completion.timeSlotId,
  ].join();
}

/** Explains, by completion ID, why each of `completions` was not inserted. */
async function describeConflicts(
  access: GroupAccess,
  completions: CompletionCreation[],
): Promise<Map<string, StoredResult>> {
  if (completions.length === 0) return new Map();
  const where = {
    animalId: completions.map(({ animalId }) => animalId),
    dueDate: [...new Set(completions.map(({ dueDate }) => dueDate))],
  };
  const winnersByKey = indexBy(await listRecords(access, 'completions', { where }), getItemKey);
  const membershipsByUserId = indexBy(await listRecords(access, 'memberships'), ({ userId }) => userId);

  const results = completions.map((completion): StoredResult => {
    const { id } = completion;
    const winner = winnersByKey.get(getItemKey(completion));
    if (!winner)
      return {
        id,
        outcome: 'rejected',
        code: 'already_exists',
        field: 'id',
        message: `${id} belongs to another completion`,
      };
    if (winner.id === id) return { id, outcome: 'created' };
    const membershipId = membershipsByUserId.get(winner.completedBy ?? '')?.id ?? null;
    return { id, outcome: 'duplicate', membershipId, completedAt: winner.completedAt, status: winner.status };
  });
  return indexBy(results, ({ id }) => id);
}

/** Runs under the group's lock. Returns one result per completion, in order. */
export async function storeCompletions(
  { dependencies }: UserContext,
  access: GroupAccess,
  completions: CompletionCreation[],
): Promise<StoredResult[]> {
  const validations = await validateCompletions(dependencies.sequelize, access, completions);
  const validCompletions = validations
    .filter(({ rejection }) => !rejection)
    .map(({ completion }) => completion);
  const insertedIds = await insertCompletions(dependencies.sequelize, access, validCompletions);
  const conflictResults = await describeConflicts(
    access,
    validCompletions.filter(({ id }) => !insertedIds.has(id)),
  );
  await insertFollowUpEntries(
    access,
    validCompletions.filter(({ id }) => conflictResults.get(id)?.outcome !== 'rejected'),
    dependencies.getNow(),
  );

  return validations.map(({ completion: { id }, rejection }) =>
    rejection
      ? { id, outcome: 'rejected', ...rejection }
      : (conflictResults.get(id) ?? { id, outcome: 'created' }),
  );
}
