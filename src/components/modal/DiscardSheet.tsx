import type { ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

type DiscardSheetProps = { onDiscard: () => void; onClose: () => void };

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
