import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/services/session/SessionContext';

import type { ReminderPreferences } from '../services/reminderPreferences';
import { DEFAULT_PREFERENCES, readPreferences, writePreferences } from '../services/reminderPreferences';

const QUERY_KEY = ['local', 'reminderPreferences'];

type PreferenceControls = {
  preferences: ReminderPreferences;
  updatePreferences: (changes: Partial<ReminderPreferences>) => void;
  errorMessage: string | null;
};

export function useReminderPreferences(): PreferenceControls {
  const { storage } = useSession().engine;
  const queryClient = useQueryClient();
  const { data = DEFAULT_PREFERENCES } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPreferences(storage),
  });
  const update = useMutation({
    scope: { id: 'reminderPreferences' },
    async mutationFn(changes: Partial<ReminderPreferences>) {
      const preferences = { ...(await readPreferences(storage)), ...changes };
      await writePreferences(storage, preferences);
      queryClient.setQueryData(QUERY_KEY, preferences);
    },
  });
  return {
    preferences: data,
    updatePreferences: update.mutate,
    errorMessage: update.isError
      ? "Couldn't save this on your phone. Free some storage and try again."
      : null,
  };
}
