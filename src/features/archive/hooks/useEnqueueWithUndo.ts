import { useToast } from '@/components/common/ToastContext';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';

import type { UndoableWrite } from '../services/archiveBatches';

/** An open sheet covers the toast that reports a failed write, so the sheet shows this text. */
export const SAVE_FAILURE_MESSAGE = "Couldn't save. This phone's storage may be full.";

/** Queues the writes and offers Undo in a toast. Resolves with false if the phone could not store them. */
export function useEnqueueWithUndo(): (writes: UndoableWrite[], message: string) => Promise<boolean> {
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  return async (writes, message) => {
    const isSaved = await enqueueWrite(...writes.map(({ write }) => write));
    const undoWrites = (): void => void enqueueWrite(...writes.map(({ undoWrite }) => undoWrite));
    if (isSaved) showToast({ message, action: { label: 'Undo', onPress: undoWrites } });
    return isSaved;
  };
}
