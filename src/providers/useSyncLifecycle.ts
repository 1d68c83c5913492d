import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import type { SyncEngine } from '@/services/sync/SyncEngine';

/** Runs the engine while the app is in the foreground, and restarts it when the network or time zone changes. */
export function useSyncLifecycle(engine: SyncEngine): void {
  const { connectivity } = useDevice();
  const { timezone } = useLocalDay();

  useEffect(() => {
    function updateEngine(): void {
      const isInForeground = AppState.currentState !== 'background';
      focusManager.setFocused(isInForeground);
      if (isInForeground) engine.start();
      else engine.stop();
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
