import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getShiftTitle } from '@domain/shifts';
import { formatCount, joinDetails } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { PALETTE, PRESSED_STYLE, SPACE } from '@/constants';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';

import type { Roster } from '../services/rosters';
import { findUserSignup } from '../services/rosters';
import { CANCELLATION_CLOSED_MESSAGE } from '../services/shiftErrors';
import { formatTimeRange } from '../services/shiftLabels';
import type { ShiftContext } from '../services/shiftState';
import { getShiftBadge, isCancellationClosed, needsVolunteers } from '../services/shiftState';
import { ShiftActionButton } from './ShiftActionButton';
import { SlotProgress } from './SlotProgress';

export function ShiftCard({ roster, context }: { roster: Roster; context: ShiftContext }): ReactNode {
  const navigation = useNavigation();
  const { shift } = roster;
  const ownSignup = findUserSignup(roster, context.userId);
  const stepCount = shift.checklist.length;
  const details = joinDetails([
    formatTimeRange(shift, useLocalDay()),
    stepCount > 0 && formatCount(stepCount, 'step'),
  ]);
  const isHighlighted = needsVolunteers(roster, context.now) && (context.canCoordinate || !ownSignup);
  const openShift = (): void => navigation.navigate('ShiftDetail', { shiftId: shift.id });

  return (
    <Card style={[styles.card, isHighlighted && styles.unfilledCard]}>
      <Touchable onPress={openShift}>
        <View style={styles.row}>
          <View style={styles.titles}>
            <StyledText
              variant="cardTitle"
              color={shift.cancelledAt ? 'textSecondary' : 'text'}
              numberOfLines={3}
            >
              {getShiftTitle(shift)}
            </StyledText>
            <StyledText variant="detail" color="textSecondary">
              {details}
            </StyledText>
          </View>
          {ownSignup && <PendingMark recordId={ownSignup.id} />}
          <Badge {...getShiftBadge(roster, context)} />
        </View>
      </Touchable>
      {!shift.cancelledAt && (
        <View style={styles.row}>
          {/* Widens the touch target; screen readers use the button above. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={openShift}
            style={({ pressed }) => [styles.growing, pressed && PRESSED_STYLE]}
          >
            <SlotProgress roster={roster} />
          </Pressable>
          {/* The key resets the button's state when the list recycles this card. */}
          <ShiftActionButton key={shift.id} roster={roster} context={context} size="pill" />
        </View>
      )}
      {isCancellationClosed(roster, context) && (
        <StyledText variant="detail" color="textSecondary">
          {CANCELLATION_CLOSED_MESSAGE}
        </StyledText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md, paddingVertical: 14 },
  unfilledCard: { borderColor: PALETTE.warningMarker },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  // Its width follows its text, so the badge moves below a long or enlarged title.
  titles: { flexGrow: 1, flexShrink: 1 },
  growing: { flexGrow: 1, flexBasis: 110 },
});
