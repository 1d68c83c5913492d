import type { ReactNode } from 'react';
import { useState } from 'react';

import { getFormerOwnerRole } from '@domain/ownership';
import type { Membership } from '@domain/records';
import { joinDetails } from '@domain/text';
import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { LoadingState } from '@/components/layout/LoadingScreen';
import { Sheet } from '@/components/modal/Sheet';
import { ConsequenceList } from '@/features/groups/components/ConsequenceList';
import { ROLE_PHRASES } from '@/features/groups/groupLabels';
import { useRecordsOfGroup } from '@/features/groups/useRecordsOfGroup';
import { useSession } from '@/services/session/SessionContext';
import type { OwnMembership } from '@/services/sync/AccountStore';
import { useIsOffline } from '@/services/sync/hooks';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';

import { MEMBER_ERROR_MESSAGES } from '../services/memberLabels';
import { listActiveMembers } from '../services/memberList';
import { MemberList } from './MemberList';

type TransferConfirmationProps = { group: OwnMembership; recipient: Membership; onClose: () => void };

function TransferConfirmation({ group, recipient, onClose }: TransferConfirmationProps): ReactNode {
  const { id, displayName } = recipient;
  const { send, isBusy, errorMessage } = useOnlineWrite({
    groupId: group.groupId,
    callApi: (api) => api.POST('/memberships/{id}/transfer-ownership', { params: { path: { id } } }),
    successMessage: `${displayName} now owns ${group.groupName}`,
    errorMessages: MEMBER_ERROR_MESSAGES,
    onSuccess: onClose,
  });
  return (
    <>
      <ConsequenceList
        items={[
          { icon: 'ribbon-outline', text: `${displayName} will manage members and can delete the group` },
          { icon: 'person-outline', text: `You become ${ROLE_PHRASES[getFormerOwnerRole(group.groupType)]}` },
          { icon: 'alert-circle-outline', text: 'Only the new owner can hand it back', isLoss: true },
        ]}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label="Transfer ownership" isBusy={isBusy} onPress={() => send()} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}

type RecipientListProps = { candidates?: Membership[]; onSelect: (member: Membership) => void };

function RecipientList({ candidates, onSelect }: RecipientListProps): ReactNode {
  const { engine } = useSession();
  const isOffline = useIsOffline();
  if (!candidates) {
    const failure = {
      title: "Couldn't load the members",
      message: 'This needs a connection.',
      onRetry: () => engine.start(),
    };
    return <LoadingState failure={isOffline ? failure : undefined} />;
  }
  if (candidates.length === 0) {
    return (
      <BlankState
        icon="people-outline"
        title="Nobody else is here yet"
        message="Invite someone from Members in this group's settings. Once they join, you can hand it over."
      />
    );
  }
  return <MemberList members={candidates} onSelect={onSelect} />;
}

type TransferOwnershipSheetProps = {
  group: OwnMembership;
  initialRecipient?: Membership;
  onClose: () => void;
};

export function TransferOwnershipSheet({
  group,
  initialRecipient,
  onClose,
}: TransferOwnershipSheetProps): ReactNode {
  const [recipient, setRecipient] = useState(initialRecipient);
  const records = useRecordsOfGroup(group.groupId);
  const candidates = records && listActiveMembers(records.memberships).filter(({ id }) => id !== group.id);
  return (
    <Sheet
      title={recipient ? `Make ${recipient.displayName} the owner?` : 'Choose the new owner'}
      subtitle={joinDetails([group.groupName, recipient?.email])}
      isFullHeight={!recipient && Boolean(candidates?.length)}
      onClose={onClose}
    >
      {recipient ? (
        <TransferConfirmation group={group} recipient={recipient} onClose={onClose} />
      ) : (
        <RecipientList candidates={candidates} onSelect={setRecipient} />
      )}
    </Sheet>
  );
}
