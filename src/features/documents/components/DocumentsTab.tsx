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

import { useDocumentActions } from '../hooks/useDocumentActions';
import { AddDocumentButton } from './AddDocumentButton';
import { DocumentRow } from './DocumentRow';
import { DeleteDocumentSheet, RenameDocumentSheet } from './DocumentSheets';

type OpenSheet = { type: 'menu' | 'rename' | 'delete'; document: AnimalDocument };

export function DocumentsTab({ animal, header }: AnimalTabProps): ReactNode {
  const records = useGroupRecords();
  const canEdit = usePermission('editRecords');
  const { downloadingId, shareDocument, openDocument } = useDocumentActions();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const documents = [...listByAnimal(records.documents, animal.id)].sort((first, second) =>
    compareAscending(second.uploadedAt, first.uploadedAt),
  );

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
            title="No documents"
            message={
              canEdit
                ? 'Vet papers, adoption forms and test results are kept here.'
                : 'Only editors can add documents.'
            }
          />
        }
        renderItem={({ item: document, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === documents.length - 1}>
            <DocumentRow
              document={document}
              isDownloading={document.id === downloadingId}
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
