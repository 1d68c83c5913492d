import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { SPACE } from '@/constants';
import type { OwnMembership } from '@/services/sync/AccountStore';

import { useLeaveGroup } from '../useLeaveGroup';
import type { Consequence } from './ConsequenceList';
import { ConsequenceList } from './ConsequenceList';
import { GroupTypeAvatar } from './GroupTypeAvatar';

const APPROVAL_STEPS: Consequence[] = [
  { icon: 'checkmark-circle', text: 'Your application has been sent' },
  { icon: 'hourglass-outline', text: "You'll get an e-mail when a coordinator decides" },
  { icon: 'calendar-outline', text: 'Once approved, you can see the animals and sign up for shifts' },
];

type ApplicationProps = { application: OwnMembership };

function PendingDetails({ application: { groupId, groupName } }: ApplicationProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { send, ...requestState } = useLeaveGroup(groupId, 'Application withdrawn');
  return (
    <>
      <ConsequenceList items={APPROVAL_STEPS} />
      <Button
        label="Withdraw application"
        variant="outline"
        size="pill"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          {...requestState}
          title="Withdraw your application?"
          message={`To apply to ${groupName} again, you'll need an invite code.`}
          confirmLabel="Withdraw"
          cancelLabel="Keep waiting"
          isDestructive
          onConfirm={() => send()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RejectedDetails({ application }: ApplicationProps): ReactNode {
  const { send, isBusy, errorMessage } = useLeaveGroup(application.groupId, 'Application dismissed');
  return (
    <>
      <StyledText color="textSecondary">
        Your application wasn’t approved this time. Thank you for offering to help.
      </StyledText>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label="Dismiss" variant="outline" size="pill" isBusy={isBusy} onPress={() => send()} />
    </>
  );
}

/** The user's pending or rejected application to a rescue. */
export function ApplicationCard({ application }: ApplicationProps): ReactNode {
  const isPending = application.status === 'pending';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <GroupTypeAvatar type={application.groupType} />
        <View style={styles.titles}>
          <StyledText variant="cardTitle">{application.groupName}</StyledText>
          {isPending ? (
            <Badge label="Waiting for approval" tone="warning" />
          ) : (
            <Badge label="Not approved" tone="neutral" />
          )}
        </View>
      </View>
      {isPending ? (
        <PendingDetails application={application} />
      ) : (
        <RejectedDetails application={application} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs },
});
