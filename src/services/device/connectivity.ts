import { addNetworkStateListener } from 'expo-network';

/** A hint to retry now. Only failed requests decide that the app is offline. */
export type Connectivity = { subscribe: (onChange: () => void) => () => void };

export const expoConnectivity: Connectivity = {
  subscribe(onChange) {
    let previousStateKey: string | undefined;
    // Android repeats the event whenever the signal strength changes, and each restart of sync aborts the last.
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === previousStateKey) return;
      previousStateKey = stateKey;
      onChange();
    });
    return () => subscription.remove();
  },
};
