import { groupBy, splitIntoChunks } from '@domain/collections';
import type { GroupRecords, RecordMap, RecordType } from '@domain/groupRecords';
import type { Completion } from '@domain/records';

/** Keeps a shard under 500 KB even at 3 bytes a character; Android cannot read a value over 2 MB. */
const MAX_SHARD_LENGTH = 160_000;

type StoredRecord = { id: string };

/** Records that share `commonFields` are stored without them. */
export type Shard = { commonFields: object; records: object[] }[];
export type Partition = { type: RecordType; recordMap: RecordMap<StoredRecord> };

/** The units in which the cache is rewritten, by name: one per record type, and one per day of routine completions. */
export function listPartitions({
  healthCompletions,
  routineCompletionsByDate,
  ...recordMaps
}: GroupRecords): Map<string, Partition> {
  const partitions = new Map<string, Partition>([
    ['healthCompletions', { type: 'completions', recordMap: healthCompletions }],
  ]);
  for (const [type, recordMap] of Object.entries(recordMaps))
    partitions.set(type, { type: type as RecordType, recordMap });
  for (const [date, recordMap] of routineCompletionsByDate)
    partitions.set(`completions-${date}`, { type: 'completions', recordMap });
  return partitions;
}

/** A herd's completions differ in few fields; storing the others once cuts the cache to a third. */
function buildCompletionShard(completions: Completion[]): Shard {
  const rowsByCommonFields = groupBy(completions, ({ id, animalId, completedAt, ...commonFields }) =>
    JSON.stringify(commonFields),
  );
  return [...rowsByCommonFields].map(([commonFields, rows]) => ({
    commonFields: JSON.parse(commonFields) as object,
    records: rows.map(({ id, animalId, completedAt }) => ({ id, animalId, completedAt })),
  }));
}

/** Returns the JSON text of as many shards as the size limit requires. */
export function encodeShards(type: RecordType, records: StoredRecord[]): string[] {
  if (records.length === 0) return [];
  const shard: Shard =
    type === 'completions' ? buildCompletionShard(records as Completion[]) : [{ commonFields: {}, records }];
  const json = JSON.stringify(shard);
  if (json.length <= MAX_SHARD_LENGTH || records.length === 1) return [json];
  const chunkSize = Math.ceil(records.length / Math.ceil(json.length / MAX_SHARD_LENGTH));
  return splitIntoChunks(records, chunkSize).flatMap((chunk) => encodeShards(type, chunk));
}

export function decodeShard(shard: Shard): object[] {
  return shard.flatMap(({ commonFields, records }) =>
    records.map((record) => Object.assign(record, commonFields)),
  );
}
