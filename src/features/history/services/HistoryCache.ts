import type { DateString } from '@domain/dates';
import type { MonthString } from '@domain/months';
import type { Completion } from '@domain/records';
import type { ApiSchemas } from '@/services/api/client';
import type { Shard } from '@/services/sync/shards';
import { decodeShard, encodeShards } from '@/services/sync/shards';
import type { UserStorage } from '@/services/sync/UserStorage';
import { getGroupKeyPrefix } from '@/services/sync/UserStorage';

const FORMAT_VERSION = 1;

type HistoryPage = ApiSchemas['HistoryPage'];
type PageManifest = { nextCursor: MonthString | null; shardKeys: string[] };
export type DatedCareTotals = ApiSchemas['CareTotals'] & { beforeDate: DateString };

/** The history pages and totals that the user has seen, kept for reading offline. */
export class HistoryCache {
  private readonly rootPrefix: string;
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: UserStorage,
    groupId: string,
  ) {
    this.rootPrefix = `${getGroupKeyPrefix(groupId)}history/`;
    this.keyPrefix = `${this.rootPrefix}v${FORMAT_VERSION}/`;
  }

  /** The manifest is written last, so a page with a missing shard reads as not cached. */
  async savePage(
    animalId: string,
    month: MonthString,
    { completions, nextCursor }: HistoryPage,
  ): Promise<void> {
    const shards = encodeShards('completions', completions).map((json, shardIndex): [string, string] => [
      `${this.keyPrefix}${animalId}/shards/${month}-${shardIndex}`,
      json,
    ]);
    const manifest: PageManifest = { nextCursor, shardKeys: shards.map(([key]) => key) };
    await this.storage.writeJsonTexts(shards);
    await this.storage.writeValue(this.getPagePrefix(animalId) + month, manifest);
  }

  async loadPage(animalId: string, month: MonthString): Promise<HistoryPage | null> {
    const manifest = await this.storage.readValue<PageManifest>(this.getPagePrefix(animalId) + month);
    if (!manifest) return null;
    const shards = await this.storage.readValues<Shard>(manifest.shardKeys);
    if (!shards.every((shard) => shard !== null)) return null;
    return { completions: shards.flatMap(decodeShard) as Completion[], nextCursor: manifest.nextCursor };
  }

  /** The latest cached month before `month`. */
  async findEarlierMonth(animalId: string, month: MonthString): Promise<MonthString | null> {
    const pagePrefix = this.getPagePrefix(animalId);
    const months = (await this.storage.listKeys(pagePrefix)).map((key) => key.slice(pagePrefix.length));
    return months.sort().findLast((cachedMonth) => cachedMonth < month) ?? null;
  }

  saveTotals(animalId: string, totals: DatedCareTotals): Promise<void> {
    return this.storage.writeValue(this.getTotalsKey(animalId), totals);
  }

  loadTotals(animalId: string): Promise<DatedCareTotals | null> {
    return this.storage.readValue(this.getTotalsKey(animalId));
  }

  /** Also removes the values of other format versions. */
  async removeAnimals(shouldRemove: (animalId: string) => boolean): Promise<void> {
    const keys = await this.storage.listKeys(this.rootPrefix);
    await this.storage.removeValues(
      keys.filter(
        (key) =>
          !key.startsWith(this.keyPrefix) ||
          shouldRemove(key.slice(this.keyPrefix.length).split('/')[0] ?? ''),
      ),
    );
  }

  private getPagePrefix(animalId: string): string {
    return `${this.keyPrefix}${animalId}/pages/`;
  }

  private getTotalsKey(animalId: string): string {
    return `${this.keyPrefix}${animalId}/totals`;
  }
}
