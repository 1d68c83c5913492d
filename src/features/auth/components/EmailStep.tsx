import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { FormTextField } from '@/components/form/TextField';
import { SPACE } from '@/constants';

import { describeSignInError } from '../signInErrors';
import { WelcomeFrame } from './WelcomeFrame';

const emailFormSchema = z.object({
  email: z.string().trim().check(z.email('Enter an e-mail address like you@example.com.')),
});

type EmailStepProps = {
  initialEmail: string;
  hasSessionExpired: boolean;
  onSubmit: (email: string) => Promise<void>;
};

export function EmailStep({ initialEmail, hasSessionExpired, onSubmit }: EmailStepProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useMutation({ mutationFn: onSubmit });
  const submitEmail = handleSubmit(({ email }) => request.isPending || request.mutate(email));

  return (
    <WelcomeFrame title="Sign in" subtitle="We'll e-mail you a code. No password needed.">
      {hasSessionExpired && (
        <Notice message="You've been signed out. Sign in again to send any changes saved on this phone." />
      )}
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        isLabelHidden
        icon="mail-outline"
        placeholder="you@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
      />
      {request.error && <Notice tone="danger" message={describeSignInError(request.error)} />}
      <Button label="Send code" isBusy={request.isPending} onPress={() => void submitEmail()} />
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={15} color="textSecondary" />
        <StyledText variant="detail" color="textSecondary">
          No ads. No tracking.
        </StyledText>
      </View>
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
