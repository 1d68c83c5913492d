import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { describeSyncStatus } from '../services/syncLabels';

export function SyncStatusRow(): ReactNode {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { title, icon, tone } = describeSyncStatus(status);
  return (
    <ListRow
      title="Sync"
      subtitle={[title, status.lastSyncText].filter(Boolean).join('\n')}
      leading={<IconCircle icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
