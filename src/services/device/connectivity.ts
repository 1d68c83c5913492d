import { addNetworkStateListener } from 'expo-network';

/** A hint to retry now. Only failed requests decide that the app is offline. */
export type Connectivity = { subscribe: (onChange: () => void) => () => void };

export const expoConnectivity: Connectivity = {
  subscribe(onChange) {
    const subscription = addNetworkStateListener(onChange);
    return () => subscription.remove();
  },
};
