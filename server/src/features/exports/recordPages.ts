import type { RecordsByType, RecordType } from '../../domain/groupRecords.ts';
import type { GroupAccess } from '../groups/access.ts';
import type { RowPosition } from '../sync/recordSource.ts';
import { buildKeysetFilter, POSITION_ORDER, readSourceRows } from '../sync/recordSource.ts';
import { RECORD_SOURCES } from '../sync/recordSources.ts';

/** With larger pages, rows survive into the old heap, and a large export peaks near 300 MB. */
const PAGE_SIZE = 250;

/**
 * Reads all records of one type by keyset pages on the sync index. No connection is held between
 * pages, so a slow download blocks nobody. A record edited meanwhile moves to the end: it can appear
 * twice, and is never missed.
 */
export async function* readRecordPages<Type extends RecordType>(
  access: GroupAccess,
  type: Type,
): AsyncGenerator<RecordsByType[Type][]> {
  let lastRow: RowPosition | undefined;
  do {
    const rows = await readSourceRows<RecordsByType[Type]>(RECORD_SOURCES[type], access, {
      where: lastRow && buildKeysetFilter(lastRow),
      order: POSITION_ORDER,
      limit: PAGE_SIZE,
    });
    yield rows.flatMap(({ record }) => (record ? [record] : []));
    lastRow = rows[PAGE_SIZE - 1];
  } while (lastRow);
}
