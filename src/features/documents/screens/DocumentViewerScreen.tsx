import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ViewerFrame } from '@/features/files/components/ViewerFrame';
import { ZoomableImage } from '@/features/files/components/ZoomableImage';
import { getDocumentPath } from '@/services/api/filePaths';
import { useGroupRecords } from '@/services/sync/hooks';

import { useDocumentActions } from '../hooks/useDocumentActions';

/** Shows a document that is an image. */
export function DocumentViewerScreen({ route }: StaticScreenProps<{ documentId: string }>): ReactNode {
  const document = useGroupRecords().documents.get(route.params.documentId);
  const { downloadingId, shareDocument } = useDocumentActions();
  if (!document) return <MissingRecordScreen recordName="document" />;

  const shareButton = (
    <IconButton
      icon="share-outline"
      label="Share"
      color="textOnAction"
      isDisabled={downloadingId !== null}
      onPress={() => shareDocument(document)}
    />
  );
  return (
    <ViewerFrame title={document.fileName} action={shareButton}>
      <ZoomableImage path={getDocumentPath(document.id)} label={document.fileName} />
    </ViewerFrame>
  );
}
