import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { AnimalDocument, DocumentKind } from '@domain/records';
import { joinDetails } from '@domain/text';
import { IconButton } from '@/components/common/IconButton';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import type { Tone } from '@/constants';
import { PALETTE } from '@/constants';
import { formatFileSize } from '@/features/files/services/fileMessages';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatDate } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import { DOCUMENT_KIND_LABELS } from '../services/documentForm';

const TONES_BY_KIND: Record<DocumentKind, Tone> = { vet: 'success', adoption: 'warning', other: 'action' };

type DocumentRowProps = {
  document: AnimalDocument;
  isDownloading: boolean;
  onOpen: () => void;
  onOpenMenu: () => void;
};

export function DocumentRow({ document, isDownloading, onOpen, onOpenMenu }: DocumentRowProps): ReactNode {
  const { today, timezone } = useLocalDay();
  const { fileName, kind, mimeType, sizeBytes, uploadedAt } = document;
  const uploadDate = formatDate(toDeviceLocalTime(uploadedAt, timezone).date, today);
  const icon = mimeType === 'application/pdf' ? 'document-text-outline' : 'image-outline';
  return (
    <ListRow
      title={fileName}
      subtitle={joinDetails([DOCUMENT_KIND_LABELS[kind], uploadDate, formatFileSize(sizeBytes)])}
      leading={<IconCircle icon={icon} tone={TONES_BY_KIND[kind]} />}
      trailing={isDownloading && <ActivityIndicator aria-label="Downloading" color={PALETTE.action} />}
      control={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${fileName}`}
          size={20}
          color="textSecondary"
          onPress={onOpenMenu}
        />
      }
      onPress={onOpen}
    />
  );
}
