import type { OnlineWrite } from '@/services/sync/useOnlineWrite';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

/** Ends the user's own membership or application. */
export function useLeaveGroup(groupId: string, successMessage: string): OnlineWrite<void> {
  return useOnlineWrite({
    groupId,
    callApi: (api) => api.DELETE('/groups/{groupId}/membership', { params: { path: { groupId } } }),
    successMessage,
    errorMessages: { owner_required: 'A group needs an owner. Transfer ownership first.' },
  });
}
