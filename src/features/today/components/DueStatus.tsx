import type { ReactNode } from 'react';

import { Badge } from '@/components/common/Badge';
import { StyledText } from '@/components/common/StyledText';
import { useLocalDay, useTimeOfDay } from '@/services/device/ClockContext';
import { formatTime } from '@/utils/dateFormat';

import { getLateness } from '../services/agendaLabels';
import type { Occurrence } from '../services/agendaTasks';

/** How late an open item is, or else its time. */
export function DueStatus({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const lateness = getLateness(occurrence, { date: useLocalDay().today, timeOfDay: useTimeOfDay() });
  if (lateness) return <Badge {...lateness} />;
  if (occurrence.kind === 'health') return null;
  return (
    <StyledText variant="label" color="action" maxFontSizeMultiplier={1.3}>
      {formatTime(occurrence.timeSlot.timeOfDay)}
    </StyledText>
  );
}
