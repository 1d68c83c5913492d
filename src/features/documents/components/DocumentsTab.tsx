import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { compareAscending } from '@domain/dates';
import { getMemberName, listByAnimal } from '@domain/groupRecords';
import type { AnimalDocument } from '@domain/records';
import { BlankState } from '@/components/common/BlankState';
import { CardSegment } from '@/components/common/Card';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { SPACE } from '@/constants';
import type { AnimalTabProps } from '@/features/animals/components/AnimalTabFrame';
import { AnimalTabFrame } from '@/features/animals/components/AnimalTabFrame';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { useShareDocument } from '../hooks/useShareDocument';
import { AddDocumentButton } from './AddDocumentButton';
import { DocumentRow } from './DocumentRow';
import { DeleteDocumentSheet, RenameDocumentSheet } from './DocumentSheets';

type OpenSheet = { type: 'menu' | 'rename' | 'delete'; document: AnimalDocument };

export function DocumentsTab({ animal, header }: AnimalTabProps): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const canEdit = usePermission('editRecords');
  const sharing = useShareDocument();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const documents = [...listByAnimal(records.documents, animal.id)].sort((first, second) =>
    compareAscending(second.uploadedAt, first.uploadedAt),
  );

  function shareDocument(document: AnimalDocument): void {
    if (!sharing.isPending) sharing.mutate(document);
  }

  function openDocument(document: AnimalDocument): void {
    if (document.mimeType === 'application/pdf') shareDocument(document);
    else navigation.navigate('DocumentViewer', { documentId: document.id });
  }

  return (
    <AnimalTabFrame animal={animal} footer={canEdit && <AddDocumentButton animalId={animal.id} />}>
      <FlashList
        data={documents}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <BlankState
            icon="folder-open-outline"
            title="No documents yet"
            message={
              canEdit
                ? 'Keep vet papers, adoption forms and test results where everyone can find them.'
                : 'Documents appear here once an editor adds them.'
            }
          />
        }
        renderItem={({ item: document, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === documents.length - 1}>
            <DocumentRow
              document={document}
              isDownloading={sharing.isPending && sharing.variables.id === document.id}
              onOpen={() => openDocument(document)}
              onOpenMenu={() => setSheet({ type: 'menu', document })}
            />
          </CardSegment>
        )}
      />
      {sheet?.type === 'menu' && (
        <MenuSheet
          title={sheet.document.fileName}
          subtitle={`Added by ${getMemberName(records, sheet.document.uploadedBy)}`}
          items={[
            { label: 'Share', icon: 'share-outline', onPress: () => shareDocument(sheet.document) },
            canEdit && {
              label: 'Rename',
              description: 'Change its name or kind',
              icon: 'create-outline',
              onPress: () => setSheet({ ...sheet, type: 'rename' }),
            },
            canEdit && {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setSheet({ ...sheet, type: 'delete' }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'rename' && <RenameDocumentSheet document={sheet.document} onClose={closeSheet} />}
      {sheet?.type === 'delete' && <DeleteDocumentSheet document={sheet.document} onClose={closeSheet} />}
    </AnimalTabFrame>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.sm, paddingBottom: SPACE.md } });
