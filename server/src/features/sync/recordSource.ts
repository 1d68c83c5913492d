import type { FindOptions, Model, ModelStatic, ProjectionAlias, WhereOptions } from 'sequelize';
import { DataTypes, literal, Op } from 'sequelize';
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

export type RowPosition = { id: string; syncVersion: number };
type SourceRow<Item> = RowPosition & { record: Item | null };

/** The order of the sync index, by which pages are read. */
export const POSITION_ORDER = ['syncVersion', 'id'];

/** Selects the rows that follow a position. The caller guarantees an integer and a UUID. */
export function buildKeysetFilter({ syncVersion, id }: RowPosition): WhereOptions {
  return literal(`(sync_version, id) > (${syncVersion}, '${id}')`);
}

/** PostgreSQL formats timestamps, which is cheaper than parsing a `Date` and formatting it again. */
function selectField<Item>(
  { model, computedFields }: RecordSource<Item>,
  fieldName: string,
): string | ProjectionAlias {
  const expression = computedFields?.[fieldName];
  if (expression) return [expression, fieldName];
  const column = model.getAttributes()[fieldName];
  if (!(column?.type instanceof DataTypes.DATE)) return fieldName;
  return [
    literal(`to_char("${column.field}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`),
    fieldName,
  ];
}

/** Reads raw rows of the reader's group, with timestamps as ISO strings. */
export async function readSourceRows<Item>(
  source: RecordSource<Item>,
  access: GroupAccess,
  options: Pick<FindOptions, 'where' | 'order' | 'limit'>,
): Promise<SourceRow<Item>[]> {
  const attributes = Object.keys(source.schema.shape).map((fieldName) => selectField(source, fieldName));
  const rows = (await source.model.findAll({
    ...options,
    where: { [Op.and]: [{ groupId: access.groupId }, options.where ?? {}] },
    attributes: [...attributes, 'syncVersion'],
    raw: true,
  })) as unknown as (Record<string, unknown> & RowPosition)[];

  return rows.map(({ syncVersion, ...fields }) => {
    const record = fields as Item;
    return { id: fields.id, syncVersion, record: source.redact ? source.redact(record, access) : record };
  });
}
