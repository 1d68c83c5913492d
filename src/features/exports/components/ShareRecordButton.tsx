import type { ReactNode } from 'react';

import type { Animal } from '@domain/records';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';

import { useShareDownload } from '../hooks/useShareDownload';

export function ShareRecordButton({ animal }: { animal: Animal }): ReactNode {
  const { isPreparing, errorMessage, startSharing, cancelSharing } = useShareDownload({
    path: `/animals/${animal.id}/record.pdf`,
    fileName: `${animal.name} record.pdf`,
    mimeType: 'application/pdf',
  });
  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} onDismiss={cancelSharing} /> : null}
      <Button
        label={isPreparing ? 'Preparing the record…' : 'Share record as PDF'}
        variant="secondary"
        icon="document-outline"
        isBusy={isPreparing}
        onPress={startSharing}
      />
    </>
  );
}
