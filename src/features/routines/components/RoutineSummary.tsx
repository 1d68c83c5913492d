import type { ReactNode } from 'react';
import { useMemo } from 'react';

import { describeSchedule } from '@domain/routineSummary';
import type { RoutineDetails } from '@domain/schedule';
import { formatCount } from '@domain/text';
import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { countCorrectedOverdueItems, countNewRoutineOverdueItems } from '../services/overdueCounts';
import type { RoutineFormValues } from '../services/routineForm';
import { toRoutineSettings } from '../services/routineForm';
import { describeNextDates, DEVICE_SUMMARY_FORMAT } from '../services/routineLabels';

/** `existing` is the routine being edited. */
type RoutineSummaryProps = { values: RoutineFormValues; existing?: RoutineDetails };

export function RoutineSummary({ values, existing }: RoutineSummaryProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const { startDate } = values;
  const correctedOverdueCount = useMemo(
    () =>
      existing && startDate !== existing.routine.startDate
        ? countCorrectedOverdueItems(records, existing.routine, startDate, today)
        : 0,
    [records, existing, startDate, today],
  );
  const { active = true, resumeDate = null } = existing?.latestRevision ?? {};
  const rule = { ...toRoutineSettings(values), active, resumeDate };
  const isIncomplete =
    (rule.recurrence === 'weekly' && rule.weekdays.length === 0) ||
    (rule.recurrence === 'everyNDays' && !rule.intervalDays);
  if (isIncomplete) return null;

  const overdueCount = existing ? correctedOverdueCount : countNewRoutineOverdueItems(values, today);
  const lines = [
    describeNextDates(rule, startDate, today),
    overdueCount > 0 && `This start date makes ${formatCount(overdueCount, 'item')} overdue.`,
    existing && startDate === existing.routine.startDate && 'Changes apply from today, not to earlier days.',
  ];

  return (
    <Card tone="cream">
      <StyledText variant="controlStrong" aria-live="polite">
        {describeSchedule(rule, startDate, DEVICE_SUMMARY_FORMAT)}
        <StyledText variant="detail" color="warning">{`\n${lines.filter(Boolean).join('\n')}`}</StyledText>
      </StyledText>
    </Card>
  );
}
