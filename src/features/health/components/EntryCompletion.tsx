import type { ReactNode } from 'react';
import { useState } from 'react';

import { getMemberName } from '@domain/groupRecords';
import type { Animal, HealthEntry } from '@domain/records';
import { Notice } from '@/components/common/Notice';
import { CompletedItemSheet } from '@/features/today/components/CompletedItemSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatDate } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import { findEntryCompletion } from '../services/entryLabels';

/** Says who resolved the entry's due date, and opens the sheet that corrects or unchecks it. */
export function EntryCompletion({ entry, animal }: { entry: HealthEntry; animal: Animal }): ReactNode {
  const records = useGroupRecords();
  const { today, timezone } = useLocalDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const completion = findEntryCompletion(records, entry);
  if (!completion) return null;

  const isDone = completion.status === 'done';
  const dateText = formatDate(toDeviceLocalTime(completion.completedAt, timezone).date, today);
  return (
    <>
      <Notice
        tone={isDone ? 'success' : 'warning'}
        icon={isDone ? 'checkmark-circle' : 'remove-circle'}
        message={`Follow-up ${isDone ? 'done' : 'skipped'} by ${getMemberName(records, completion.completedBy)} on ${dateText}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CompletedItemSheet completion={completion} animal={animal} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
