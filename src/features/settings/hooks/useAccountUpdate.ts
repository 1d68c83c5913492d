import type { UseMutationResult } from '@tanstack/react-query';
import { useMutation } from '@tanstack/react-query';

import type { ApiSchemas } from '@/services/api/client';
import { useSession } from '@/services/session/SessionContext';

type UserUpdate = ApiSchemas['UserUpdate'];

export function useAccountUpdate(): UseMutationResult<unknown, Error, UserUpdate> {
  const { engine } = useSession();
  return useMutation({ mutationFn: (changes: UserUpdate) => engine.accountStore.update(changes) });
}
