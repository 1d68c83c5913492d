import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Membership } from '@domain/records';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { SPACE } from '@/constants';
import { MemberAvatar } from '@/features/members/components/MemberAvatar';
import { useLocalDay } from '@/services/device/ClockContext';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';
import { formatRelativeDay } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

const ERROR_MESSAGES = {
  offline: 'Connect to answer an application.',
  not_an_applicant: 'This application has already been answered or withdrawn.',
};

type ApplicantRowProps = { applicant: Membership; onApprove: () => void };

/** A pending applicant, a rejected one who can still be approved, or one who has just been approved. */
export function ApplicantRow({ applicant, onApprove }: ApplicantRowProps): ReactNode {
  const { id, userId, displayName, email, status, joinedAt } = applicant;
  const { today, timezone } = useLocalDay();
  const [isRejecting, setIsRejecting] = useState(false);
  const options = { params: { path: { id } } };
  const approval = useOnlineWrite({
    callApi: (api) => api.POST('/memberships/{id}/approve', options),
    successMessage: `${displayName} can now sign up for shifts`,
    errorMessages: ERROR_MESSAGES,
  });
  const rejection = useOnlineWrite({
    callApi: (api) => api.POST('/memberships/{id}/reject', options),
    successMessage: 'Application rejected',
    errorMessages: ERROR_MESSAGES,
    onSuccess: () => setIsRejecting(false),
  });
  const applicationDay = formatRelativeDay(toDeviceLocalTime(joinedAt, timezone).date, today);

  function approveApplicant(): void {
    if (status === 'pending') onApprove();
    approval.send();
  }

  return (
    <>
      <ListRow
        title={displayName}
        subtitle={`${email}\nApplied ${applicationDay}`}
        leading={<MemberAvatar userId={userId} displayName={displayName} />}
      />
      <View style={styles.footer}>
        {approval.errorMessage && <Notice tone="danger" message={approval.errorMessage} />}
        {status === 'active' ? (
          <Notice tone="success" icon="checkmark-circle-outline" message="Approved" />
        ) : (
          <View style={styles.buttons}>
            {status === 'pending' && (
              <Button
                label="Reject"
                accessibilityLabel={`Reject ${displayName}`}
                variant="outline"
                size="pill"
                isDisabled={approval.isBusy}
                onPress={() => setIsRejecting(true)}
                style={styles.button}
              />
            )}
            <Button
              label="Approve"
              accessibilityLabel={`Approve ${displayName}`}
              variant={status === 'pending' ? 'primary' : 'secondary'}
              size="pill"
              isBusy={approval.isBusy}
              onPress={approveApplicant}
              style={styles.button}
            />
          </View>
        )}
      </View>
      {isRejecting && (
        <ConfirmSheet
          title={`Reject ${displayName}?`}
          message="They'll be sent an e-mail and can't see the group. You can still approve them later."
          confirmLabel="Reject application"
          isDestructive
          isBusy={rejection.isBusy}
          errorMessage={rejection.errorMessage}
          onConfirm={() => rejection.send()}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 14, paddingBottom: SPACE.md, gap: SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
