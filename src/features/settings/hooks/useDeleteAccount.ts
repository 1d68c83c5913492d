import type { UseMutationResult } from '@tanstack/react-query';
import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastContext';
import { createApiClient, readData } from '@/services/api/client';
import { useSession } from '@/services/session/SessionContext';

/** The server removes the user's name from every record that they wrote. */
const DELETION_TIMEOUT_MS = 120_000;

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { connection, engine, signOut } = useSession();
  const showToast = useToast();
  return useMutation({
    async mutationFn() {
      // A running sync would get 401 first, and the sign-in screen would report an expired session.
      engine.stop();
      await readData(createApiClient(connection, DELETION_TIMEOUT_MS).DELETE('/me'));
      await signOut();
    },
    onSuccess: () => showToast({ message: 'Your account has been deleted' }),
    onError: () => engine.start(),
  });
}
