import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useEffect, useRef, useState } from 'react';

import { Notice } from '@/components/common/Notice';
import { useToast } from '@/components/common/ToastContext';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import type { ConflictNotice as StoredNotice } from '@/services/sync/ConflictStore';
import { useGroupRecords, useLocalValue } from '@/services/sync/hooks';
import { QUERY_KEYS } from '@/services/sync/queryKeys';
import type { CompletionConflict } from '@/services/sync/writes/writeDefinition';

import { describeConflict, getConflictTitle, summarizeConflicts } from '../services/conflictLabels';
import { ConflictSheet } from './ConflictSheet';

/** The notice is at the top of Today, which the user may have scrolled past or left. */
function useConflictToast(conflictCount: number): void {
  const showToast = useToast();
  const previousCount = useRef(conflictCount);
  useEffect(() => {
    if (conflictCount > previousCount.current)
      showToast({ message: 'Someone else checked that off first. See the top of Today.' });
    previousCount.current = conflictCount;
  }, [conflictCount, showToast]);
}

function ConflictSummary({
  conflicts,
}: {
  conflicts: [CompletionConflict, ...CompletionConflict[]];
}): ReactNode {
  const { engine } = useSession();
  const { groupId } = useGroup();
  const records = useGroupRecords();
  const localDay = useLocalDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate } = useMutation({ mutationFn: () => engine.conflictStore.dismiss(groupId) });
  const dismissNotice = (): void => mutate();

  if (conflicts.length === 1) {
    const message = `${getConflictTitle(records, conflicts[0])}\n${describeConflict(conflicts[0], localDay)}`;
    return <Notice tone="danger" icon="people-outline" message={message} onDismiss={dismissNotice} />;
  }
  return (
    <>
      <Notice
        tone="danger"
        icon="people-outline"
        message={summarizeConflicts(conflicts)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConflictSheet
          conflicts={conflicts}
          onDismiss={dismissNotice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Shows the selected group's check-offs that lost to another member's, until the user dismisses them. */
export function ConflictNotice(): ReactNode {
  const { groupId } = useGroup();
  const conflicts = (useLocalValue<StoredNotice[]>(QUERY_KEYS.conflictNotices) ?? [])
    .filter((notice) => notice.groupId === groupId)
    .flatMap((notice) => notice.conflicts);
  useConflictToast(conflicts.length);
  const [firstConflict, ...otherConflicts] = conflicts;
  return firstConflict ? <ConflictSummary conflicts={[firstConflict, ...otherConflicts]} /> : null;
}
