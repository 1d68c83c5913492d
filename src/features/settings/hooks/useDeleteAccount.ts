import type { UseMutationResult } from '@tanstack/react-query';
import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastContext';
import { readData } from '@/services/api/client';
import { useSession } from '@/services/session/SessionContext';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, engine, signOut } = useSession();
  const showToast = useToast();
  return useMutation({
    async mutationFn() {
      // A running sync would get 401 first, and the sign-in screen would report an expired session.
      engine.stop();
      await readData(api.DELETE('/me'));
      await signOut();
    },
    onSuccess: () => showToast({ message: 'Your account has been deleted' }),
    onError: () => engine.start(),
  });
}
