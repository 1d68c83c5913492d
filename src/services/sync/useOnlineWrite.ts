import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastContext';
import type { ApiClient } from '@/services/api/client';
import { createApiClient, readData } from '@/services/api/client';
import type { ErrorMessages } from '@/services/api/errorMessages';
import { describeError } from '@/services/api/errorMessages';
import { useOptionalGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

type OnlineWriteOptions<Input> = {
  /** Defaults to the selected group. */
  groupId?: string;
  callApi: (api: ApiClient, input: Input) => Parameters<typeof readData>[0];
  successMessage: string;
  errorMessages?: ErrorMessages;
  timeoutMs?: number;
  /** Both callbacks also run when the write's result has unmounted the caller. */
  onSuccess?: () => void;
  onError?: (errorMessage: string) => void;
};

export type OnlineWrite<Input> = {
  send: (input: Input) => void;
  /** Rejects when the write fails. */
  sendAsync: (input: Input) => Promise<void>;
  isBusy: boolean;
  errorMessage: string | null;
};

/** A write that is never queued. It stays busy until the phone shows its result, and then toasts `successMessage`. */
export function useOnlineWrite<Input = void>(options: OnlineWriteOptions<Input>): OnlineWrite<Input> {
  const selectedGroup = useOptionalGroup();
  const {
    groupId = selectedGroup?.groupId,
    callApi,
    successMessage,
    errorMessages,
    onSuccess,
    onError,
  } = options;
  const { connection, engine } = useSession();
  const showToast = useToast();
  const { mutate, mutateAsync, isPending, error } = useMutation({
    async mutationFn(input: Input) {
      await readData(callApi(createApiClient(connection, options.timeoutMs), input));
      // The write is committed, so a failed refresh is not its failure. The sync loop retries.
      await Promise.allSettled([engine.accountStore.refresh(), groupId && engine.pullGroup(groupId)]);
    },
    onSuccess() {
      onSuccess?.();
      showToast({ message: successMessage });
    },
    onError: (cause) => onError?.(describeError(cause, errorMessages)),
  });
  return {
    send: mutate,
    sendAsync: mutateAsync,
    isBusy: isPending,
    errorMessage: error && describeError(error, errorMessages),
  };
}
