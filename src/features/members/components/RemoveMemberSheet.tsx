import type { ReactNode } from 'react';

import { hasPermission } from '@domain/permissions';
import type { Membership } from '@domain/records';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { ConsequenceList } from '@/features/groups/components/ConsequenceList';
import { useGroup } from '@/services/session/GroupContext';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

import { MEMBER_ERROR_MESSAGES } from '../services/memberLabels';

type RemoveMemberSheetProps = { member: Membership; onClose: () => void; onRemove?: () => void };

export function RemoveMemberSheet({
  member,
  onClose,
  onRemove = onClose,
}: RemoveMemberSheetProps): ReactNode {
  const { groupName, groupType } = useGroup();
  const { send, ...requestState } = useOnlineWrite({
    callApi: (api) => api.DELETE('/memberships/{id}', { params: { path: { id: member.id } } }),
    successMessage: `${member.displayName} was removed`,
    errorMessages: MEMBER_ERROR_MESSAGES,
    onSuccess: onRemove,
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
          groupType === 'rescue' &&
            hasPermission(member.role, 'joinShifts') && {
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
