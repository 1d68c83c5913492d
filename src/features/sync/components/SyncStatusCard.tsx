import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { usePullToRefresh } from '@/services/sync/usePullToRefresh';

import type { SyncStatus } from '../services/syncLabels';
import { describeSyncStatus, STORAGE_FULL_MESSAGE } from '../services/syncLabels';

function getExplanation({ isOffline, pendingWrites, failures }: SyncStatus): string {
  if (isOffline)
    return "Keep working. Your changes are sent when there's signal. Until then, you and the others can't see each other's check-offs.";
  if (pendingWrites.length > 0) return "They're safe on this phone, even if you close Tendfold.";
  if (failures.length > 0) return "The others can't see what's listed below. Everything else is saved.";
  return 'The others can see all your changes, and your records open here without signal.';
}

export function SyncStatusCard({ status }: { status: SyncStatus }): ReactNode {
  const { refreshing, onRefresh } = usePullToRefresh();
  const { title, icon, tone } = describeSyncStatus(status);
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <IconCircle icon={icon} tone={tone} size={52} />
          <View aria-live="polite" style={styles.titles}>
            <StyledText role="heading" variant="cardTitle">
              {title}
            </StyledText>
            {status.lastSyncText ? (
              <StyledText variant="detail" color="textSecondary">
                {status.lastSyncText}
              </StyledText>
            ) : null}
          </View>
        </View>
        <StyledText color="textSecondary">{getExplanation(status)}</StyledText>
        <Button
          label="Sync now"
          icon="sync"
          variant="secondary"
          isBusy={refreshing}
          onPress={() => onRefresh()}
        />
      </Card>
      {status.isStorageFull && <Notice message={STORAGE_FULL_MESSAGE} icon="phone-portrait-outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md, paddingVertical: SPACE.sm },
  card: { gap: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
