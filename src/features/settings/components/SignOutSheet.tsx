import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { useUnsentWarning } from '@/features/groups/useUnsentWarning';
import { useSession } from '@/services/session/SessionContext';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { signOut } = useSession();
  const unsentWarning = useUnsentWarning();
  const { mutate, isPending } = useMutation({ mutationFn: signOut });
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Your records and reminders leave this phone until you sign in again."
      confirmLabel={unsentWarning ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive={unsentWarning !== null}
      isBusy={isPending}
      onConfirm={() => mutate()}
      onClose={onClose}
    >
      {unsentWarning && <Notice tone="danger" message={unsentWarning} />}
    </ConfirmSheet>
  );
}
