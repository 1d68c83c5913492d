import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { IMPORT_LIMITS } from '@domain/imports';
import { useToast } from '@/components/common/ToastContext';
import { describeErrorCode } from '@/services/api/errorMessages';
import { uploadToApi } from '@/services/api/transfers';
import { useDevice } from '@/services/device/DeviceContext';
import type { LocalFile } from '@/services/device/fileTransfer';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

import type { ImportDraft, ImportOptions, ImportPreview, ImportResult } from '../services/importDraft';
import { describeImportError, IMPORT_ERROR_MESSAGES } from '../services/importLabels';

/** Android reports a CSV file under any of several types, so the server decides from the content. */
const FILE_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/zip',
  'application/octet-stream',
];

export type AnimalImport = {
  draft: ImportDraft | null;
  result: ImportResult | undefined;
  isReading: boolean;
  isImporting: boolean;
  /** The fraction of the file sent by the current request. */
  uploadProgress: number;
  errorMessage: string | null;
  chooseFile: () => void;
  /** The draft keeps its earlier options if the request fails. */
  setOptions: (options: ImportOptions) => void;
  startImport: () => void;
  clearError: () => void;
};

export function useAnimalImport(): AnimalImport {
  const { fileTransfer, mediaPicker } = useDevice();
  const { connection, engine } = useSession();
  const { groupId } = useGroup();
  const navigation = useNavigation();
  const showToast = useToast();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [uploadProgress, setUploadProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const previewAbortController = useRef<AbortController | null>(null);
  const showError = (error: unknown): void => setErrorMessage(describeImportError(error));

  function sendFile<Result>(
    path: string,
    file: LocalFile,
    options: Partial<Record<string, string>>,
    signal?: AbortSignal,
  ): Promise<Result> {
    setErrorMessage(null);
    setUploadProgress(0);
    const fields = Object.fromEntries(
      Object.entries(options).flatMap(([name, value]) => (value ? [[name, value]] : [])),
    );
    const request = {
      path: `/groups/${groupId}/${path}`,
      file,
      fields,
      signal,
      onProgress: setUploadProgress,
    };
    return uploadToApi<Result>(fileTransfer, connection, request);
  }

  const reading = useMutation({
    async mutationFn({ file, options }: Omit<ImportDraft, 'preview'>) {
      previewAbortController.current = new AbortController();
      const { signal } = previewAbortController.current;
      setDraft({
        file,
        options,
        preview: await sendFile<ImportPreview>('imports/preview', file, options, signal),
      });
    },
    onError: showError,
  });
  // Leaving the screen does not abort an import, because the server may already be committing it.
  const importing = useMutation({
    async mutationFn({ file, options }: ImportDraft) {
      const result = await sendFile<ImportResult>('imports', file, { ...options, skipInvalidRows: 'true' });
      // The import has committed; if this pull fails, the next sync brings the animals.
      await Promise.allSettled([engine.pullGroup(groupId)]);
      return result;
    },
    onError(error) {
      if (navigation.isFocused()) showError(error);
      else showToast({ message: `The import didn't finish. ${describeImportError(error)}` });
    },
  });

  useEffect(() => () => previewAbortController.current?.abort(), []);

  function readFile(file: LocalFile | null): void {
    if (!file) return;
    if ((file.sizeBytes ?? 0) <= IMPORT_LIMITS.fileBytes) reading.mutate({ file, options: {} });
    else setErrorMessage(describeErrorCode('file_too_large', IMPORT_ERROR_MESSAGES));
  }

  return {
    draft,
    result: importing.data,
    isReading: reading.isPending,
    isImporting: importing.isPending,
    uploadProgress,
    errorMessage,
    chooseFile: () => void mediaPicker.pickFile(FILE_TYPES).then(readFile, showError),
    setOptions: (options) => draft && reading.mutate({ file: draft.file, options }),
    startImport: () => draft && importing.mutate(draft),
    clearError: () => setErrorMessage(null),
  };
}
