import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { Credentials } from '@/services/session/credentials';
import { saveCredentials } from '@/services/session/credentials';

import { TestLoginButton } from './TestLoginButton';

/** The production app, with a test login button over it while no token is stored. */
export function DevApp({ services }: { services: DeviceServices }): ReactNode {
  const [isSignedOut, setIsSignedOut] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);

  const observedServices = useMemo((): DeviceServices => {
    const { getToken, setToken, deleteToken } = services.tokenStore;
    const tokenStore = {
      async getToken() {
        const token = await getToken();
        setIsSignedOut(token === null);
        return token;
      },
      setToken: (token: string) => setToken(token).then(() => setIsSignedOut(false)),
      deleteToken: () => deleteToken().then(() => setIsSignedOut(true)),
    };
    return { ...services, tokenStore };
  }, [services]);

  async function relaunchSignedIn(credentials: Credentials): Promise<void> {
    await saveCredentials(observedServices, credentials);
    setLaunchCount(launchCount + 1);
  }

  return (
    <View style={styles.root}>
      <App key={launchCount} services={observedServices} />
      {isSignedOut && (
        <SafeAreaProvider style={styles.overlay}>
          <TestLoginButton apiUrl={services.apiUrl} onSignIn={relaunchSignedIn} />
        </SafeAreaProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
