import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { StyledText } from '@/components/common/StyledText';
import { formatTime } from '@/utils/dateFormat';

import { useLateness } from '../hooks/useLateness';
import type { Occurrence } from '../services/agendaTasks';

/** `isHidden` keeps the status in the layout. */
type DueStatusProps = { occurrence: Occurrence; isHidden?: boolean };

/** How late an open item is, or else its time. */
export function DueStatus({ occurrence, isHidden }: DueStatusProps): ReactNode {
  const lateness = useLateness(occurrence);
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
