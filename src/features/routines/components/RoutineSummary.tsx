import type { ReactNode } from 'react';

import { addDays, listDates } from '@domain/dates';
import { OVERDUE_WINDOW_DAYS } from '@domain/limits';
import type { RoutineSettings } from '@domain/records';
import { isScheduledOn } from '@domain/recurrence';
import { describeSchedule } from '@domain/routineSummary';
import { formatCount } from '@domain/text';
import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { useLocalDay } from '@/services/device/ClockContext';

import type { RoutineFormValues } from '../services/routineForm';
import { toRoutineSettings } from '../services/routineForm';
import { describeNextDates, DEVICE_SUMMARY_FORMAT } from '../services/routineLabels';

type RoutineSummaryProps = {
  values: RoutineFormValues;
  pauseState: Pick<RoutineSettings, 'active' | 'resumeDate'>;
  /** True when saving sets the start date, and so decides which earlier days are due. */
  setsStartDate: boolean;
};

export function RoutineSummary({ values, pauseState, setsStartDate }: RoutineSummaryProps): ReactNode {
  const { today } = useLocalDay();
  const rule = { ...toRoutineSettings(values), active: pauseState.active, resumeDate: pauseState.resumeDate };
  const isIncomplete =
    (rule.recurrence === 'weekly' && rule.weekdays.length === 0) ||
    (rule.recurrence === 'everyNDays' && !rule.intervalDays);
  if (isIncomplete) return null;

  const overdueDates = listDates(addDays(today, -OVERDUE_WINDOW_DAYS), addDays(today, -1)).filter((date) =>
    isScheduledOn(rule, values.startDate, date),
  );
  const overdueCount = overdueDates.length * values.timeSlots.length * values.animalIds.length;
  const lines = [
    describeNextDates(rule, values.startDate, today),
    setsStartDate &&
      overdueCount > 0 &&
      `Starting in the past adds ${formatCount(overdueCount, 'overdue item')}.`,
    !setsStartDate && 'Changes apply from today, not to earlier days.',
  ];

  return (
    <Card tone="cream">
      <StyledText variant="controlStrong" aria-live="polite">
        {describeSchedule(rule, values.startDate, DEVICE_SUMMARY_FORMAT)}
        <StyledText variant="detail" color="warning">{`\n${lines.filter(Boolean).join('\n')}`}</StyledText>
      </StyledText>
    </Card>
  );
}
