import { createContext } from 'react';

import type { ApiClient, ApiConnection } from '@/services/api/client';
import type { Account } from '@/services/sync/AccountStore';
import type { SyncEngine } from '@/services/sync/SyncEngine';
import { useRequiredContext } from '@/utils/useRequiredContext';

export type Session = {
  userId: string;
  connection: ApiConnection;
  api: ApiClient;
  engine: SyncEngine;
  /** Revokes the token and removes everything of this user from the phone, unsent writes included. */
  signOut: () => Promise<void>;
};

export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
