import type { UseMutationResult } from '@tanstack/react-query';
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
};

/** Downloads a document and hands it to the system sheet, which opens or shares it. */
export function useShareDocument(): UseMutationResult<void, Error, AnimalDocument> {
  const { connection } = useSession();
  const { fileTransfer, sharing } = useDevice();
  const showToast = useToast();
  return useMutation({
    async mutationFn(document) {
      const { id, mimeType } = document;
      const request = { path: getDocumentPath(id), fileName: getDownloadName(document), mimeType };
      await sharing.shareFile(await downloadFromApi(fileTransfer, connection, request));
    },
    onError: (error) => showToast({ message: describeError(error, DOWNLOAD_MESSAGES) }),
  });
}
