import type { ReactNode } from 'react';
import { createContext, useCallback, useState } from 'react';

import { useRequiredContext } from '@/utils/useRequiredContext';

import { DeleteAccountSheet } from './DeleteAccountSheet';

const AccountDeletionContext = createContext<(() => void) | null>(null);

export function useOpenAccountDeletion(): () => void {
  return useRequiredContext(AccountDeletionContext, 'AccountDeletionContext');
}

/** Holds the sheet outside the navigator, which remounts when the selected group is transferred or deleted. */
export function AccountDeletionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  return (
    <AccountDeletionContext value={openSheet}>
      {children}
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </AccountDeletionContext>
  );
}
