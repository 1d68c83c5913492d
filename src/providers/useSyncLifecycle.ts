import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useIsOffline } from '@/services/sync/hooks';
import { isPendingWrite } from '@/services/sync/queuedWrite';
import type { SyncEngine } from '@/services/sync/SyncEngine';

/** Runs the engine while the app is in the foreground, and restarts it when the network or time zone changes. */
export function useSyncLifecycle(engine: SyncEngine): void {
  const { connectivity } = useDevice();
  const { timezone } = useLocalDay();
  const isOffline = useIsOffline();

  // Makes the screens' own queries refetch when the server is reachable again.
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    function updateEngine(): void {
      const isInForeground = AppState.currentState !== 'background';
      focusManager.setFocused(isInForeground);
      if (isInForeground) return engine.start();
      engine.stop();
      // The system allows a few seconds, which is enough for a check-off made just before locking the phone.
      if (engine.queue.writes.some(isPendingWrite)) engine.syncNow().catch(() => undefined);
    }
    updateEngine();
    const appStateSubscription = AppState.addEventListener('change', updateEngine);
    const unsubscribeFromConnectivity = connectivity.subscribe(updateEngine);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
      engine.stop();
    };
  }, [engine, connectivity, timezone]);
}
