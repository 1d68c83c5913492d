import { useEffect, useRef, useState } from 'react';

import { useToast } from '@/components/common/ToastContext';
import { useFileWrite } from '@/features/files/hooks/useFileWrite';
import { UPLOAD_MESSAGES } from '@/features/files/services/fileMessages';
import { describeError } from '@/services/api/errorMessages';
import { uploadToApi } from '@/services/api/transfers';
import { useDevice } from '@/services/device/DeviceContext';
import type { LocalFile } from '@/services/device/fileTransfer';
import { useSession } from '@/services/session/SessionContext';

import type { DocumentFormValues } from '../services/documentForm';

const ERROR_MESSAGES = {
  ...UPLOAD_MESSAGES,
  offline: "Uploading needs a connection. This document isn't saved yet, so stay here and try again.",
};

type DocumentUpload = {
  /** A fraction from 0 to 1, or null while no upload is running. */
  progress: number | null;
  errorMessage: string | null;
  /** Resolves with false when the upload failed or was cancelled. */
  startUpload: (values: DocumentFormValues) => Promise<boolean>;
  cancelUpload: () => void;
};

/** Unmounting cancels a running upload. */
export function useDocumentUpload(animalId: string, file: LocalFile): DocumentUpload {
  const { connection } = useSession();
  const { fileTransfer, createId } = useDevice();
  const sendFileWrite = useFileWrite();
  const showToast = useToast();
  // One ID for all attempts, so that a retry after a lost response stores no second copy.
  const [id] = useState(createId);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startUpload(values: DocumentFormValues): Promise<boolean> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const request = { path: `/animals/${animalId}/documents`, file, fields: { id, ...values }, signal };
    setErrorMessage(null);
    setProgress(0);
    try {
      await sendFileWrite(() =>
        uploadToApi(fileTransfer, connection, { ...request, onProgress: setProgress }),
      );
      return true;
    } catch (error) {
      if (signal.aborted) showToast({ message: 'Upload cancelled' });
      else setErrorMessage(describeError(error, ERROR_MESSAGES));
      return false;
    } finally {
      setProgress(null);
    }
  }

  return { progress, errorMessage, startUpload, cancelUpload: () => controllerRef.current?.abort() };
}
