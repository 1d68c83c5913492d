import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getShiftTitle } from '@domain/shifts';
import { joinDetails } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatLongDay } from '@/utils/dateFormat';

import type { Roster } from '../services/rosters';
import { formatDuration, formatTimeRange, getLocalPeriod } from '../services/shiftLabels';
import type { ShiftContext } from '../services/shiftState';
import { getShiftBadge } from '../services/shiftState';
import { SlotProgress } from './SlotProgress';

export function ShiftSummary({ roster, context }: { roster: Roster; context: ShiftContext }): ReactNode {
  const { shift } = roster;
  const localDay = useLocalDay();
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.titleRow]}>
        <StyledText role="heading" variant="sheetTitle" maxFontSizeMultiplier={1.4} style={styles.title}>
          {getShiftTitle(shift)}
        </StyledText>
        <Badge {...getShiftBadge(roster, context)} />
      </View>
      <View style={styles.row}>
        <IconCircle icon="calendar-outline" size={44} />
        <View style={styles.period}>
          <StyledText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
            {formatLongDay(getLocalPeriod(shift, localDay).start.date)}
          </StyledText>
          <StyledText color="textSecondary" maxFontSizeMultiplier={1.5}>
            {joinDetails([formatTimeRange(shift, localDay), formatDuration(shift)])}
          </StyledText>
        </View>
      </View>
      {!shift.cancelledAt && <SlotProgress roster={roster} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.md },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.xs },
  title: { flexShrink: 1 },
  period: { flex: 1 },
});
