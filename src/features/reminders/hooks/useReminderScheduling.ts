import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useSession } from '@/services/session/SessionContext';

import { hasScheduledCare } from '../services/careReminders';
import { getReminderScheduler, listReminderGroups } from '../services/ReminderScheduler';

/** Keeps planning off the frames of a check-off, and merges a burst of changes into one refresh. */
const REFRESH_DELAY_MS = 1_000;

/** The next refresh repeats the whole plan, so a failure needs no other recovery. */
function reportFailure(error: unknown): void {
  console.warn('Updating the scheduled reminders failed', error);
}

/** Refreshes the plan after every local change, and withdraws it at sign-out. */
export function useReminderScheduling(): { hasReminders: boolean } {
  const device = useDevice();
  const { engine } = useSession();
  const queryClient = useQueryClient();
  const localDay = useLocalDay();
  const [hasReminders, setHasReminders] = useState(false);

  useEffect(() => {
    const scheduler = getReminderScheduler(device);
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshNow(): void {
      clearTimeout(timer);
      timer = undefined;
      const hasPushMessages = Boolean(engine.accountStore.account?.pushMessages.length);
      setHasReminders(hasPushMessages || listReminderGroups(engine).some(hasScheduledCare));
      scheduler.refresh(engine).catch(reportFailure);
    }
    function requestRefresh(): void {
      timer ??= setTimeout(refreshNow, REFRESH_DELAY_MS);
    }

    requestRefresh();
    // Records, the account, preferences and the permission are all published under the `local` key.
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const isNewValue = event.type === 'updated' && event.action.type === 'success';
      if (isNewValue && event.query.queryKey[0] === 'local') requestRefresh();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        scheduler.invalidate();
        requestRefresh();
      } else if (timer) {
        // Timers stop in the background.
        refreshNow();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [device, engine, queryClient, localDay]);

  useEffect(() => {
    device.backgroundTask.register().catch(reportFailure);
    // Android also unmounts the app when it closes the activity, and reminders must outlive that.
    return () => void getReminderScheduler(device).withdrawIfSignedOut().catch(reportFailure);
  }, [device]);

  return { hasReminders };
}
