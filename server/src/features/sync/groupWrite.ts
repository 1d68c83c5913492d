import type { Model, ModelStatic, WhereOptions } from 'sequelize';

import type { Permission } from '../../domain/permissions.ts';
import { createNotFoundError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import type { GroupAccess } from '../groups/access.ts';
import { requireGroupAccess } from '../groups/access.ts';
import { advanceGroupVersion } from './groupVersion.ts';
import { runWithWriteLimit } from './groupWriteLimiter.ts';
import { findStoredResult, readIdempotencyKey, storeResult } from './idempotency.ts';
import { TombstoneModel } from './model.ts';

type GroupRecordModel = Model & { groupId: string };
type Versioned<Result> = Result & { syncVersion: number };

/**
 * Runs `write` in one transaction that holds the group's lock, after checking `permission`.
 * The result is stored under the request's idempotency key and returned on a replay, so it must be
 * JSON without names or user IDs. Side effects such as e-mail belong after the call.
 */
export function runGroupWrite<Result extends object | void>(
  context: UserContext,
  { groupId, permission }: { groupId: string; permission: Permission },
  write: (access: GroupAccess) => Promise<Result>,
): Promise<Versioned<Result>> {
  const { sequelize } = context.dependencies;
  const idempotencyKey = readIdempotencyKey(context);

  async function applyWrite(): Promise<Versioned<Result>> {
    await advanceGroupVersion(sequelize, groupId, context.user.id);
    // A replay succeeds even if the role has changed since, because the write was applied.
    const storedResult = idempotencyKey && (await findStoredResult(idempotencyKey));
    if (storedResult) return storedResult as Versioned<Result>;

    const access = await requireGroupAccess(context, groupId, permission);
    const result = { ...(await write(access)), syncVersion: access.syncVersion };
    if (idempotencyKey) await storeResult(idempotencyKey, groupId, result);
    return result;
  }
  return runWithWriteLimit(groupId, () => sequelize.transaction(applyWrite));
}

/** Also finds the group of a deleted record, so that a replayed write reaches its stored result. */
export async function findGroupId(model: ModelStatic<GroupRecordModel>, id: string): Promise<string> {
  const options = { where: { id }, attributes: ['groupId'], raw: true };
  const record = (await model.findOne(options)) ?? (await TombstoneModel.findOne(options));
  if (!record) throw createNotFoundError(`${model.tableName} record`, id);
  return record.groupId;
}

/** Throws 404 unless the record exists in the group. */
export async function requireRecord<Instance extends GroupRecordModel>(
  model: ModelStatic<Instance>,
  groupId: string,
  id: string,
): Promise<Instance> {
  const record = await model.findOne({ where: { id, groupId } as WhereOptions });
  if (!record) throw createNotFoundError(`${model.tableName} record`, id);
  return record;
}

/** `runGroupWrite` for the group of one existing record, which is read under the group's lock. */
export async function runRecordWrite<Instance extends GroupRecordModel, Result extends object | void>(
  context: UserContext,
  { model, id, permission }: { model: ModelStatic<Instance>; id: string; permission: Permission },
  write: (record: Instance, access: GroupAccess) => Promise<Result>,
): Promise<Versioned<Result>> {
  const groupId = await findGroupId(model, id);
  return runGroupWrite(context, { groupId, permission }, async (access) =>
    write(await requireRecord(model, groupId, id), access),
  );
}

/** Deletes one record. Deleting a record that is already deleted succeeds. */
export async function runRecordDeletion(
  context: UserContext,
  { model, id, permission }: { model: ModelStatic<GroupRecordModel>; id: string; permission: Permission },
): Promise<{ syncVersion: number }> {
  const groupId = await findGroupId(model, id);
  return runGroupWrite(context, { groupId, permission }, async () => {
    await model.destroy({ where: { id, groupId } });
  });
}
