import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { getOpenArchivePeriod } from '@domain/animals';
import { listAnimalRoutines } from '@domain/schedule';
import { Notice } from '@/components/common/Notice';
import { useToast } from '@/components/common/ToastContext';
import { FormFrame, INVALID_FORM_MESSAGE } from '@/components/layout/FormFrame';
import { PhotoStrip } from '@/features/photos/components/PhotoStrip';
import { usePhotoUploader } from '@/features/photos/hooks/usePhotoUploader';
import { RoutineChoices } from '@/features/routines/components/RoutineChoices';
import { buildAssignmentWrites } from '@/features/routines/services/assignmentWrites';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroupRecords, useIsOffline } from '@/services/sync/hooks';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import type { Write } from '@/services/sync/writes';
import { pickChangedFields } from '@/utils/pickChangedFields';

import { AnimalFields } from '../components/AnimalFields';
import type { AnimalFormOutput, AnimalFormValues } from '../services/animalForm';
import { createAnimalFormSchema, toAnimalFormValues } from '../services/animalForm';

/** `draft` restores what was entered before the app was destroyed behind the camera. */
type AnimalEditParams = { animalId?: string; draft?: Partial<AnimalFormValues> };

export function AnimalEditScreen({ route }: StaticScreenProps<AnimalEditParams>): ReactNode {
  const { animalId, draft } = route.params;
  const navigation = useNavigation();
  const records = useGroupRecords();
  const enqueueWrite = useEnqueueWrite();
  const { addPhotos } = usePhotoUploader();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const { createId } = useDevice();
  // Changes are measured against the animal as it was opened, so that they do not undo another member's edit.
  const [initialAnimal] = useState(() => records.animals.get(animalId ?? ''));
  const [initialRoutineIds] = useState(() =>
    listAnimalRoutines(records, animalId ?? '').map(({ routine }) => routine.id),
  );
  const [addedCount, setAddedCount] = useState(0);
  const { control, handleSubmit, getValues, reset, formState } = useForm({
    resolver: zodResolver(createAnimalFormSchema(useLocalDay().today)),
    defaultValues: { ...toAnimalFormValues(initialAnimal ?? {}, initialRoutineIds), ...draft },
  });
  const isDeleted = initialAnimal !== undefined && !records.animals.has(initialAnimal.id);
  const validationMessage = Object.keys(formState.errors).length > 0 ? INVALID_FORM_MESSAGE : null;
  const isArchived = getOpenArchivePeriod(records, animalId ?? '') !== undefined;

  function enqueueChanges(
    id: string,
    { routineIds, ...fields }: Omit<AnimalFormOutput, 'newPhotos'>,
  ): Promise<boolean> {
    const writes: Write[] = buildAssignmentWrites(id, initialRoutineIds, routineIds, createId);
    if (!initialAnimal) return enqueueWrite({ kind: 'createAnimal', payload: { id, ...fields } }, ...writes);
    const changes = pickChangedFields(initialAnimal, fields);
    if (Object.keys(changes).length > 0) writes.unshift({ kind: 'updateAnimal', payload: { id, changes } });
    return enqueueWrite(...writes);
  }

  async function saveAnimal({ newPhotos, ...values }: AnimalFormOutput): Promise<boolean> {
    const id = initialAnimal?.id ?? createId();
    if (!(await enqueueChanges(id, values))) return false;
    if (!initialAnimal) showToast({ message: `Added ${values.name}` });
    await addPhotos(id, newPhotos);
    return true;
  }

  async function saveAndClose(values: AnimalFormOutput): Promise<void> {
    if (await saveAnimal(values)) navigation.goBack();
  }

  async function saveAndAddAnother(values: AnimalFormOutput): Promise<void> {
    if (!(await saveAnimal(values))) return;
    reset(toAnimalFormValues({ species: values.species, location: values.location }, values.routineIds));
    setAddedCount(addedCount + 1);
  }

  return (
    <FormFrame
      // Remounting scrolls the emptied form back to the top.
      key={addedCount}
      title={initialAnimal ? `Edit ${initialAnimal.name}` : 'New animal'}
      hasUnsavedChanges={formState.isDirty || (draft !== undefined && addedCount === 0)}
      errorMessage={
        isDeleted ? `${initialAnimal.name} has been deleted, so changes can't be saved.` : validationMessage
      }
      primaryAction={{ label: 'Save animal', onSubmit: handleSubmit(saveAndClose) }}
      secondaryAction={
        initialAnimal
          ? undefined
          : { label: 'Save and add another', onSubmit: handleSubmit(saveAndAddAnother) }
      }
    >
      <Controller
        control={control}
        name="newPhotos"
        render={({ field }) => (
          <>
            <PhotoStrip
              animal={records.animals.get(animalId ?? '')}
              chosenFiles={field.value}
              getDraft={() => ({ purpose: 'photos', animalId, values: getValues() })}
              onAdd={(files) => field.onChange([...field.value, ...files])}
              onRemove={({ uri }) => field.onChange(field.value.filter((file) => file.uri !== uri))}
            />
            {isOffline && field.value.length > 0 && (
              <Notice
                icon="cloud-offline-outline"
                message="Photos need a connection. They stay on this phone until you send them."
              />
            )}
          </>
        )}
      />
      <AnimalFields control={control} animalId={animalId} />
      {!isArchived && (
        <Controller
          control={control}
          name="routineIds"
          render={({ field }) => <RoutineChoices routineIds={field.value} onChange={field.onChange} />}
        />
      )}
    </FormFrame>
  );
}
