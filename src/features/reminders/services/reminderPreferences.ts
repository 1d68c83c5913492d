import type { UserStorage } from '@/services/sync/UserStorage';

const STORAGE_KEY = 'reminderPreferences';

/** Settings of this phone only. `routineIds` may name a routine that was never saved, or was deleted. */
export type ReminderPreferences = { isMorningEnabled: boolean; routineIds: string[] };

export const DEFAULT_PREFERENCES: ReminderPreferences = { isMorningEnabled: true, routineIds: [] };

export async function readPreferences(storage: UserStorage): Promise<ReminderPreferences> {
  return { ...DEFAULT_PREFERENCES, ...(await storage.readValue<ReminderPreferences>(STORAGE_KEY)) };
}

export function writePreferences(storage: UserStorage, preferences: ReminderPreferences): Promise<void> {
  return storage.writeValue(STORAGE_KEY, preferences);
}
