import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';

import { useOpenAccountDeletion } from './AccountDeletionProvider';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';
import { SignOutSheet } from './SignOutSheet';
import { WeightUnitRow } from './WeightUnitRow';

/** The settings that need no group. */
export function AccountSections(): ReactNode {
  const navigation = useNavigation();
  const openAccountDeletion = useOpenAccountDeletion();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <>
      <SettingsSection title="Your account">
        <WeightUnitRow />
        <SettingsRow title="Sign out" icon="log-out-outline" onPress={() => setIsSigningOut(true)} />
        <SettingsRow
          title="Delete account"
          icon="trash-outline"
          isDestructive
          onPress={openAccountDeletion}
        />
      </SettingsSection>
      <SettingsSection title="About">
        <SettingsRow
          title="Privacy"
          subtitle="No ads. No tracking."
          icon="lock-closed-outline"
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          title="Licences"
          icon="document-text-outline"
          onPress={() => navigation.navigate('Licences')}
        />
      </SettingsSection>
      <StyledText variant="caption" color="textSecondary" isCentered style={styles.version}>
        Tendfold version {Constants.expoConfig?.version}
      </StyledText>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: SPACE.lg } });
