import type { UseMutationResult } from '@tanstack/react-query';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import type { ApiSchemas } from '@/services/api/client';
import { createApiClient, readData } from '@/services/api/client';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

import { getConversationKey, useUpdateConversation } from './useConversation';

/** Time for the network and for gathering records, on top of the model's own timeout. */
const TIMEOUT_MARGIN_MS = 15_000;

/** A retry repeats `id`, so that an answer whose response was lost costs no second question. */
type Question = { id: string; question: string };

export function useAskQuestion(
  modelTimeoutMs: number,
): UseMutationResult<ApiSchemas['AssistantAnswer'], Error, Question> {
  const { connection, engine } = useSession();
  const { groupId } = useGroup();
  const queryClient = useQueryClient();
  const updateConversation = useUpdateConversation();

  return useMutation({
    mutationFn(question: Question) {
      const api = createApiClient(connection, modelTimeoutMs + TIMEOUT_MARGIN_MS);
      return readData(api.POST('/assistant', { body: { groupId, ...question } }));
    },
    async onSuccess({ remainingQuestionCount, ...message }) {
      // A cited record that has not reached this phone would look deleted. The answer shows even if this fails.
      if (message.citedRecordIds.length > 0) await Promise.allSettled([engine.pullGroup(groupId)]);
      await updateConversation(({ messages }) => ({
        remainingQuestionCount,
        messages: [message, ...messages.filter(({ id }) => id !== message.id)],
      }));
      AccessibilityInfo.announceForAccessibility(message.answer);
    },
    onError() {
      // The quota, the consent or the server's configuration may have changed elsewhere.
      void Promise.allSettled([
        queryClient.invalidateQueries({ queryKey: getConversationKey(groupId) }),
        engine.accountStore.refresh(),
      ]);
    },
  });
}
