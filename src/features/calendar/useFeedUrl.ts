import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/client';
import { readData } from '@/services/api/client';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

const TOKEN_PATH = '/groups/{groupId}/calendar-token';

const getQueryKey = (groupId: string): string[] => ['calendarFeedUrl', groupId];

async function regenerateUrl(api: ApiClient, groupId: string): Promise<string> {
  return (await readData(api.POST(TOKEN_PATH, { params: { path: { groupId } } }))).url;
}

/** Creates the URL on first use. It is not cached, because another phone can regenerate it. */
export function useFeedUrl(): UseQueryResult<string> {
  const { api } = useSession();
  const { groupId } = useGroup();
  return useQuery({
    queryKey: getQueryKey(groupId),
    gcTime: 0,
    async queryFn() {
      const { url } = await readData(api.GET(TOKEN_PATH, { params: { path: { groupId } } }));
      return url ?? regenerateUrl(api, groupId);
    },
  });
}

export function useFeedUrlRegeneration(): UseMutationResult<string, Error, void> {
  const { api } = useSession();
  const { groupId } = useGroup();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(groupId);
  return useMutation({
    mutationFn: () => regenerateUrl(api, groupId),
    onSuccess: (url) => queryClient.setQueryData(queryKey, url),
    // The request may have succeeded with its response lost, which would leave a revoked URL on screen.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
