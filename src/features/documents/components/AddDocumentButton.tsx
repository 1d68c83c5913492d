import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { LIMITS } from '@domain/limits';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';
import { formatFileSize } from '@/features/files/services/fileMessages';
import type { LocalFile } from '@/services/device/fileTransfer';

import { describeSizeProblem } from '../services/documentForm';

export function AddDocumentButton({ animalId }: { animalId: string }): ReactNode {
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function openUploadForm([file]: LocalFile[]): void {
    if (!file) return;
    const problem = describeSizeProblem(file);
    setErrorMessage(problem);
    if (!problem) navigation.navigate('DocumentUpload', { animalId, file });
  }

  return (
    <>
      {errorMessage && (
        <Notice tone="danger" message={errorMessage} onDismiss={() => setErrorMessage(null)} />
      )}
      <Button label="Add document" icon="add" onPress={() => setIsPicking(true)} />
      {isPicking && (
        <FileSourceSheet
          title="Add a document"
          subtitle={`A PDF or an image, up to ${formatFileSize(LIMITS.documentBytes)}`}
          maxCount={1}
          draft={{ purpose: 'document', animalId }}
          onPick={openUploadForm}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
