import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useOptionalGroup } from '@/services/session/GroupContext';
import { useLocalValue } from '@/services/sync/hooks';
import { QUERY_KEYS } from '@/services/sync/queryKeys';

import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { describeFailureCount, describeSyncStatus, STORAGE_FULL_MESSAGE } from '../services/syncLabels';

/** An ordinary check-off is sent sooner than this, so no banner shifts the list under the user's finger. */
const SENDING_DISPLAY_DELAY_MS = 5_000;

/** Renders nothing while everything is saved. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { isOffline, isStorageFull, pendingWrites, failures, lastSyncText } = status;
  const group = useOptionalGroup();
  const removedGroupName = useLocalValue<string | null>(QUERY_KEYS.removedGroupName);
  const isSendingSlowly = useDelayedFlag(pendingWrites.length > 0, SENDING_DISPLAY_DELAY_MS);
  const { title, icon, tone } = describeSyncStatus(status);
  const message = pendingWrites.length === 0 && lastSyncText ? `${title}. ${lastSyncText}.` : `${title}.`;
  const openSyncScreen = (): void => navigation.navigate('SyncStatus');

  return (
    <>
      {removedGroupName && !group ? (
        <Notice
          message={`You no longer have access to ${removedGroupName}. Its records were removed from this phone.`}
          icon="information-circle-outline"
          tone="action"
        />
      ) : null}
      {(isOffline || isSendingSlowly) && (
        <Notice message={message} icon={icon} tone={tone} onPress={openSyncScreen} />
      )}
      {failures.length > 0 && (
        <Notice
          message={`${describeFailureCount(failures.length)}.`}
          tone="danger"
          onPress={openSyncScreen}
        />
      )}
      {isStorageFull && <Notice message={STORAGE_FULL_MESSAGE} icon="phone-portrait-outline" />}
    </>
  );
}
