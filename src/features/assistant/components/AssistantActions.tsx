import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { formatCount } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { useToast } from '@/components/common/ToastContext';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { readData } from '@/services/api/client';
import { describeError } from '@/services/api/errorMessages';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { useIsCompact } from '@/utils/useIsCompact';

import type { Conversation } from '../hooks/useConversation';
import { useUpdateConversation } from '../hooks/useConversation';

const LOW_QUESTION_COUNT = 5;

function ClearHistorySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useSession();
  const { groupId, groupName } = useGroup();
  const updateConversation = useUpdateConversation();
  const deletion = useMutation({
    async mutationFn() {
      await readData(api.DELETE('/groups/{groupId}/assistant', { params: { path: { groupId } } }));
      await updateConversation(() => ({ messages: [], hasMore: false }));
    },
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title="Clear your history?"
      message={`Your questions and answers at ${groupName} will be deleted. The animals' records stay as they are.`}
      confirmLabel="Clear history"
      isDestructive
      isBusy={deletion.isPending}
      errorMessage={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}

/** The header's count of remaining questions, and its menu. */
export function AssistantActions({ conversation }: { conversation: Conversation }): ReactNode {
  const { engine } = useSession();
  const showToast = useToast();
  const isCompact = useIsCompact();
  const [openSheet, setOpenSheet] = useState<'menu' | 'clearHistory' | null>(null);
  const withdrawal = useMutation({
    mutationFn: () => engine.accountStore.update({ hasAssistantConsent: false }),
    onSuccess: () => showToast({ message: 'The assistant is off' }),
    onError: (error) => showToast({ message: describeError(error) }),
  });
  const { remainingQuestionCount, messages } = conversation;
  const countText = formatCount(remainingQuestionCount, 'question');

  return (
    <>
      <Badge
        label={`${isCompact ? remainingQuestionCount : countText} left`}
        tone={remainingQuestionCount <= LOW_QUESTION_COUNT ? 'warning' : 'action'}
      />
      <IconButton icon="ellipsis-horizontal" label="Assistant options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title="Assistant"
          subtitle={`${countText} left today`}
          items={[
            messages.length > 0 && {
              label: 'Clear history',
              description: 'Only you can see your questions',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('clearHistory'),
            },
            {
              label: 'Turn off the assistant',
              description: 'For you, in all your groups',
              icon: 'power-outline',
              onPress: () => withdrawal.mutate(),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'clearHistory' && <ClearHistorySheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
