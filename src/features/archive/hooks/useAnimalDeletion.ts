import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMutation, useQuery } from '@tanstack/react-query';

import type { Animal } from '@domain/records';
import { useToast } from '@/components/common/ToastContext';
import { HistoryCache } from '@/features/history/services/HistoryCache';
import { readData } from '@/services/api/client';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

type AnimalDeletion = {
  careCountQuery: UseQueryResult<number>;
  deletion: UseMutationResult<void, Error, void>;
};

/** Both requests send the queue first, so that the count and the deletion cover this phone's unsent writes. */
export function useAnimalDeletion(animal: Animal): AnimalDeletion {
  const navigation = useNavigation();
  const { api, engine } = useSession();
  const { groupId } = useGroup();
  const showToast = useToast();
  const params = { path: { id: animal.id } };

  const careCountQuery = useQuery({
    queryKey: ['deletedCareCount', groupId, animal.id],
    gcTime: 0,
    async queryFn() {
      await engine.syncNow();
      const { doneCount, skippedCount } = await readData(api.GET('/animals/{id}/care-totals', { params }));
      return doneCount + skippedCount;
    },
  });

  const deletion = useMutation({
    async mutationFn() {
      await engine.syncNow();
      await readData(api.DELETE('/animals/{id}', { params }));
    },
    async onSuccess() {
      navigation.dispatch(StackActions.popToTop());
      showToast({ message: `Deleted ${animal.name}` });
      // The animal is deleted either way: the sync loop and the next history screen repeat these steps.
      await Promise.allSettled([
        engine.pullGroup(groupId),
        new HistoryCache(engine.storage, groupId).removeAnimals((animalId) => animalId === animal.id),
      ]);
    },
  });

  return { careCountQuery, deletion };
}
