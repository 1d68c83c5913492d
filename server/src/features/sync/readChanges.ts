import type { FindOptions, Sequelize, WhereOptions } from 'sequelize';
import { Op, QueryTypes } from 'sequelize';

import type { RecordDeletion, RecordLists, RecordsByType, RecordType } from '../../domain/groupRecords.ts';
import type { GroupAccess } from '../groups/access.ts';
import type { SyncCursor } from './cursor.ts';
import { TombstoneModel } from './model.ts';
import type { RowPosition } from './recordSource.ts';
import { buildKeysetFilter, POSITION_ORDER, readSourceRows } from './recordSource.ts';
import { canReadRecordType, RECORD_SOURCES, RECORD_TYPES } from './recordSources.ts';

const PAGE_SIZE = 5_000;

/** Changes are read stream by stream, each in (version, id) order. Deletions come first. */
type StreamName = RecordType | 'tombstones';
type PageOptions = Required<Pick<FindOptions, 'where' | 'order' | 'limit'>>;
type Changes = { records: RecordLists; deletions: RecordDeletion[] };

async function listChangedStreams(
  sequelize: Sequelize,
  access: GroupAccess,
  cursor: SyncCursor,
): Promise<StreamName[]> {
  const readableTypes = RECORD_TYPES.filter((type) => canReadRecordType(access, type));
  const streamNames: StreamName[] = cursor.version === 0 ? readableTypes : ['tombstones', ...readableTypes];
  const resumeIndex = Math.max(
    0,
    streamNames.findIndex((name) => name === cursor.page?.streamName),
  );
  const columns = streamNames.map((name) => {
    const { tableName } = name === 'tombstones' ? TombstoneModel : RECORD_SOURCES[name].model;
    return `(SELECT max(sync_version) FROM ${tableName} WHERE group_id = $groupId) AS "${name}"`;
  });
  const [versions] = await sequelize.query<Record<string, number | null>>(`SELECT ${columns.join(', ')}`, {
    bind: { groupId: access.groupId },
    type: QueryTypes.SELECT,
  });
  return streamNames.slice(resumeIndex).filter((name) => (versions?.[name] ?? 0) > cursor.version);
}

function buildPositionFilter(streamName: StreamName, { version, page }: SyncCursor): WhereOptions {
  return page?.streamName === streamName
    ? buildKeysetFilter({ syncVersion: page.lastVersion, id: page.lastId })
    : { syncVersion: { [Op.gt]: version } };
}

async function appendTombstones(
  changes: Changes,
  access: GroupAccess,
  options: PageOptions,
): Promise<RowPosition[]> {
  const recordType = RECORD_TYPES.filter((type) => canReadRecordType(access, type));
  const tombstones = await TombstoneModel.findAll({
    ...options,
    where: { [Op.and]: [{ groupId: access.groupId, recordType }, options.where] },
    raw: true,
  });
  changes.deletions.push(...tombstones.map(({ recordType: type, id }) => ({ type: type as RecordType, id })));
  return tombstones;
}

async function appendRecords<Type extends RecordType>(
  changes: Changes,
  type: Type,
  access: GroupAccess,
  options: PageOptions,
): Promise<RowPosition[]> {
  const source = RECORD_SOURCES[type];
  const where = { [Op.and]: [options.where, source.getSyncFilter?.(access) ?? {}] };
  const rows = await readSourceRows<RecordsByType[Type]>(source, access, { ...options, where });
  Object.assign(changes.records, { [type]: rows.flatMap(({ record }) => (record ? [record] : [])) });
  changes.deletions.push(...rows.filter(({ record }) => !record).map(({ id }) => ({ type, id })));
  return rows;
}

/**
 * Reads one page of the changes after `cursor`. Rows newer than the target version may be included;
 * they are sent again with the next cursor, so a concurrent write is never skipped.
 */
export async function readChanges(
  sequelize: Sequelize,
  access: GroupAccess,
  cursor: SyncCursor,
): Promise<Changes & { nextCursor: SyncCursor }> {
  const targetVersion = cursor.page?.targetVersion ?? access.syncVersion;
  const changes: Changes = { records: {}, deletions: [] };
  const streamNames =
    cursor.version < targetVersion ? await listChangedStreams(sequelize, access, cursor) : [];

  let remainingRowCount = PAGE_SIZE;
  for (const streamName of streamNames) {
    const options = {
      where: buildPositionFilter(streamName, cursor),
      order: POSITION_ORDER,
      limit: remainingRowCount,
    };
    const rows =
      streamName === 'tombstones'
        ? await appendTombstones(changes, access, options)
        : await appendRecords(changes, streamName, access, options);
    remainingRowCount -= rows.length;
    const lastRow = rows.at(-1);
    if (remainingRowCount === 0 && lastRow) {
      const page = { targetVersion, streamName, lastVersion: lastRow.syncVersion, lastId: lastRow.id };
      return { ...changes, nextCursor: { ...cursor, page } };
    }
  }
  return { ...changes, nextCursor: { epoch: cursor.epoch, role: cursor.role, version: targetVersion } };
}
