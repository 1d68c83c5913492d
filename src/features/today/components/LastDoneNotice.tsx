import type { ReactNode } from 'react';

import { addDays } from '@domain/dates';
import { getMemberName, listRecentCompletions } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS } from '@domain/limits';
import { Notice } from '@/components/common/Notice';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { formatAuthorAndTime } from '../services/agendaLabels';

type LastDoneNoticeProps = { routineId: string; animalId: string };

/** Searches the completions that the phone holds. Skipped items do not count. */
export function LastDoneNotice({ routineId, animalId }: LastDoneNoticeProps): ReactNode {
  const records = useGroupRecords();
  const localDay = useLocalDay();
  const lastDone = listRecentCompletions(records, animalId).find(
    (completion) => completion.routineId === routineId && completion.status === 'done',
  );
  const startDate = records.routines.get(routineId)?.startDate ?? localDay.today;
  const isNewRoutine = startDate >= addDays(localDay.today, -OVERDUE_WINDOW_DAYS);
  const notDoneMessage = isNewRoutine
    ? 'Not done before'
    : `Not done in the last ${OVERDUE_WINDOW_DAYS} days`;
  const message = lastDone
    ? `Last done ${formatAuthorAndTime(getMemberName(records, lastDone.completedBy), lastDone, localDay)}`
    : notDoneMessage;
  return <Notice tone="action" icon="time-outline" message={message} />;
}
