import type { ApiClient, ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';
import { createTaskQueue } from '@/utils/async';

import type { UserStorage } from './UserStorage';

export type Account = ApiSchemas['Account'];
export type OwnMembership = ApiSchemas['OwnMembership'];

const ACCOUNT_KEY = 'account';

/** The cached result of `GET /me`. Requests run in order, so an older response never replaces a newer one. */
export class AccountStore {
  account: Account | null = null;
  private isSaved = true;
  private isClosed = false;
  private readonly runExclusively = createTaskQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly storage: UserStorage,
    private readonly onChange: (account: Account, previousAccount: Account | null) => Promise<void>,
  ) {}

  get hasPendingMembership(): boolean {
    return this.account?.memberships.some(({ status }) => status === 'pending') ?? false;
  }

  async load(): Promise<void> {
    const account = await this.storage.readValue<Account>(ACCOUNT_KEY);
    if (account) await this.publish(account);
  }

  refresh(): Promise<Account> {
    return this.request(() => readData(this.api.GET('/me')));
  }

  update(changes: ApiSchemas['UserUpdate']): Promise<Account> {
    return this.request(() => readData(this.api.PATCH('/me', { body: changes })));
  }

  /** Removes the cached account. A request that is still in progress stores nothing. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.storage.removeValues([ACCOUNT_KEY]);
  }

  private request(fetchAccount: () => Promise<Account>): Promise<Account> {
    return this.runExclusively(async () => {
      const account = await fetchAccount();
      if (this.isClosed) return account;
      const isChanged = JSON.stringify(account) !== JSON.stringify(this.account);
      if (isChanged) await this.publish(account);
      if (isChanged || !this.isSaved) await this.save(account);
      return account;
    });
  }

  /** On a full disk the account stays in memory, and the next request tries again. */
  private async save(account: Account): Promise<void> {
    this.isSaved = await this.storage.writeEssentialValue(ACCOUNT_KEY, account).then(
      () => true,
      () => false,
    );
  }

  private async publish(account: Account): Promise<void> {
    const previousAccount = this.account;
    this.account = account;
    await this.onChange(account, previousAccount);
  }
}
