import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getLaterDate } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import { IconButton } from '@/components/common/IconButton';
import { DateField } from '@/components/form/DateField';
import { FormTextField } from '@/components/form/TextField';
import { FormFrame } from '@/components/layout/FormFrame';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import { getAnimalName } from '@/services/sync/writes/writeDefinition';
import { pickChangedFields } from '@/utils/pickChangedFields';

import type { NoteFormValues } from '../noteForm';
import { createNoteFormSchema } from '../noteForm';

export function NoteEditScreen({
  route,
}: StaticScreenProps<{ animalId: string; noteId?: string }>): ReactNode {
  const { animalId, noteId } = route.params;
  const navigation = useNavigation();
  const records = useGroupRecords();
  const enqueueWrite = useEnqueueWrite();
  const { createId } = useDevice();
  const { today } = useLocalDay();
  const [initialNote] = useState(() => records.animalNotes.get(noteId ?? ''));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const defaultValues = { text: initialNote?.text ?? '', date: initialNote?.date ?? today };
  // A note from a member in a time zone that is ahead can already have tomorrow's date.
  const latestDate = getLaterDate(today, defaultValues.date);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(createNoteFormSchema(latestDate)),
    defaultValues,
  });
  const { field: dateField } = useController({ control, name: 'date' });

  /** A note that someone deleted meanwhile is saved as a new one, so that the text is not lost. */
  async function saveNote(values: NoteFormValues): Promise<boolean> {
    if (!initialNote || !records.animalNotes.has(initialNote.id)) {
      return enqueueWrite({ kind: 'createNote', payload: { id: createId(), animalId, ...values } });
    }
    const changes = pickChangedFields(initialNote, values);
    return (
      Object.keys(changes).length === 0 ||
      enqueueWrite({ kind: 'updateNote', payload: { id: initialNote.id, changes } })
    );
  }

  async function saveAndClose(values: NoteFormValues): Promise<void> {
    if (await saveNote(values)) navigation.goBack();
  }

  async function deleteAndClose(id: string): Promise<void> {
    setIsConfirmingDeletion(false);
    reset();
    if (await enqueueWrite({ kind: 'deleteNote', payload: { id } })) navigation.goBack();
  }

  return (
    <FormFrame
      title={initialNote ? 'Edit note' : `Note for ${getAnimalName(records, animalId)}`}
      headerAction={
        initialNote && (
          <IconButton
            icon="trash-outline"
            label="Delete note"
            color="danger"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      hasUnsavedChanges={formState.isDirty}
      primaryAction={{ label: 'Save note', onSubmit: handleSubmit(saveAndClose) }}
    >
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="Appetite, mood, anything to watch"
        multiline
        autoFocus={!initialNote}
        inputStyle={styles.text}
      />
      <DateField
        label="Date"
        value={dateField.value}
        onChange={dateField.onChange}
        minimumDate={LIMITS.earliestDate}
        maximumDate={latestDate}
        error={formState.errors.date?.message}
      />
      {initialNote && isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this note?"
          message="It will be removed for everyone in the group."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => void deleteAndClose(initialNote.id)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormFrame>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 160 } });
