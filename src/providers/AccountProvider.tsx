import type { ReactNode } from 'react';

import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { GroupContext } from '@/services/session/GroupContext';
import { AccountContext, useSession } from '@/services/session/SessionContext';
import type { Account } from '@/services/sync/AccountStore';
import { useIsOffline, useLocalValue } from '@/services/sync/hooks';
import { QUERY_KEYS } from '@/services/sync/queryKeys';

import { useSyncLifecycle } from './useSyncLifecycle';

/** Starts sync, and provides the account and the selected group once the account is known. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { engine } = useSession();
  const account = useLocalValue<Account>(QUERY_KEYS.account);
  const selectedGroupId = useLocalValue<string | null>(QUERY_KEYS.selectedGroupId);
  const isOffline = useIsOffline();
  useSyncLifecycle(engine);

  if (!account) {
    return (
      <LoadingScreen
        failure={
          isOffline
            ? {
                title: "Can't reach Tendfold",
                message: 'Connect once to load your account.',
                onRetry: () => engine.start(),
              }
            : undefined
        }
      />
    );
  }
  const membership = account.memberships.find(
    ({ groupId, status }) => groupId === selectedGroupId && status === 'active',
  );
  return (
    <AccountContext value={account}>
      <GroupContext value={membership ?? null}>{children}</GroupContext>
    </AccountContext>
  );
}
