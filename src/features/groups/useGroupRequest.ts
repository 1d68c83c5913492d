import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastContext';
import type { ApiClient } from '@/services/api/client';
import { readData } from '@/services/api/client';
import { describeError } from '@/services/api/errorMessages';
import { useSession } from '@/services/session/SessionContext';

const ERROR_MESSAGES = {
  not_found: 'This person is no longer in the group.',
  member_inactive: 'This person is no longer in the group.',
  owner_required: 'A group needs an owner. Transfer ownership first.',
};

type GroupRequestOptions<Input> = {
  groupId: string;
  callApi: (api: ApiClient, input: Input) => Parameters<typeof readData>[0];
  successMessage: string;
  onSuccess?: () => void;
};

export type GroupRequest<Input> = {
  send: (input: Input) => void;
  isBusy: boolean;
  errorMessage: string | null;
};

/** An online-only change to a group or its members. It succeeds once the phone shows the result. */
export function useGroupRequest<Input = void>({
  groupId,
  callApi,
  successMessage,
  onSuccess,
}: GroupRequestOptions<Input>): GroupRequest<Input> {
  const { api, engine } = useSession();
  const showToast = useToast();
  const { mutate, isPending, error } = useMutation({
    async mutationFn(input: Input) {
      await readData(callApi(api, input));
      // The change is committed, so a failed refresh is not its failure. The sync loop retries.
      await Promise.allSettled([engine.accountStore.refresh(), engine.pullGroup(groupId)]);
    },
    onSuccess() {
      onSuccess?.();
      showToast({ message: successMessage });
    },
  });
  return { send: mutate, isBusy: isPending, errorMessage: error && describeError(error, ERROR_MESSAGES) };
}
