import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@domain/limits';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/form/TextField';
import { FONTS } from '@/constants';

import { describeSignInError, isCodeRefusal } from '../signInErrors';
import { WelcomeFrame } from './WelcomeFrame';

type CodeStepProps = {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
};

export function CodeStep({ email, onSubmit, onResend, onChangeEmail }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const verification = useMutation({ mutationFn: onSubmit });
  const resend = useMutation({ mutationFn: onResend });
  const error = verification.error ?? resend.error;
  // Sending a refused code again would use up another attempt.
  const isRefused = code === verification.variables && isCodeRefusal(verification.error);

  function verifyCode(digits: string): void {
    resend.reset();
    if (!verification.isPending) verification.mutate(digits);
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength);
    setCode(digits);
    if (digits.length === LIMITS.signInCodeLength && digits !== code) verifyCode(digits);
  }

  function resendCode(): void {
    setCode('');
    verification.reset();
    resend.mutate();
  }

  return (
    <WelcomeFrame
      title="Check your e-mail"
      subtitle={`Enter the ${LIMITS.signInCodeLength}-digit code we sent to ${email}.`}
    >
      <TextField
        label="Sign-in code"
        isLabelHidden
        value={code}
        onChangeText={changeCode}
        placeholder={'•'.repeat(LIMITS.signInCodeLength)}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.2}
        inputStyle={styles.code}
        error={error ? describeSignInError(error) : undefined}
      />
      {resend.isSuccess && (
        <Notice tone="success" icon="checkmark-circle-outline" message="We sent you a new code." />
      )}
      <Button
        label="Sign in"
        isBusy={verification.isPending}
        isDisabled={code.length < LIMITS.signInCodeLength || isRefused}
        onPress={() => verifyCode(code)}
      />
      <View style={styles.links}>
        <Button
          label="Send a new code"
          variant="plain"
          size="pill"
          isBusy={resend.isPending}
          onPress={resendCode}
        />
        <Button label="Change e-mail" variant="plain" size="pill" onPress={onChangeEmail} />
      </View>
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.bold, fontSize: 24, letterSpacing: 6, textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
