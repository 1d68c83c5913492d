import type { Sequelize } from 'sequelize';
import { QueryTypes } from 'sequelize';

import { indexBy } from '../../domain/collections.ts';
import { createGroupRecords, getMemberName } from '../../domain/groupRecords.ts';
import type { Completion } from '../../domain/records/index.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { HealthEntryModel } from '../health/model.ts';
import { runGroupWrite } from '../sync/groupWrite.ts';
import { listRecords } from '../sync/recordSources.ts';
import type { CompletionCreation, CompletionResult } from './schemas.ts';
import { validateCompletions } from './validation.ts';

type Duplicate = Extract<CompletionResult, { outcome: 'duplicate' }>;
/** What the idempotency key stores: the winner's membership instead of a name or user ID. */
type StoredResult =
  | Exclude<CompletionResult, Duplicate>
  | (Omit<Duplicate, 'completedByName'> & { membershipId: string | null });

const STATUS_BY_REJECTION_CODE: Record<string, number> = { not_found: 404, already_exists: 409 };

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
async function describeLosers(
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

async function storeCompletions(
  { dependencies }: UserContext,
  access: GroupAccess,
  completions: CompletionCreation[],
): Promise<StoredResult[]> {
  const validations = await validateCompletions(dependencies.sequelize, access, completions);
  const validCompletions = validations
    .filter(({ rejection }) => !rejection)
    .map(({ completion }) => completion);
  const insertedIds = await insertCompletions(dependencies.sequelize, access, validCompletions);
  const loserResults = await describeLosers(
    access,
    validCompletions.filter(({ id }) => !insertedIds.has(id)),
  );
  await insertFollowUpEntries(
    access,
    validCompletions.filter(({ id }) => loserResults.get(id)?.outcome !== 'rejected'),
    dependencies.getNow(),
  );

  return validations.map(({ completion: { id }, rejection }) =>
    rejection
      ? { id, outcome: 'rejected', ...rejection }
      : (loserResults.get(id) ?? { id, outcome: 'created' }),
  );
}

async function resolveWinnerNames(
  context: UserContext,
  groupId: string,
  results: StoredResult[],
): Promise<CompletionResult[]> {
  const hasDuplicates = results.some(({ outcome }) => outcome === 'duplicate');
  const memberships = hasDuplicates
    ? await listRecords(await requireGroupAccess(context, groupId, 'readRecords'), 'memberships')
    : [];
  const records = createGroupRecords({ memberships });
  return results.map((result) => {
    if (result.outcome !== 'duplicate') return result;
    const { membershipId, ...duplicate } = result;
    return {
      ...duplicate,
      completedByName: getMemberName(records, records.memberships.get(membershipId ?? '')?.userId ?? null),
    };
  });
}

/** Stores every valid completion that is first for its item, and returns one result per completion. */
export async function createCompletions(
  context: UserContext,
  groupId: string,
  completions: CompletionCreation[],
): Promise<{ syncVersion: number; results: CompletionResult[] }> {
  const { syncVersion, results } = await runGroupWrite(
    context,
    { groupId, permission: 'editRecords' },
    async (access) => ({
      results: await storeCompletions(context, access, completions),
    }),
  );
  return { syncVersion, results: await resolveWinnerNames(context, groupId, results) };
}

function throwIfRejected(result: StoredResult): void {
  if (result.outcome !== 'rejected') return;
  const { code, field, message } = result;
  throw new HttpError(STATUS_BY_REJECTION_CODE[code] ?? 422, code, `${field}: ${message}`, {
    errors: [{ field, message }],
  });
}

/**
 * A rejection rolls the transaction back. A duplicate throws 409 after the commit, which keeps its
 * follow-up entry and its idempotency key.
 */
export async function createCompletion(
  context: UserContext,
  groupId: string,
  completion: CompletionCreation,
): Promise<{ id: string; syncVersion: number }> {
  const { syncVersion, results } = await runGroupWrite(
    context,
    { groupId, permission: 'editRecords' },
    async (access) => {
      const storedResults = await storeCompletions(context, access, [completion]);
      storedResults.forEach(throwIfRejected);
      return { results: storedResults };
    },
  );
  const [result] = await resolveWinnerNames(context, groupId, results);
  if (result?.outcome === 'duplicate') {
    const { completedByName, completedAt } = result;
    throw new HttpError(409, 'already_completed', 'The item already has a completion', {
      completedByName,
      completedAt,
    });
  }
  return { id: completion.id, syncVersion };
}
