import type { ReactNode } from 'react';

import type { HealthEntry } from '@domain/records';
import { HEALTH_ENTRY_TYPES } from '@domain/records';
import { FormFrame } from '@/components/layout/FormFrame';
import { useAccount } from '@/services/session/SessionContext';

import { useEntryForm } from '../hooks/useEntryForm';
import { toEntryFormValues } from '../services/entryForm';
import { buildUpdateWrites } from '../services/entryWrites';
import { EntryFields, EntryTypeField } from './EntryFields';

const TITLED_TYPES = HEALTH_ENTRY_TYPES.filter((type) => type !== 'weight');

export function EditEntryForm({ entry }: { entry: HealthEntry }): ReactNode {
  const { weightUnit } = useAccount().user;
  const { control, handleSubmit, saveAndClose, frameProps } = useEntryForm(
    toEntryFormValues(entry, weightUnit),
  );
  const saveEntry = handleSubmit((values) => saveAndClose(buildUpdateWrites(entry, values, weightUnit)));
  return (
    <FormFrame
      {...frameProps}
      title="Edit entry"
      primaryAction={{ label: 'Save entry', onSubmit: saveEntry }}
    >
      {entry.type !== 'weight' && <EntryTypeField control={control} types={TITLED_TYPES} />}
      <EntryFields control={control} />
    </FormFrame>
  );
}
