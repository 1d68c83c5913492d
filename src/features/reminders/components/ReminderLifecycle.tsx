import type { ReactNode } from 'react';
import { useEffect } from 'react';

import { useNotificationNavigation } from '../hooks/useNotificationNavigation';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderScheduling } from '../hooks/useReminderScheduling';

/** Runs reminders for the signed-in user. It asks for permission once there is something to remind of. */
export function ReminderLifecycle(): ReactNode {
  const { hasReminders } = useReminderScheduling();
  const { status, requestPermission } = useNotificationPermission();
  useNotificationNavigation();

  useEffect(() => {
    if (hasReminders && status === 'undetermined') requestPermission();
  }, [hasReminders, status, requestPermission]);

  return null;
}
