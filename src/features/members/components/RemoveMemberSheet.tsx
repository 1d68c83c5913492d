import type { ReactNode } from 'react';

import type { Membership } from '@domain/records';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { ConsequenceList } from '@/features/groups/components/ConsequenceList';
import { useGroupRequest } from '@/features/groups/useGroupRequest';
import { useGroup } from '@/services/session/GroupContext';

export function RemoveMemberSheet({
  member,
  onClose,
}: {
  member: Membership;
  onClose: () => void;
}): ReactNode {
  const { groupId, groupName, groupType } = useGroup();
  const { send, ...requestState } = useGroupRequest({
    groupId,
    callApi: (api) => api.DELETE('/memberships/{id}', { params: { path: { id: member.id } } }),
    successMessage: `${member.displayName} was removed`,
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      {...requestState}
      title={`Remove ${member.displayName}?`}
      message={`They'll need a new invite to come back to ${groupName}.`}
      confirmLabel="Remove member"
      isDestructive
      onConfirm={() => send()}
      onClose={onClose}
    >
      <ConsequenceList
        items={[
          {
            icon: 'lock-closed-outline',
            text: 'Their access and calendar link end',
            isLoss: true,
          },
          groupType === 'rescue' && {
            icon: 'calendar-outline',
            text: 'Their upcoming shifts are cancelled',
            isLoss: true,
          },
          { icon: 'time-outline', text: 'The care they gave stays in the history, with their name' },
        ]}
      />
    </ConfirmSheet>
  );
}
