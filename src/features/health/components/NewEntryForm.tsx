import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { HEALTH_ENTRY_TYPES } from '@domain/records';
import { FormFrame } from '@/components/layout/FormFrame';
import { AnimalsField } from '@/features/animals/components/AnimalsField';
import { useDevice } from '@/services/device/DeviceContext';
import { useAccount } from '@/services/session/SessionContext';

import { useEntryForm } from '../hooks/useEntryForm';
import { measureInterval } from '../services/dueIntervals';
import type { EntryFormValues } from '../services/entryForm';
import { buildCreationWrites } from '../services/entryWrites';
import { EntryFields, EntryTypeField } from './EntryFields';

export function NewEntryForm({ initialValues }: { initialValues: EntryFormValues }): ReactNode {
  const { createId } = useDevice();
  const { weightUnit } = useAccount().user;
  const { control, handleSubmit, saveAndClose, frameProps } = useEntryForm(initialValues);

  async function saveEntry(values: EntryFormValues): Promise<void> {
    const animalCount = values.animalIds.length;
    const message = animalCount > 1 ? `Logged for ${animalCount} animals` : 'Entry saved';
    await saveAndClose(buildCreationWrites(values, weightUnit, createId), message);
  }

  return (
    <FormFrame
      {...frameProps}
      title="New health entry"
      primaryAction={{ label: 'Save entry', onSubmit: handleSubmit(saveEntry) }}
    >
      <Controller
        control={control}
        name="animalIds"
        render={({ field, fieldState }) => (
          <AnimalsField animalIds={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <EntryTypeField control={control} types={HEALTH_ENTRY_TYPES} />
      <EntryFields control={control} previousInterval={measureInterval(initialValues)} />
    </FormFrame>
  );
}
