import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderPreferences } from '../hooks/useReminderPreferences';

/** Shown while notifications are refused, unless the user has also turned every care reminder off. */
export function ReminderPermissionBanner(): ReactNode {
  const { status, isRefused, requestPermission } = useNotificationPermission();
  const { isMorningEnabled, routineIds } = useReminderPreferences().preferences;
  if (!isRefused || (!isMorningEnabled && routineIds.length === 0)) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message={
        status === 'blocked'
          ? "Reminders are off. Allow notifications in your phone's settings."
          : 'Reminders are off. Tap to allow notifications.'
      }
      onPress={() => requestPermission()}
    />
  );
}
