import type { Timestamp } from '@domain/dates';
import type { GroupRecords, RecordLists, RecordType } from '@domain/groupRecords';
import { createGroupRecords } from '@domain/groupRecords';
import { createTaskQueue } from '@/utils/async';

import type { Partition, Shard } from './shards';
import { decodeShard, encodeShards, listPartitions } from './shards';
import type { UserStorage } from './UserStorage';
import { getGroupKeyPrefix } from './UserStorage';

const CACHE_FORMAT_VERSION = 1;

export type SyncPosition = { cursor: string; version: number; epoch: string; syncedAt: Timestamp };
/** The records that the server has confirmed, without queued writes. */
export type GroupSnapshot = SyncPosition & { records: GroupRecords };

type Manifest = {
  formatVersion: number;
  generation: number;
  position: SyncPosition;
  partitions: Record<string, { type: RecordType; shardKeys: string[] }>;
};

/**
 * Persists one group's snapshot. Changed partitions are written under new keys and the manifest
 * last, so an interrupted save leaves the previous snapshot whole.
 */
export class RecordCache {
  private readonly keyPrefix: string;
  private readonly manifestKey: string;
  private manifest: Manifest | null = null;
  private savedPartitions = new Map<string, Partition>();
  private readonly runExclusively = createTaskQueue();

  constructor(
    private readonly storage: UserStorage,
    groupId: string,
  ) {
    this.keyPrefix = `${getGroupKeyPrefix(groupId)}records/`;
    this.manifestKey = `${this.keyPrefix}manifest`;
  }

  get hasSnapshot(): boolean {
    return this.manifest !== null;
  }

  /** Returns null when nothing is cached or a shard is unreadable; a full sync then rebuilds the cache. */
  load(): Promise<GroupSnapshot | null> {
    return this.runExclusively(() => this.readSnapshot());
  }

  save(snapshot: GroupSnapshot): Promise<void> {
    return this.runExclusively(() => this.writeSnapshot(snapshot).finally(() => this.removeUnusedKeys()));
  }

  clear(): Promise<void> {
    return this.runExclusively(() => {
      this.manifest = null;
      return this.removeUnusedKeys();
    });
  }

  private async readSnapshot(): Promise<GroupSnapshot | null> {
    const manifest = await this.storage.readValue<Manifest>(this.manifestKey);
    if (manifest?.formatVersion !== CACHE_FORMAT_VERSION) return null;
    const shardTypes = Object.values(manifest.partitions).flatMap(({ type, shardKeys }) =>
      shardKeys.map(() => type),
    );
    const shards = await this.storage.readValues<Shard>(listShardKeys(manifest));

    const recordLists: Record<string, object[]> = {};
    for (const [shardIndex, type] of shardTypes.entries()) {
      const shard = shards[shardIndex];
      if (!Array.isArray(shard)) return null;
      (recordLists[type] ??= []).push(...decodeShard(shard));
    }
    const records = createGroupRecords(recordLists as RecordLists);
    this.manifest = manifest;
    this.savedPartitions = listPartitions(records);
    return { ...manifest.position, records };
  }

  private async writeSnapshot({ records, ...position }: GroupSnapshot): Promise<void> {
    const generation = (this.manifest?.generation ?? 0) + 1;
    const manifest: Manifest = { formatVersion: CACHE_FORMAT_VERSION, generation, position, partitions: {} };
    const partitions = listPartitions(records);
    const newShards: [key: string, json: string][] = [];
    for (const [name, { type, recordMap }] of partitions) {
      const savedEntry = this.manifest?.partitions[name];
      if (savedEntry && this.savedPartitions.get(name)?.recordMap === recordMap) {
        manifest.partitions[name] = savedEntry;
        continue;
      }
      const shards = encodeShards(type, [...recordMap.values()]).map((json, shardIndex): [string, string] => [
        `${this.keyPrefix}${name}/${generation}-${shardIndex}`,
        json,
      ]);
      manifest.partitions[name] = { type, shardKeys: shards.map(([key]) => key) };
      newShards.push(...shards);
    }

    // An unreadable manifest may still name keys that this save is about to reuse.
    if (!this.manifest) await this.removeUnusedKeys();
    await this.storage.writeJsonTexts(newShards);
    await this.storage.writeValue(this.manifestKey, manifest);
    this.manifest = manifest;
    this.savedPartitions = partitions;
  }

  /** Removes replaced shards, and those of a save that failed. */
  private async removeUnusedKeys(): Promise<void> {
    const usedKeys = new Set(this.manifest ? [this.manifestKey, ...listShardKeys(this.manifest)] : []);
    const storedKeys = await this.storage.listKeys(this.keyPrefix);
    await this.storage.removeValues(storedKeys.filter((key) => !usedKeys.has(key)));
  }
}

function listShardKeys(manifest: Manifest): string[] {
  return Object.values(manifest.partitions).flatMap(({ shardKeys }) => shardKeys);
}
