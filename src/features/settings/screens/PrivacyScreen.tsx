import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '@domain/privacyNotice';
import { Button } from '@/components/common/Button';
import { Card, CardList } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { StyledText } from '@/components/common/StyledText';
import { useToast } from '@/components/common/ToastContext';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { SPACE } from '@/constants';
import { describeError } from '@/services/api/errorMessages';
import { useDevice } from '@/services/device/DeviceContext';
import { useAccount } from '@/services/session/SessionContext';

import { SettingsRow } from '../components/SettingsRow';
import { useAccountUpdate } from '../hooks/useAccountUpdate';

const SECTION_ICONS: Record<(typeof PRIVACY_SECTIONS)[number]['id'], IconName> = {
  'stored-data': 'file-tray-full-outline',
  access: 'people-outline',
  tracking: 'eye-off-outline',
  assistant: 'chatbubble-ellipses-outline',
  'delete-account': 'trash-outline',
};

function WithdrawConsentButton(): ReactNode {
  const { user } = useAccount();
  const showToast = useToast();
  const update = useAccountUpdate();
  if (!user.hasAssistantConsent) return null;

  function withdrawConsent(): void {
    update.mutate(
      { hasAssistantConsent: false },
      {
        onSuccess: () => showToast({ message: 'The assistant will ask before sending anything' }),
        onError: (error) => showToast({ message: describeError(error) }),
      },
    );
  }

  return (
    <Button
      label="Withdraw my agreement"
      variant="secondary"
      size="pill"
      isBusy={update.isPending}
      onPress={withdrawConsent}
    />
  );
}

/** The address is part of the server's configuration, so it is shown on the server's page. */
function ContactRow(): ReactNode {
  const { apiUrl } = useDevice();
  const showToast = useToast();
  const openContactPage = (): void =>
    void Linking.openURL(`${apiUrl}/privacy#contact`).catch(() =>
      showToast({ message: "Couldn't open your browser." }),
    );
  return (
    <CardList>
      <SettingsRow
        title="Contact us about your data"
        subtitle="Opens in your browser"
        icon="mail-outline"
        onPress={openContactPage}
      />
    </CardList>
  );
}

export function PrivacyScreen(): ReactNode {
  return (
    <ScreenFrame header={<StackHeader title="Privacy" />} isScrollable>
      <Card tone="periwinkle" style={styles.row}>
        <IconCircle icon="shield-checkmark-outline" size={52} />
        <StyledText variant="bodyStrong" style={styles.text}>
          {PRIVACY_SUMMARY}
        </StyledText>
      </Card>
      {PRIVACY_SECTIONS.map(({ id, title, paragraphs }) => (
        <Card key={id}>
          <View style={styles.row}>
            <IconCircle icon={SECTION_ICONS[id]} />
            <StyledText role="heading" variant="cardTitle" style={styles.text}>
              {title}
            </StyledText>
          </View>
          {paragraphs.map((paragraph) => (
            <StyledText key={paragraph} color="textSecondary">
              {paragraph}
            </StyledText>
          ))}
          {id === 'assistant' && <WithdrawConsentButton />}
        </Card>
      ))}
      <ContactRow />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
