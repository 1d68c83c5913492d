import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Role } from '@domain/records';
import { readData } from '@/services/api/client';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { useGroupRecords, useIsOffline } from '@/services/sync/hooks';

import type { Invite } from '../services/memberLabels';

const getQueryKey = (groupId: string): string[] => ['invites', groupId];

/** Invites are not synced, so they are fetched again when someone joins or the connection returns. */
export function useInvites(): UseQueryResult<Invite[]> {
  const { api } = useSession();
  const { groupId } = useGroup();
  const { memberships } = useGroupRecords();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: getQueryKey(groupId),
    queryFn: async () =>
      (await readData(api.GET('/groups/{groupId}/invites', { params: { path: { groupId } } }))).invites,
  });
  const { refetch } = query;
  useEffect(() => {
    if (!isOffline) void refetch({ cancelRefetch: false });
  }, [memberships, isOffline, refetch]);
  return query;
}

function useRefreshInvites(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { groupId } = useGroup();
  return () => queryClient.invalidateQueries({ queryKey: getQueryKey(groupId) });
}

export function useCreateInvite(): UseMutationResult<Invite, Error, Role> {
  const { api } = useSession();
  const { groupId } = useGroup();
  return useMutation({
    mutationFn: (role: Role) =>
      readData(api.POST('/groups/{groupId}/invites', { params: { path: { groupId } }, body: { role } })),
    onSuccess: useRefreshInvites(),
  });
}

export function useRevokeInvite(): UseMutationResult<unknown, Error, string> {
  const { api } = useSession();
  return useMutation({
    mutationFn: (id: string) => readData(api.DELETE('/invites/{id}', { params: { path: { id } } })),
    onSettled: useRefreshInvites(),
  });
}
