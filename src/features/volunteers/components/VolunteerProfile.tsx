import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Membership } from '@domain/records';
import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { PALETTE, RADII, SPACE } from '@/constants';
import { MemberAvatar } from '@/features/members/components/MemberAvatar';

import type { AttendanceCounts } from '../services/volunteers';

export function VolunteerProfile({
  volunteer,
  counts,
}: {
  volunteer: Membership;
  counts: AttendanceCounts;
}): ReactNode {
  const { userId, displayName, email } = volunteer;
  const tiles = [
    { label: 'attended', count: counts.attendedCount },
    { label: counts.noShowCount === 1 ? 'no-show' : 'no-shows', count: counts.noShowCount },
    { label: 'upcoming', count: counts.upcomingCount },
  ];
  return (
    <Card tone="cream" style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.avatarRing}>
          <MemberAvatar userId={userId} displayName={displayName} size={52} />
        </View>
        <View style={styles.names}>
          <StyledText role="heading" variant="sheetTitle">
            {displayName}
          </StyledText>
          <StyledText variant="detail" color="warning" selectable maxFontSizeMultiplier={1.5}>
            {email}
          </StyledText>
        </View>
      </View>
      <View style={styles.tiles}>
        {tiles.map(({ label, count }) => (
          <View key={label} accessible style={styles.tile}>
            <StyledText variant="cardTitle">{count}</StyledText>
            <StyledText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {label}
            </StyledText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  avatarRing: { padding: 3, borderRadius: RADII.full, backgroundColor: PALETTE.card },
  names: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADII.input,
    backgroundColor: PALETTE.card,
  },
});
