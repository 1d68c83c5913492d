import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatInviteCode } from '@domain/inviteCodes';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';

import type { Invite } from '../services/memberLabels';
import { describeExpiry } from '../services/memberLabels';

export function InviteCodeCard({ invite }: { invite: Invite }): ReactNode {
  const { today, timezone } = useLocalDay();
  const code = formatInviteCode(invite.code);
  const copying = useMutation({ mutationFn: () => setStringAsync(code) });
  return (
    <Card tone="cream" style={styles.card}>
      <StyledText selectable variant="screenTitle" maxFontSizeMultiplier={1.2} style={styles.code}>
        {code}
      </StyledText>
      <StyledText variant="detailMedium" color="warning" isCentered>
        {describeExpiry(invite, today, timezone)}
      </StyledText>
      <Button
        label={copying.data ? 'Copied' : 'Copy code'}
        icon={copying.data ? 'checkmark' : 'copy-outline'}
        variant="outline"
        size="pill"
        onPress={() => copying.mutate()}
      />
      {copying.isError && <Notice tone="danger" message="Couldn't copy the code. Share it instead." />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.xs },
  code: { letterSpacing: 3 },
});
