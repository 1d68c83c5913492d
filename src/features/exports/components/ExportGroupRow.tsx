import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { PALETTE, SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';

import { useShareDownload } from '../hooks/useShareDownload';

const TITLE = 'Export group data';

/** Shows its error inline, because the row also appears in a sheet, which covers toasts. */
export function ExportGroupRow({ groupId, groupName }: { groupId: string; groupName: string }): ReactNode {
  const { today } = useLocalDay();
  const { isPreparing, errorMessage, startSharing, cancelSharing } = useShareDownload({
    path: `/groups/${groupId}/export`,
    fileName: `${groupName} ${today}.zip`,
    mimeType: 'application/zip',
  });

  if (isPreparing) {
    return (
      <ListRow
        title={TITLE}
        subtitle="Preparing the file. Stay on this screen until it's ready."
        leading={
          <ActivityIndicator
            aria-label="Preparing the export"
            color={PALETTE.action}
            style={styles.spinner}
          />
        }
        control={
          <IconButton icon="close" label="Cancel the export" color="textSecondary" onPress={cancelSharing} />
        }
      />
    );
  }
  return (
    <View>
      <ListRow
        title={TITLE}
        subtitle="Animals, care and files, as a ZIP"
        leading={<IconCircle icon="share-outline" />}
        hasChevron
        onPress={startSharing}
      />
      {errorMessage ? (
        <View style={styles.error}>
          <Notice tone="danger" message={errorMessage} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 38 },
  error: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
