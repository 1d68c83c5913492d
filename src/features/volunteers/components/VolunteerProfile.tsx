import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Membership } from '@domain/records';
import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { COLORS, RADIUS, SPACING } from '@/constants';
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
          <StyledText variant="detail" color="warning" selectable>
            {email}
          </StyledText>
        </View>
      </View>
      <View style={styles.tiles}>
        {tiles.map(({ label, count }) => (
          <View key={label} accessible style={styles.tile}>
            <StyledText variant="cardTitle">{count}</StyledText>
            <StyledText variant="caption" color="textSecondary">
              {label}
            </StyledText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatarRing: { padding: 3, borderRadius: RADIUS.full, backgroundColor: COLORS.card },
  names: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: COLORS.card,
  },
});
