import type { Model, ModelStatic, WhereOptions } from 'sequelize';

import { queryFirstRows } from '../../database/queryFirstRows.ts';
import type { Permission } from '../../domain/permissions.ts';
import { createNotFoundError } from '../../http/HttpError.ts';
import type { UserContext } from '../../http/route.ts';
import type { AccessRow, GroupAccess } from '../groups/access.ts';
import { ACCESS_SQL, authorizeAccess } from '../groups/access.ts';
import { ADVANCE_VERSION_SQL } from './groupVersion.ts';
import { runWithWriteLimit } from './groupWriteLimiter.ts';
import type { StoredKey } from './idempotency.ts';
import { getStoredResult, readIdempotencyKey, STORED_KEY_SQL, storeResult } from './idempotency.ts';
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
    // One round trip, because the group's other writes wait from the first statement until the commit.
    const [, storedKey, accessRow] = await queryFirstRows<[unknown, StoredKey, AccessRow]>(
      sequelize,
      [ADVANCE_VERSION_SQL, STORED_KEY_SQL, ACCESS_SQL],
      { groupId, userId: context.user.id, key: idempotencyKey?.key ?? null },
    );
    // A replay succeeds even if the role has changed since, because the write was applied.
    if (idempotencyKey && storedKey) return getStoredResult(idempotencyKey, storedKey) as Versioned<Result>;

    const access = authorizeAccess(accessRow, groupId, permission, context.today);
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
