import type { GroupRequest } from './useGroupRequest';
import { useGroupRequest } from './useGroupRequest';

/** Ends the user's own membership or application. */
export function useLeaveGroup(groupId: string, successMessage: string): GroupRequest<void> {
  return useGroupRequest({
    groupId,
    callApi: (api) => api.DELETE('/groups/{groupId}/membership', { params: { path: { groupId } } }),
    successMessage,
  });
}
