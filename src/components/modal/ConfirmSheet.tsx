import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';

import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller unmounts the sheet when the action has succeeded. */
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  errorMessage?: string | null;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  isDestructive,
  isBusy,
  isConfirmDisabled,
  errorMessage,
  children,
}: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <StyledText color="textSecondary">{message}</StyledText>
      {children}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}
