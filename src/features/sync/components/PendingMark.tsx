import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useGroup } from '@/services/session/GroupContext';
import { useIsOffline } from '@/services/sync/hooks';
import { QUERY_KEYS } from '@/services/sync/queryKeys';

import { useDelayedFlag } from '../hooks/useDelayedFlag';

/** A write is usually sent sooner than this, and then no mark flashes. */
const DISPLAY_DELAY_MS = 1_000;

function DelayedMark(): ReactNode {
  const isOffline = useIsOffline();
  const isOverdue = useDelayedFlag(true, DISPLAY_DELAY_MS);
  if (!isOffline && !isOverdue) return null;
  return (
    <View accessible role="img" aria-label="Not sent yet">
      <Icon name="cloud-upload-outline" size={18} color="warning" />
    </View>
  );
}

/** Marks a record that has a change which is saved only on this phone. */
export function PendingMark({ recordId }: { recordId: string }): ReactNode {
  const { data: isPending } = useQuery({
    queryKey: QUERY_KEYS.getPendingRecordIds(useGroup().groupId),
    queryFn: skipToken,
    select: (recordIds: ReadonlySet<string>) => recordIds.has(recordId),
  });
  return isPending ? <DelayedMark key={recordId} /> : null;
}
