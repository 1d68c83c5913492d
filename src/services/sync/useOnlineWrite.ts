import type { UseMutationResult } from '@tanstack/react-query';
import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastContext';
import type { ApiClient } from '@/services/api/client';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

/** A write that is never queued. It stays pending until the group's records show it, and then toasts `successMessage`. */
export function useOnlineWrite<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<unknown>,
  successMessage: string,
): UseMutationResult<unknown, Error, Variables> {
  const { api, engine } = useSession();
  const { groupId } = useGroup();
  const showToast = useToast();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    async onSuccess() {
      // The write has succeeded, and the sync loop repeats a failed pull.
      await engine.pullGroup(groupId).catch(() => undefined);
      showToast({ message: successMessage });
    },
  });
}
