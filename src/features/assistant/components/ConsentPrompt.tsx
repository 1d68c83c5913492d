import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { ScreenFooter, screenStyles } from '@/components/layout/ScreenFrame';
import type { Tone } from '@/constants';
import { SPACE } from '@/constants';
import { describeError } from '@/services/api/errorMessages';
import { useSession } from '@/services/session/SessionContext';

import { ASSISTANT_ERROR_MESSAGES } from '../services/assistantMessages';

const DISCLOSURES: { icon: IconName; tone: Tone; title: string; text: string }[] = [
  {
    icon: 'paper-plane-outline',
    tone: 'action',
    title: 'What is sent',
    text: "Your question and this group's animal, health and care records go to an AI service chosen by whoever runs your Tendfold server. That includes notes and members' names.",
  },
  {
    icon: 'lock-closed-outline',
    tone: 'success',
    title: 'What is never sent',
    text: "Photos, documents, members' e-mail addresses, notes on volunteers, and your other groups.",
  },
  {
    icon: 'medkit-outline',
    tone: 'warning',
    title: 'Answers can be wrong',
    text: 'Open the record under an answer before you give a dose. For medical advice, ask your vet.',
  },
];

export function ConsentPrompt(): ReactNode {
  const { engine } = useSession();
  const consent = useMutation({
    mutationFn: () => engine.accountStore.update({ hasAssistantConsent: true }),
  });

  return (
    <>
      <ScrollView contentContainerStyle={screenStyles.scrollContent}>
        <Card tone="periwinkle">
          <StyledText role="heading" variant="sheetTitle">
            Ask your records
          </StyledText>
          <StyledText>Get plain answers, each with links to its records.</StyledText>
        </Card>
        <Card style={styles.disclosures}>
          {DISCLOSURES.map(({ icon, tone, title, text }) => (
            <View key={title} style={styles.disclosure}>
              <IconCircle icon={icon} tone={tone} />
              <View style={styles.text}>
                <StyledText variant="bodyStrong">{title}</StyledText>
                <StyledText variant="detail" color="textSecondary">
                  {text}
                </StyledText>
              </View>
            </View>
          ))}
        </Card>
        <StyledText variant="detail" color="textSecondary" isCentered>
          Nothing is sent until you ask. You can turn the assistant off at any time.
        </StyledText>
      </ScrollView>
      <ScreenFooter isTabScreen>
        {consent.error && (
          <Notice tone="danger" message={describeError(consent.error, ASSISTANT_ERROR_MESSAGES)} />
        )}
        <Button label="Agree and continue" isBusy={consent.isPending} onPress={() => consent.mutate()} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  disclosures: { gap: SPACE.lg },
  disclosure: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1, gap: SPACE.xxs },
});
