import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { createApiClient, readData } from '@/services/api/client';
import { useDevice } from '@/services/device/DeviceContext';
import type { Credentials } from '@/services/session/credentials';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

type SignInScreenProps = {
  hasSessionExpired: boolean;
  onSignIn: (credentials: Credentials) => Promise<void>;
};

export function SignInScreen({ hasSessionExpired, onSignIn }: SignInScreenProps): ReactNode {
  const device = useDevice();
  const api = createApiClient({ baseUrl: device.apiUrl, fetch: device.fetch });
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (!isCodeSent || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsCodeSent(false);
      return true;
    });
    return () => subscription.remove();
  }, [isCodeSent]);

  async function sendCode(address: string): Promise<void> {
    await readData(api.POST('/auth/code', { body: { email: address } }));
    setEmail(address);
    setIsCodeSent(true);
  }

  async function verifyCode(code: string): Promise<void> {
    const { token, user } = await readData(api.POST('/auth/verify', { body: { email, code } }));
    await onSignIn({ token, userId: user.id });
  }

  return isCodeSent ? (
    <CodeStep
      email={email}
      onSubmit={verifyCode}
      onResend={() => sendCode(email)}
      onChangeEmail={() => setIsCodeSent(false)}
    />
  ) : (
    <EmailStep initialEmail={email} hasSessionExpired={hasSessionExpired} onSubmit={sendCode} />
  );
}
