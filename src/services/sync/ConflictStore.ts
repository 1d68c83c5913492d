import type { QueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from './queryKeys';
import type { UserStorage } from './UserStorage';
import type { CompletionConflict } from './writes/writeDefinition';

const KEY_PREFIX = 'conflicts/';

export type ConflictNotice = { writeId: string; groupId: string; conflicts: CompletionConflict[] };

/** Keeps the check-offs that lost to another member until the user dismisses them. */
export class ConflictStore {
  notices: ConflictNotice[] = [];

  constructor(
    private readonly storage: UserStorage,
    private readonly queryClient: QueryClient,
  ) {}

  async load(): Promise<void> {
    const storedNotices = await this.storage.readValues<ConflictNotice>(
      await this.storage.listKeys(KEY_PREFIX),
    );
    this.setNotices(storedNotices.filter((notice) => notice !== null));
  }

  async add(notice: ConflictNotice): Promise<void> {
    await this.storage.writeEssentialValue(KEY_PREFIX + notice.writeId, notice);
    this.setNotices([...this.notices.filter(({ writeId }) => writeId !== notice.writeId), notice]);
  }

  async dismiss(groupId: string): Promise<void> {
    const dismissedNotices = this.notices.filter((notice) => notice.groupId === groupId);
    await this.storage.removeValues(dismissedNotices.map(({ writeId }) => KEY_PREFIX + writeId));
    this.setNotices(this.notices.filter((notice) => !dismissedNotices.includes(notice)));
  }

  private setNotices(notices: ConflictNotice[]): void {
    this.notices = notices;
    this.queryClient.setQueryData(QUERY_KEYS.conflictNotices, notices);
  }
}
