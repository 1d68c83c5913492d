import type { KeyValueStorage } from '@/services/device/storage';

/** JSON values under one user's key prefix. Sign-out removes everything under it. */
export class UserStorage {
  private readonly prefix: string;
  private isPurged = false;

  /** `listEvictions` returns the steps that free space, least harmful first. */
  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly listEvictions: () => (() => Promise<void>)[] = () => [],
  ) {
    this.prefix = `user/${userId}/`;
  }

  /** A missing or corrupt value is null. */
  async readValues<Value>(keys: string[]): Promise<(Value | null)[]> {
    const texts = await this.storage.getItems(keys.map((key) => this.prefix + key));
    return texts.map((text) => {
      try {
        return JSON.parse(text ?? 'null') as Value | null;
      } catch {
        return null;
      }
    });
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    return (await this.readValues<Value>([key]))[0] ?? null;
  }

  async writeJsonTexts(entries: [key: string, json: string][]): Promise<void> {
    // A request that finishes after sign-out must not store anything again.
    if (this.isPurged) return;
    await this.storage.setItems(entries.map(([key, json]) => [this.prefix + key, json]));
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeJsonTexts([[key, JSON.stringify(value)]]);
  }

  /** For a value that matters more than the cache: on a full disk, evicts cached data until it fits. */
  async writeEssentialValue(key: string, value: unknown): Promise<void> {
    for (const evictData of this.listEvictions()) {
      try {
        return await this.writeValue(key, value);
      } catch {
        await evictData();
      }
    }
    return this.writeValue(key, value);
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    return (await this.storage.listKeys(this.prefix + keyPrefix)).map((key) => key.slice(this.prefix.length));
  }

  removeValues(keys: string[]): Promise<void> {
    return this.storage.removeItems(keys.map((key) => this.prefix + key));
  }

  async removeByPrefix(keyPrefix: string): Promise<void> {
    await this.removeValues(await this.listKeys(keyPrefix));
  }

  /** Removes the group's values that the server can supply again. */
  async removeGroupCache(groupId: string): Promise<void> {
    const keys = await this.listKeys(getGroupKeyPrefix(groupId));
    await this.removeValues(keys.filter((key) => !key.startsWith(getOwnDataKeyPrefix(groupId))));
  }

  purge(): Promise<void> {
    this.isPurged = true;
    return this.removeByPrefix('');
  }
}

/** For cached values. They are removed on a full disk, and when the session or the membership ends. */
export function getGroupKeyPrefix(groupId: string): string {
  return `groups/${groupId}/`;
}

/** For what the user entered, such as drafts. It is removed when the membership ends, and outlasts an expired session. */
export function getOwnDataKeyPrefix(groupId: string): string {
  return `${getGroupKeyPrefix(groupId)}own/`;
}
