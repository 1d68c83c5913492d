import type { ReactNode } from 'react';

import { formatCount } from '@domain/text';
import { CardList } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { Sheet } from '@/components/modal/Sheet';
import { ExportGroupRow } from '@/features/exports/components/ExportGroupRow';
import { listActiveMembers } from '@/features/members/services/memberList';
import type { OwnMembership } from '@/services/sync/AccountStore';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

import { useRecordsOfGroup } from '../useRecordsOfGroup';
import { ConsequenceList } from './ConsequenceList';
import { TypedConfirmation } from './TypedConfirmation';

/** The server deletes every record of the group before it responds. */
const DELETION_TIMEOUT_MS = 120_000;

type DeleteGroupSheetProps = { group: OwnMembership; onClose: () => void };

export function DeleteGroupSheet({ group, onClose }: DeleteGroupSheetProps): ReactNode {
  const { groupId, groupName } = group;
  const records = useRecordsOfGroup(groupId);
  const animalCount = records?.animals.size ?? 0;
  const otherMemberCount = records ? listActiveMembers(records.memberships).length - 1 : 0;
  const { send, ...requestState } = useOnlineWrite({
    groupId,
    callApi: (api) => api.DELETE('/groups/{groupId}', { params: { path: { groupId } } }),
    successMessage: `${groupName} was deleted`,
    timeoutMs: DELETION_TIMEOUT_MS,
    onSuccess: onClose,
  });

  const footer = (
    <TypedConfirmation
      {...requestState}
      expectedText={groupName}
      confirmLabel="Delete group for good"
      onConfirm={() => send()}
    />
  );
  return (
    <Sheet
      title={`Delete ${groupName}?`}
      subtitle={requestState.isBusy ? 'A large group can take a minute.' : "This can't be undone."}
      onClose={onClose}
      footer={footer}
    >
      <ConsequenceList
        items={[
          animalCount > 0 && {
            icon: 'paw-outline',
            text: `The whole history of ${formatCount(animalCount, 'animal')} is deleted`,
            isLoss: true,
          },
          { icon: 'trash-outline', text: 'All records, photos and documents are deleted', isLoss: true },
          otherMemberCount > 0 && {
            icon: 'people-outline',
            text: `${formatCount(otherMemberCount, 'other member loses', 'other members lose')} access`,
            isLoss: true,
          },
        ]}
      />
      <StyledText variant="label">Keep a copy first</StyledText>
      <CardList>
        <ExportGroupRow groupId={groupId} groupName={groupName} />
      </CardList>
    </Sheet>
  );
}
