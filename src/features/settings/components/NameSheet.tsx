import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FormTextField } from '@/components/form/TextField';
import { Sheet } from '@/components/modal/Sheet';

type NameSheetProps = {
  title: string;
  label: string;
  hint: string;
  schema: z.ZodString;
  currentName: string;
  isBusy: boolean;
  errorMessage: string | null;
  onSave: (name: string) => void;
  onClose: () => void;
};

export function NameSheet({
  title,
  label,
  hint,
  schema,
  currentName,
  isBusy,
  errorMessage,
  onSave,
  onClose,
}: NameSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name: currentName },
  });
  const submitName = (): void => void handleSubmit(({ name }) => onSave(name))();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save name" isBusy={isBusy} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={label}
        hint={hint}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
