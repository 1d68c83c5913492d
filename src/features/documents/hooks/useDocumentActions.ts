import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { getDownloadName } from '@domain/fileTypes';
import type { AnimalDocument } from '@domain/records';
import { useToast } from '@/components/common/ToastContext';
import { describeError } from '@/services/api/errorMessages';
import { getDocumentPath } from '@/services/api/filePaths';
import { downloadFromApi } from '@/services/api/transfers';
import { useDevice } from '@/services/device/DeviceContext';
import { useSession } from '@/services/session/SessionContext';

const DOWNLOAD_MESSAGES = {
  offline: "Couldn't download this document. Check your connection and try again.",
  not_found: 'This document was deleted, or is no longer shared with you.',
  file_not_found: "This document's file is missing from the server. It needs to be added again.",
  storage_unavailable: "The server couldn't read this document. Try again later.",
};

type DocumentActions = {
  /** The document whose download is running. */
  downloadingId: string | null;
  /** Downloads the document and hands it to the system sheet, which opens or shares it. */
  shareDocument: (document: AnimalDocument) => void;
  /** Shows an image in the app, and shares a PDF. */
  openDocument: (document: AnimalDocument) => void;
};

export function useDocumentActions(): DocumentActions {
  const navigation = useNavigation();
  const { connection } = useSession();
  const { fileTransfer, sharing } = useDevice();
  const showToast = useToast();
  const download = useMutation({
    async mutationFn(document: AnimalDocument) {
      const { id, mimeType } = document;
      const request = { path: getDocumentPath(id), fileName: getDownloadName(document), mimeType };
      await sharing.shareFile(await downloadFromApi(fileTransfer, connection, request));
    },
    onError: (error) => showToast({ message: describeError(error, DOWNLOAD_MESSAGES) }),
  });

  function shareDocument(document: AnimalDocument): void {
    if (!download.isPending) download.mutate(document);
  }

  function openDocument(document: AnimalDocument): void {
    if (document.mimeType === 'application/pdf') shareDocument(document);
    else navigation.navigate('DocumentViewer', { documentId: document.id });
  }

  return { downloadingId: download.isPending ? download.variables.id : null, shareDocument, openDocument };
}
