import type { FindOptions, Model, ModelStatic, ProjectionAlias, WhereOptions } from 'sequelize';
import { Op } from 'sequelize';
import type { z } from 'zod';

import type { Permission } from '../../domain/permissions.ts';
import type { GroupAccess } from '../groups/access.ts';

/** How one record type is read for a member. Sync and every other reader share it. */
export type RecordSource<Item> = {
  model: ModelStatic<Model>;
  /** Lists the fields that clients receive. */
  schema: z.ZodType<Item> & { shape: object };
  /** SQL for the fields that are not columns of the model. */
  computedFields?: Record<string, ProjectionAlias[0]>;
  /** Roles without it receive neither records nor deletions of this type. */
  permission?: Permission;
  /** Restricts the rows that phones cache. */
  getSyncFilter?: (access: GroupAccess) => WhereOptions;
  /** Removes what the reader may not see. Null hides the record, which sync sends as a deletion. */
  redact?: (record: Item, access: GroupAccess) => Item | null;
};

type SourceRow<Item> = { id: string; syncVersion: number; record: Item | null };

/** Reads raw rows of the reader's group, with timestamps as ISO strings. */
export async function readSourceRows<Item>(
  source: RecordSource<Item>,
  access: GroupAccess,
  options: Pick<FindOptions, 'where' | 'order' | 'limit'>,
): Promise<SourceRow<Item>[]> {
  const fieldNames = Object.keys(source.schema.shape);
  const attributes = fieldNames.map((name): string | ProjectionAlias => {
    const expression = source.computedFields?.[name];
    return expression ? [expression, name] : name;
  });
  const rows = (await source.model.findAll({
    ...options,
    where: { [Op.and]: [{ groupId: access.groupId }, options.where ?? {}] },
    attributes: [...attributes, 'syncVersion'],
    raw: true,
  })) as unknown as (Record<string, unknown> & { id: string; syncVersion: number })[];

  return rows.map((row) => {
    const fields: Record<string, unknown> = {};
    for (const name of fieldNames) {
      const value = row[name];
      fields[name] = value instanceof Date ? value.toISOString() : value;
    }
    const record = fields as Item;
    return {
      id: row.id,
      syncVersion: row.syncVersion,
      record: source.redact ? source.redact(record, access) : record,
    };
  });
}
