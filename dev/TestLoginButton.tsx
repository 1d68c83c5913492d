import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { SPACE } from '@/constants';
import type { Credentials } from '@/services/session/credentials';

type TestLogin = { name: string; description: string; email: string };
type TestLoginButtonProps = { apiUrl: string; onSignIn: (credentials: Credentials) => Promise<void> };

/** Appears once the dev server has listed its test logins. */
export function TestLoginButton({ apiUrl, onSignIn }: TestLoginButtonProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [logins, setLogins] = useState<TestLogin[]>([]);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    fetch(`${apiUrl}/dev/logins`)
      .then((response) => response.json() as Promise<TestLogin[]>)
      .then(setLogins, () => console.warn(`The dev server at ${apiUrl} is unreachable`));
  }, [apiUrl]);

  async function signInAs({ email }: TestLogin): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/sessions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email }),
    });
    await onSignIn((await response.json()) as Credentials);
  }

  if (logins.length === 0) return null;
  return (
    <View style={[styles.corner, { top: insets.top + SPACE.sm }]}>
      <Button
        label="Test logins"
        icon="flask-outline"
        variant="outline"
        size="pill"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <KeyboardProvider>
          <MenuSheet
            title="Test logins"
            subtitle="Fictional people in the demo data"
            items={logins.map((login) => ({
              label: login.name,
              description: login.description,
              icon: 'person-outline',
              onPress: () => void signInAs(login),
            }))}
            onClose={() => setIsOpen(false)}
          />
        </KeyboardProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: SPACE.md } });
