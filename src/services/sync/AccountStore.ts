import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient, ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';
import { createTaskQueue } from '@/utils/async';

import { QUERY_KEYS } from './queryKeys';
import type { UserStorage } from './UserStorage';

export type Account = ApiSchemas['Account'];
export type OwnMembership = ApiSchemas['OwnMembership'];

const ACCOUNT_KEY = 'account';

/** The cached result of `GET /me`. Requests run in order, so an older response never replaces a newer one. */
export class AccountStore {
  account: Account | null = null;
  private readonly runExclusively = createTaskQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly storage: UserStorage,
    private readonly queryClient: QueryClient,
    private readonly onChange: (account: Account) => Promise<void>,
  ) {}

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

  private request(fetchAccount: () => Promise<Account>): Promise<Account> {
    return this.runExclusively(async () => {
      const account = await fetchAccount();
      if (JSON.stringify(account) === JSON.stringify(this.account)) return account;
      await this.publish(account);
      await this.storage.writeValue(ACCOUNT_KEY, account);
      return account;
    });
  }

  private async publish(account: Account): Promise<void> {
    this.account = account;
    await this.onChange(account);
    this.queryClient.setQueryData(QUERY_KEYS.account, account);
  }
}
