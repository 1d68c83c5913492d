import type { ReactNode } from 'react';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/form/TextField';

import { matchesConfirmationText } from '../confirmationText';

type TypedConfirmationProps = {
  expectedText: string;
  confirmLabel: string;
  isBusy: boolean;
  errorMessage: string | null;
  onConfirm: () => void;
};

/** A sheet's footer for a deletion that cannot be undone. There, the field stays above the keyboard. */
export function TypedConfirmation({
  expectedText,
  confirmLabel,
  isBusy,
  errorMessage,
  onConfirm,
}: TypedConfirmationProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  return (
    <>
      <TextField
        label={`Type ${expectedText} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        error={errorMessage ?? undefined}
        autoCapitalize={expectedText === expectedText.toUpperCase() ? 'characters' : 'words'}
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label={confirmLabel}
        variant="danger"
        isBusy={isBusy}
        isDisabled={!matchesConfirmationText(typedText, expectedText)}
        onPress={onConfirm}
      />
    </>
  );
}
