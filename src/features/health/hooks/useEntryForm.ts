import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useForm } from 'react-hook-form';

import { INVALID_FORM_MESSAGE } from '@/components/layout/FormFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { useAccount } from '@/services/session/SessionContext';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import type { Write } from '@/services/sync/writes';

import type { EntryFormValues } from '../services/entryForm';
import { clearHiddenFields, createEntryFormSchema } from '../services/entryForm';

type EntryForm = Pick<UseFormReturn<EntryFormValues>, 'control' | 'handleSubmit'> & {
  frameProps: { hasUnsavedChanges: boolean; errorMessage: string | null };
  /** Resolves with false, leaving the form open, when the phone could not store the writes. */
  saveAndClose: (writes: Write[]) => Promise<boolean>;
};

export function useEntryForm(defaultValues: EntryFormValues): EntryForm {
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const schema = createEntryFormSchema(
    useLocalDay().today,
    useAccount().user.weightUnit,
    defaultValues.weight,
  );
  const { control, handleSubmit, formState } = useForm<EntryFormValues>({
    resolver: (values, context, options) => zodResolver(schema)(clearHiddenFields(values), context, options),
    defaultValues,
  });

  async function saveAndClose(writes: Write[]): Promise<boolean> {
    const isSaved = await enqueueWrite(...writes);
    if (isSaved) navigation.goBack();
    return isSaved;
  }

  const errorMessage = Object.keys(formState.errors).length > 0 ? INVALID_FORM_MESSAGE : null;
  return {
    control,
    handleSubmit,
    saveAndClose,
    frameProps: { hasUnsavedChanges: formState.isDirty, errorMessage },
  };
}
