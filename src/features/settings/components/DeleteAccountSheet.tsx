import type { ReactNode } from 'react';
import { useState } from 'react';

import { FORMER_MEMBER_NAME } from '@domain/records';
import { formatCount } from '@domain/text';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { Sheet } from '@/components/modal/Sheet';
import type { Consequence } from '@/features/groups/components/ConsequenceList';
import { ConsequenceList } from '@/features/groups/components/ConsequenceList';
import { DeleteGroupSheet } from '@/features/groups/components/DeleteGroupSheet';
import { TypedConfirmation } from '@/features/groups/components/TypedConfirmation';
import { useUnsentWarning } from '@/features/groups/useUnsentWarning';
import { TransferOwnershipSheet } from '@/features/members/components/TransferOwnershipSheet';
import { describeError } from '@/services/api/errorMessages';
import { useAccount } from '@/services/session/SessionContext';
import type { OwnMembership } from '@/services/sync/AccountStore';

import { useDeleteAccount } from '../hooks/useDeleteAccount';
import { OwnedGroupList } from './OwnedGroupList';

const ERROR_MESSAGES = { owns_groups: 'You still own a group. Transfer or delete it first.' };
const DELETED_DATA: Consequence[] = [
  { icon: 'person-outline', text: 'Your name, e-mail and memberships', isLoss: true },
  { icon: 'calendar-outline', text: 'Your upcoming shifts and calendar links', isLoss: true },
  { icon: 'chatbubble-outline', text: 'Your questions, and notes about you', isLoss: true },
];
const RETAINED_DATA: Consequence[] = [
  {
    icon: 'paw-outline',
    text: `The care, records, photos and notes that you added, marked "${FORMER_MEMBER_NAME}"`,
  },
];

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { memberships } = useAccount();
  const deletion = useDeleteAccount();
  const unsentWarning = useUnsentWarning();
  const [groupToTransfer, setGroupToTransfer] = useState<OwnMembership | null>(null);
  const [groupToDelete, setGroupToDelete] = useState<OwnMembership | null>(null);
  const ownedGroups = memberships.filter(({ role }) => role === 'owner');
  const isBlocked = ownedGroups.length > 0;

  const footer = !isBlocked && (
    <TypedConfirmation
      expectedText="DELETE"
      confirmLabel={deletion.isPending ? 'This can take a minute…' : 'Delete my account'}
      isBusy={deletion.isPending}
      errorMessage={deletion.error && describeError(deletion.error, ERROR_MESSAGES)}
      onConfirm={() => deletion.mutate()}
    />
  );
  return (
    <Sheet title="Delete your account?" subtitle="This can't be undone." onClose={onClose} footer={footer}>
      {isBlocked && (
        <>
          <Notice
            message={`You own ${formatCount(ownedGroups.length, 'group')}. Every group needs an owner, so transfer or delete yours first.`}
          />
          <OwnedGroupList groups={ownedGroups} onTransfer={setGroupToTransfer} onDelete={setGroupToDelete} />
        </>
      )}
      {unsentWarning && <Notice tone="danger" message={unsentWarning} />}
      <StyledText variant="label">What is deleted</StyledText>
      <ConsequenceList items={DELETED_DATA} />
      <StyledText variant="label">What stays with your groups</StyledText>
      <ConsequenceList items={RETAINED_DATA} />
      {groupToTransfer && (
        <TransferOwnershipSheet group={groupToTransfer} onClose={() => setGroupToTransfer(null)} />
      )}
      {groupToDelete && <DeleteGroupSheet group={groupToDelete} onClose={() => setGroupToDelete(null)} />}
    </Sheet>
  );
}
