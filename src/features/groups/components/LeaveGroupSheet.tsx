import type { ReactNode } from 'react';

import { hasPermission } from '@domain/permissions';
import { Notice } from '@/components/common/Notice';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import type { OwnMembership } from '@/services/sync/AccountStore';

import { useLeaveGroup } from '../useLeaveGroup';
import { useUnsentWarning } from '../useUnsentWarning';
import { ConsequenceList } from './ConsequenceList';

type LeaveGroupSheetProps = { group: OwnMembership; onClose: () => void };

export function LeaveGroupSheet({ group, onClose }: LeaveGroupSheetProps): ReactNode {
  const { send, ...requestState } = useLeaveGroup(group.groupId, `You left ${group.groupName}`);
  const unsentWarning = useUnsentWarning(group.groupId);
  return (
    <ConfirmSheet
      {...requestState}
      title={`Leave ${group.groupName}?`}
      message="You'll need a new invite to come back."
      confirmLabel="Leave group"
      isDestructive
      onConfirm={() => send()}
      onClose={onClose}
    >
      <ConsequenceList
        items={[
          {
            icon: 'phone-portrait-outline',
            text: 'Its records and reminders leave this phone',
            isLoss: true,
          },
          group.groupType === 'rescue' &&
            hasPermission(group.role, 'joinShifts') && {
              icon: 'calendar-outline',
              text: 'Your upcoming shifts are cancelled',
              isLoss: true,
            },
          { icon: 'time-outline', text: 'The care you gave stays in its history, with your name' },
        ]}
      />
      {unsentWarning && <Notice tone="danger" message={unsentWarning} />}
    </ConfirmSheet>
  );
}
