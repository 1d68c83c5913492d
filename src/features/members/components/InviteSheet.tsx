import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { formatInviteCode, INVITE_LIFETIME_DAYS } from '@domain/inviteCodes';
import type { Role } from '@domain/records';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { useToast } from '@/components/common/ToastContext';
import { Sheet } from '@/components/modal/Sheet';
import { ConsequenceList } from '@/features/groups/components/ConsequenceList';
import { ROLE_PHRASES } from '@/features/groups/groupLabels';
import { describeError } from '@/services/api/errorMessages';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroup } from '@/services/session/GroupContext';

import { useCreateInvite, useRevokeInvite } from '../hooks/useInvites';
import type { Invite } from '../services/memberLabels';
import { buildInviteMessage } from '../services/memberLabels';
import { InviteCodeCard } from './InviteCodeCard';
import { RoleField } from './RoleField';

const REVOCATION_MESSAGES = {
  invite_used: 'Someone has already joined with this code. You can remove them from the member list.',
  not_found: 'This invite has already been revoked.',
};

function describeUse(role: Role): string {
  return role === 'volunteer'
    ? 'Many people can apply with one code, and each needs approval'
    : 'The code works once, for one person';
}

function InviteForm({ onCreate }: { onCreate: (invite: Invite) => void }): ReactNode {
  const group = useGroup();
  const [role, setRole] = useState<Role>(group.groupType === 'rescue' ? 'volunteer' : 'editor');
  const creation = useCreateInvite();
  return (
    <>
      {group.role === 'owner' ? (
        <RoleField value={role} onChange={setRole} />
      ) : (
        <StyledText color="textSecondary">
          You can invite volunteers. Once approved, they can sign up for shifts and see the animals.
        </StyledText>
      )}
      <ConsequenceList
        items={[
          { icon: 'key-outline', text: describeUse(role) },
          { icon: 'time-outline', text: `It's valid for ${INVITE_LIFETIME_DAYS} days, unless you revoke it` },
        ]}
      />
      {creation.error && <Notice tone="danger" message={describeError(creation.error)} />}
      <Button
        label="Create code"
        isBusy={creation.isPending}
        onPress={() => creation.mutate(role, { onSuccess: onCreate })}
      />
    </>
  );
}

function InviteDetails({ invite, onRevoke }: { invite: Invite; onRevoke: () => void }): ReactNode {
  const { groupName } = useGroup();
  const { timezone } = useLocalDay();
  const { sharing } = useDevice();
  const share = useMutation({
    mutationFn: () => sharing.shareText(buildInviteMessage(invite, groupName, timezone)),
  });
  return (
    <>
      <InviteCodeCard invite={invite} />
      <ConsequenceList
        items={[
          { icon: 'phone-portrait-outline', text: 'They sign in to Tendfold and choose "Join with a code"' },
          { icon: 'key-outline', text: describeUse(invite.role) },
        ]}
      />
      {share.isError && <Notice tone="danger" message="Couldn't open sharing. Copy the code instead." />}
      <Button label="Share invite" icon="share-outline" onPress={() => share.mutate()} />
      <Button label="Revoke invite" variant="dangerSoft" onPress={onRevoke} />
    </>
  );
}

type RevocationFormProps = { invite: Invite; onSuccess: () => void; onCancel: () => void };

function RevocationForm({ invite, onSuccess, onCancel }: RevocationFormProps): ReactNode {
  const revocation = useRevokeInvite();
  return (
    <>
      <StyledText color="textSecondary">
        {`${formatInviteCode(invite.code)} stops working, also for anyone you've already sent it to.`}
      </StyledText>
      {revocation.error && (
        <Notice tone="danger" message={describeError(revocation.error, REVOCATION_MESSAGES)} />
      )}
      <Button
        label="Revoke"
        variant="danger"
        isBusy={revocation.isPending}
        onPress={() => revocation.mutate(invite.id, { onSuccess })}
      />
      <Button label="Keep invite" variant="secondary" onPress={onCancel} />
    </>
  );
}

type InviteSheetProps = { initialInvite?: Invite; onCreate?: () => void; onClose: () => void };

/** Shows `initialInvite`, or the form that creates one and then its code. All steps share one sheet, because iOS cannot swap two modals. */
export function InviteSheet({ initialInvite, onCreate, onClose }: InviteSheetProps): ReactNode {
  const [invite, setInvite] = useState(initialInvite);
  const [isRevoking, setIsRevoking] = useState(false);
  const { groupName } = useGroup();
  const showToast = useToast();

  function showCreatedInvite(createdInvite: Invite): void {
    setInvite(createdInvite);
    onCreate?.();
  }

  function finishRevocation(): void {
    onClose();
    showToast({ message: 'Invite revoked' });
  }

  if (invite && isRevoking) {
    return (
      <Sheet title="Revoke this invite?" onClose={onClose}>
        <RevocationForm invite={invite} onSuccess={finishRevocation} onCancel={() => setIsRevoking(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={invite ? `Invite for ${ROLE_PHRASES[invite.role]}` : 'Invite someone'}
      subtitle={`To join ${groupName}`}
      onClose={onClose}
    >
      {invite ? (
        <InviteDetails invite={invite} onRevoke={() => setIsRevoking(true)} />
      ) : (
        <InviteForm onCreate={showCreatedInvite} />
      )}
    </Sheet>
  );
}
