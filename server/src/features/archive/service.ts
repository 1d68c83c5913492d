import type { Sequelize } from 'sequelize';

import type { Dependencies } from '../../dependencies.ts';
import type {
  ArchiveChanges,
  ArchiveRequest,
  ReopenRequest,
  UnarchiveRequest,
} from '../../domain/archiveChanges.ts';
import {
  buildOpenedPeriods,
  buildReopenChanges,
  buildUnarchiveChanges,
  getStartDateRange,
} from '../../domain/archiveChanges.ts';
import type { GroupRecords } from '../../domain/groupRecords.ts';
import { createGroupRecords } from '../../domain/groupRecords.ts';
import type { ArchivePeriod } from '../../domain/records/index.ts';
import { createFieldError } from '../../http/HttpError.ts';
import { requireNonFutureDate } from '../../http/requireNonFutureDate.ts';
import { filterExistingAnimalIds } from '../animals/service.ts';
import type { GroupAccess } from '../groups/access.ts';
import { RoutineAssignmentModel } from '../routines/model.ts';
import { listRecords } from '../sync/recordSources.ts';
import { ArchivePeriodModel } from './model.ts';
import type { PeriodResult, PeriodUpdate } from './schemas.ts';

type BatchResult = { results: PeriodResult[] };

function buildBatchResult(
  periodIds: string[],
  changedPeriods: ArchivePeriod[],
  existingPeriods: { id: string }[],
): BatchResult {
  const outcomesById = new Map<string, PeriodResult['outcome']>();
  for (const { id } of existingPeriods) outcomesById.set(id, 'unchanged');
  for (const { id } of changedPeriods) outcomesById.set(id, 'applied');
  return { results: periodIds.map((id) => ({ id, outcome: outcomesById.get(id) ?? 'missing' })) };
}

async function loadPeriods(access: GroupAccess, animalIds: string[]): Promise<GroupRecords> {
  return createGroupRecords({
    archivePeriods: await listRecords(access, 'archivePeriods', { where: { animalId: animalIds } }),
  });
}

/** One statement per table, whatever the number of rows. */
async function saveEndDates({ groupId }: GroupAccess, changes: ArchiveChanges): Promise<void> {
  await ArchivePeriodModel.bulkCreate(
    changes.archivePeriods.map((period) => ({ ...period, groupId, createdAt: new Date(period.createdAt) })),
    { updateOnDuplicate: ['endDate', 'unarchivedBy'], returning: false },
  );
  await RoutineAssignmentModel.bulkCreate(
    changes.routineAssignments.map((assignment) => ({ ...assignment, groupId })),
    { updateOnDuplicate: ['endDate'], returning: false },
  );
}

/** In SQL, because `bulkCreate` builds a model instance per row, which takes longer than the insert. */
async function insertPeriods(sequelize: Sequelize, groupId: string, periods: ArchivePeriod[]): Promise<void> {
  await sequelize.query(
    `INSERT INTO archive_periods (id, group_id, animal_id, start_date, reason, note, created_at, archived_by)
     SELECT id, $groupId, "animalId", "startDate", reason, note, "createdAt", "archivedBy"
     FROM json_to_recordset($periods) AS input (id uuid, "animalId" uuid, "startDate" date, reason text,
       note text, "createdAt" timestamptz, "archivedBy" uuid)`,
    { bind: { groupId, periods: JSON.stringify(periods) } },
  );
}

export async function archiveAnimals(
  { sequelize, getNow }: Dependencies,
  access: GroupAccess,
  request: ArchiveRequest,
): Promise<BatchResult> {
  const { groupId, userId, today } = access;
  requireNonFutureDate('date', request.date, today);
  const animalIds = new Set(
    await filterExistingAnimalIds(
      groupId,
      request.periods.map(({ animalId }) => animalId),
    ),
  );
  const periods = request.periods.filter(({ animalId }) => animalIds.has(animalId));
  const openedPeriods = buildOpenedPeriods(
    await loadPeriods(access, [...animalIds]),
    { ...request, periods },
    { userId, createdAt: getNow().toISOString() },
  );
  await insertPeriods(sequelize, groupId, openedPeriods);
  return buildBatchResult(
    request.periods.map(({ id }) => id),
    openedPeriods,
    periods,
  );
}

export async function unarchiveAnimals(access: GroupAccess, request: UnarchiveRequest): Promise<BatchResult> {
  const { periodIds, date, endAssignmentIds = [] } = request;
  requireNonFutureDate('date', date, access.today);
  const archivePeriods = await listRecords(access, 'archivePeriods', { where: { id: periodIds } });
  const routineAssignments = await listRecords(access, 'routineAssignments', {
    where: { id: endAssignmentIds },
  });
  const records = createGroupRecords({ archivePeriods, routineAssignments });
  const changes = buildUnarchiveChanges(records, request, access.userId);
  await saveEndDates(access, changes);
  return buildBatchResult(periodIds, changes.archivePeriods, archivePeriods);
}

export async function reopenPeriods(access: GroupAccess, request: ReopenRequest): Promise<BatchResult> {
  const periods = await listRecords(access, 'archivePeriods', { where: { id: request.periodIds } });
  const where = { animalId: periods.map(({ animalId }) => animalId) };
  const records = createGroupRecords({
    archivePeriods: await listRecords(access, 'archivePeriods', { where }),
    routineAssignments: await listRecords(access, 'routineAssignments', { where }),
  });
  const changes = buildReopenChanges(records, request, access.userId);
  await saveEndDates(access, changes);
  return buildBatchResult(request.periodIds, changes.archivePeriods, periods);
}

export async function updatePeriod(
  access: GroupAccess,
  period: ArchivePeriodModel,
  update: PeriodUpdate,
): Promise<void> {
  const { startDate } = update;
  if (startDate) {
    requireNonFutureDate('startDate', startDate, access.today);
    const records = await loadPeriods(access, [period.animalId]);
    const { minimumDate, maximumDate } = getStartDateRange(records, period, access.today);
    if (minimumDate && startDate < minimumDate) {
      const message = `must not be before the previous period's endDate ${minimumDate}, received ${startDate}`;
      throw createFieldError('startDate', message, 'period_out_of_range');
    }
    if (startDate > maximumDate) {
      const message = `must not be after endDate ${maximumDate}, received ${startDate}`;
      throw createFieldError('startDate', message, 'period_out_of_range');
    }
  }
  await period.update(update);
}
