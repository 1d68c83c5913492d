import type { ReminderServices } from '@/services/device/reminderServices';

export function createDevReminderServices(_options: {
  apiUrl: string;
  isBrowser: boolean;
}): Partial<ReminderServices> {
  return {};
}
