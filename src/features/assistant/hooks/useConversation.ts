import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { useIsOffline } from '@/services/sync/hooks';
import { getGroupKeyPrefix } from '@/services/sync/UserStorage';

const STORED_MESSAGE_COUNT = 30;

export type Conversation = ApiSchemas['AssistantConversation'];
export type Message = ApiSchemas['AssistantMessage'];
type ConversationUpdate = (conversation: Conversation) => Partial<Conversation>;

export function getConversationKey(groupId: string): string[] {
  return ['assistant', groupId];
}

/** The user's conversation in the selected group. Its latest messages are kept on the phone for reading offline. */
export function useConversation(): UseQueryResult<Conversation> {
  const { api, engine } = useSession();
  const { groupId } = useGroup();
  const { today } = useLocalDay();
  const queryClient = useQueryClient();
  const storageKey = `${getGroupKeyPrefix(groupId)}assistant`;
  const query = useQuery({
    queryKey: getConversationKey(groupId),
    queryFn: ({ signal }) =>
      readData(api.GET('/groups/{groupId}/assistant', { params: { path: { groupId } }, signal })),
    enabled: !useIsOffline(),
  });
  const conversation = query.data;

  useEffect(() => {
    // The server holds the conversation, so a storage failure loses nothing.
    const ignoreError = (): void => undefined;
    if (conversation) {
      const messages = conversation.messages.slice(0, STORED_MESSAGE_COUNT);
      engine.storage.writeValue(storageKey, { ...conversation, messages, hasMore: false }).catch(ignoreError);
      return;
    }
    engine.storage.readValue<Conversation>(storageKey).then((stored) => {
      if (stored)
        queryClient.setQueryData<Conversation>(getConversationKey(groupId), (current) => current ?? stored);
    }, ignoreError);
  }, [conversation, engine, groupId, queryClient, storageKey]);

  // The number of remaining questions resets with the date.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: getConversationKey(groupId) }, { cancelRefetch: false });
  }, [groupId, queryClient, today]);

  return query;
}

/** The returned function cancels a running fetch first, whose older result would undo the update. */
export function useUpdateConversation(): (update: ConversationUpdate) => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = getConversationKey(useGroup().groupId);
  return async (update) => {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Conversation>(
      queryKey,
      (current) => current && { ...current, ...update(current) },
    );
  };
}

/** Appends the page of messages that precedes the given message ID. */
export function useLoadEarlierMessages(): UseMutationResult<Conversation, Error, string | undefined> {
  const { api } = useSession();
  const { groupId } = useGroup();
  const updateConversation = useUpdateConversation();
  return useMutation({
    mutationFn: (before: string | undefined) =>
      readData(api.GET('/groups/{groupId}/assistant', { params: { path: { groupId }, query: { before } } })),
    onSuccess: (page, before) =>
      updateConversation(({ messages }) =>
        messages.at(-1)?.id === before
          ? { messages: [...messages, ...page.messages], hasMore: page.hasMore }
          : {},
      ),
  });
}
