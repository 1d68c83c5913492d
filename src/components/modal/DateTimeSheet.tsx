import type { ReactNode } from 'react';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import type { DateTimeInputProps } from '@/services/device/dateTimePicker';
import { useDevice } from '@/services/device/DeviceContext';

import { Sheet } from './Sheet';

type DateTimeSheetProps = Omit<DateTimeInputProps, 'onChange' | 'onDismiss'> & {
  onConfirm: (value: string) => void;
  onClose: () => void;
};

/** Presents the platform's picker while mounted. `onClose` follows `onConfirm`. */
export function DateTimeSheet({ onConfirm, onClose, ...inputProps }: DateTimeSheetProps): ReactNode {
  const { presentation, Input } = useDevice().dateTimePicker;
  const [draftValue, setDraftValue] = useState(inputProps.value);

  function confirmValue(value: string): void {
    onConfirm(value);
    onClose();
  }

  if (presentation === 'dialog') return <Input {...inputProps} onChange={confirmValue} onDismiss={onClose} />;
  return (
    <Sheet
      title={inputProps.label}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => confirmValue(draftValue)} />}
    >
      <Input {...inputProps} value={draftValue} onChange={setDraftValue} onDismiss={onClose} />
    </Sheet>
  );
}
