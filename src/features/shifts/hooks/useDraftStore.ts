import { useQuery } from '@tanstack/react-query';

import { useToast } from '@/components/common/ToastContext';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { getOwnDataKeyPrefix } from '@/services/sync/UserStorage';

import type { ChecklistDraft } from '../services/checklistDraft';

export type DraftStore = {
  isLoading: boolean;
  /** The draft as it was when the screen opened. */
  storedDraft: ChecklistDraft | null;
  saveDraft: (draft: ChecklistDraft) => void;
  removeDraft: () => Promise<void>;
};

/** Keeps a signup's unsubmitted checklist on this phone. */
export function useDraftStore(signupId: string): DraftStore {
  const { storage } = useSession().engine;
  const showToast = useToast();
  const key = `${getOwnDataKeyPrefix(useGroup().groupId)}checklistDrafts/${signupId}`;
  const { data, isPending } = useQuery({
    queryKey: [key],
    queryFn: () => storage.readValue<ChecklistDraft>(key),
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    isLoading: isPending,
    storedDraft: data ?? null,
    saveDraft(draft) {
      storage
        .writeValue(key, draft)
        .catch(() =>
          showToast({ message: "Couldn't save your progress. This phone's storage may be full." }),
        );
    },
    removeDraft: () => storage.removeValues([key]),
  };
}
