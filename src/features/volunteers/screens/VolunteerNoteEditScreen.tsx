import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getMemberName } from '@domain/groupRecords';
import { LIMITS } from '@domain/limits';
import { useToast } from '@/components/common/ToastContext';
import { FormTextField } from '@/components/form/TextField';
import { FormFrame } from '@/components/layout/FormFrame';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import type { Write } from '@/services/sync/writes';
import { createTextSchema } from '@/utils/formSchemas';

const noteFormSchema = z.object({ text: createTextSchema(LIMITS.noteLength, 'Write the note first.') });

export function VolunteerNoteEditScreen({
  route,
}: StaticScreenProps<{ volunteerId: string; noteId?: string }>): ReactNode {
  const { volunteerId, noteId } = route.params;
  const navigation = useNavigation();
  const records = useGroupRecords();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  const { createId } = useDevice();
  // If another coordinator deletes the note meanwhile, saving creates a new one.
  const note = records.volunteerNotes.get(noteId ?? '');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: note?.text ?? '' },
  });
  const buildCreation = (text: string): Write => ({
    kind: 'createVolunteerNote',
    payload: { id: createId(), volunteerId, text },
  });

  async function saveNote({ text }: z.infer<typeof noteFormSchema>): Promise<void> {
    const write: Write = note
      ? { kind: 'updateVolunteerNote', payload: { id: note.id, text } }
      : buildCreation(text);
    if (await enqueueWrite(write)) navigation.goBack();
  }

  async function deleteNote(): Promise<void> {
    if (!note || !(await enqueueWrite({ kind: 'deleteVolunteerNote', payload: { id: note.id } }))) return;
    navigation.goBack();
    showToast({
      message: 'Note deleted',
      action: { label: 'Undo', onPress: () => void enqueueWrite(buildCreation(note.text)) },
    });
  }

  return (
    <FormFrame
      title={noteId ? 'Edit note' : 'New note'}
      hasUnsavedChanges={formState.isDirty}
      primaryAction={{ label: 'Save note', onSubmit: handleSubmit(saveNote) }}
      secondaryAction={note && { label: 'Delete note', onSubmit: deleteNote }}
    >
      <FormTextField
        control={control}
        name="text"
        label={`Note about ${getMemberName(records, volunteerId)}`}
        placeholder="Training, availability, what they're good at"
        hint="Only coordinators and the owner see this."
        multiline
        autoFocus={!noteId}
      />
    </FormFrame>
  );
}
