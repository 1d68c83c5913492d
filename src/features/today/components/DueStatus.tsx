import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { StyledText } from '@/components/common/StyledText';
import { useLocalDay, useTimeOfDay } from '@/services/device/ClockContext';
import { formatTime } from '@/utils/dateFormat';

import { getLateness } from '../services/agendaLabels';
import type { Occurrence } from '../services/agendaTasks';

/** `isHidden` keeps the room that the status takes. */
type DueStatusProps = { occurrence: Occurrence; isHidden?: boolean };

/** How late an open item is, or else its time. */
export function DueStatus({ occurrence, isHidden }: DueStatusProps): ReactNode {
  const lateness = getLateness(occurrence, { date: useLocalDay().today, timeOfDay: useTimeOfDay() });
  return (
    <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
      {lateness && <Badge {...lateness} />}
      {!lateness && occurrence.kind === 'routine' && (
        <StyledText variant="label" color="action" maxFontSizeMultiplier={1.3}>
          {formatTime(occurrence.timeSlot.timeOfDay)}
        </StyledText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
