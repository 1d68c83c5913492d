import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useForm } from 'react-hook-form';

import { getLaterDate } from '@domain/dates';
import { useToast } from '@/components/common/ToastContext';
import { INVALID_FORM_MESSAGE } from '@/components/layout/FormFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { useAccount } from '@/services/session/SessionContext';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import type { Write } from '@/services/sync/writes';

import type { EntryFormValues } from '../services/entryForm';
import { clearHiddenFields, createEntryFormSchema } from '../services/entryForm';
import { buildUndoWrites } from '../services/entryWrites';

type EntryForm = Pick<UseFormReturn<EntryFormValues>, 'control' | 'handleSubmit'> & {
  frameProps: { hasUnsavedChanges: boolean; errorMessage: string | null };
  /**
   * Resolves with false, leaving the form open, when the phone could not store the writes.
   * `undoMessage` is shown in a toast that offers Undo.
   */
  saveAndClose: (writes: Write[], undoMessage?: string) => Promise<boolean>;
};

export function useEntryForm(defaultValues: EntryFormValues): EntryForm {
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  // An entry from a member in a time zone that is ahead can already have tomorrow's date.
  const latestDate = getLaterDate(useLocalDay().today, defaultValues.date);
  const schema = createEntryFormSchema(latestDate, useAccount().user.weightUnit, defaultValues.weight);
  const { control, handleSubmit, formState } = useForm<EntryFormValues>({
    resolver: (values, context, options) => zodResolver(schema)(clearHiddenFields(values), context, options),
    defaultValues,
  });

  async function saveAndClose(writes: Write[], undoMessage?: string): Promise<boolean> {
    if (!(await enqueueWrite(...writes))) return false;
    navigation.goBack();
    const undoWrites = (): void => void enqueueWrite(...writes.flatMap(buildUndoWrites));
    if (undoMessage) showToast({ message: undoMessage, action: { label: 'Undo', onPress: undoWrites } });
    return true;
  }

  const errorMessage = Object.keys(formState.errors).length > 0 ? INVALID_FORM_MESSAGE : null;
  return {
    control,
    handleSubmit,
    saveAndClose,
    frameProps: { hasUnsavedChanges: formState.isDirty, errorMessage },
  };
}
