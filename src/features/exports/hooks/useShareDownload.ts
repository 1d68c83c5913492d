import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { describeError } from '@/services/api/errorMessages';
import { downloadFromApi } from '@/services/api/transfers';
import { useDevice } from '@/services/device/DeviceContext';
import { useSession } from '@/services/session/SessionContext';

type ShareDownload = {
  isPreparing: boolean;
  errorMessage: string | null;
  startSharing: () => void;
  cancelSharing: () => void;
};

const ERROR_MESSAGES = { offline: "Couldn't get the file. Check your connection and try again." };

/** Downloads a file from the API and opens the share sheet. Unmounting cancels the download. */
export function useShareDownload(request: {
  path: string;
  fileName: string;
  mimeType: string;
}): ShareDownload {
  const { fileTransfer, sharing } = useDevice();
  const { connection } = useSession();
  const abortController = useRef<AbortController | null>(null);
  const download = useMutation({
    async mutationFn(signal: AbortSignal) {
      const file = await downloadFromApi(fileTransfer, connection, { ...request, signal });
      if (!signal.aborted) await sharing.shareFile(file);
    },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    isPreparing: download.isPending,
    errorMessage: download.error && describeError(download.error, ERROR_MESSAGES),
    startSharing() {
      abortController.current?.abort();
      abortController.current = new AbortController();
      download.mutate(abortController.current.signal);
    },
    cancelSharing() {
      abortController.current?.abort();
      download.reset();
    },
  };
}
