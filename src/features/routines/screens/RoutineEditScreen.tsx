import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { listActiveAnimals } from '@domain/animals';
import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { OVERDUE_WINDOW_DAYS } from '@domain/limits';
import { listNextDates } from '@domain/recurrence';
import { getRoutinesById } from '@domain/schedule';
import { formatCount } from '@domain/text';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { useToast } from '@/components/common/ToastContext';
import { ChecklistEditor } from '@/components/form/ChecklistEditor';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldFrame';
import { FormTextField } from '@/components/form/TextField';
import { FormFrame, INVALID_FORM_MESSAGE } from '@/components/layout/FormFrame';
import { AnimalsField } from '@/features/animals/components/AnimalsField';
import { RoutineReminderSwitch } from '@/features/reminders/components/RoutineReminderSwitch';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroup } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import { formatRelativeDay } from '@/utils/dateFormat';

import { RecurrenceCard } from '../components/RecurrenceCard';
import { RoutineSummary } from '../components/RoutineSummary';
import type { RoutineEditParams } from '../services/initialFormValues';
import { getInitialFormValues } from '../services/initialFormValues';
import type { RoutineFormValues } from '../services/routineForm';
import {
  buildCreationWrites,
  buildUpdateWrites,
  createRoutineFormSchema,
  toNewRoutineSettings,
} from '../services/routineForm';
import { listActiveAssignedAnimals, listAssignedAnimals } from '../services/routineLabels';
import { ROUTINE_STARTERS } from '../services/routineStarters';

function hasCachedCompletion(records: GroupRecords, routineId: string): boolean {
  return [...records.routineCompletionsByDate.values()].some((completions) =>
    [...completions.values()].some((completion) => completion.routineId === routineId),
  );
}

/** Today does not show a routine until its first date, so the message names that date. */
function describeAddedRoutine(values: RoutineFormValues, today: DateString): string {
  const [nextDate] = listNextDates(toNewRoutineSettings(values), values.startDate, today, 1);
  return nextDate ? `Routine added. Next due ${formatRelativeDay(nextDate, today)}.` : 'Routine added';
}

export function RoutineEditScreen({ route: { params } }: StaticScreenProps<RoutineEditParams>): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  const { today } = useLocalDay();
  const { groupType } = useGroup();
  const { createId } = useDevice();
  const [routineId] = useState(() => params.routineId ?? createId());
  const [existing] = useState(() => getRoutinesById(records).get(routineId));
  const [initialValues] = useState(() => getInitialFormValues(records, params, today, createId));
  const [isStartLocked] = useState(() => existing !== undefined && hasCachedCompletion(records, routineId));
  // The phone holds recent completions only. The server decides for a routine that is older.
  const mayHaveOlderCompletions =
    existing !== undefined && existing.routine.startDate < addDays(today, -OVERDUE_WINDOW_DAYS);
  const canHaveCompletions = isStartLocked || mayHaveOlderCompletions;
  const archivedCount = existing
    ? listAssignedAnimals(records, existing).length - listActiveAssignedAnimals(records, existing).length
    : 0;

  const form = useForm({
    resolver: zodResolver(createRoutineFormSchema(archivedCount > 0)),
    defaultValues: initialValues,
  });
  const { control, handleSubmit, formState, setValue } = form;
  const values = { ...initialValues, ...useWatch({ control }) } as RoutineFormValues;

  // A group's first animal can be added from this form, and is then the routine's animal.
  const [firstAnimal] = listActiveAnimals(records);
  const [hadNoAnimals] = useState(firstAnimal === undefined);
  const addedAnimalId = hadNoAnimals ? firstAnimal?.id : undefined;
  useEffect(() => {
    if (addedAnimalId) setValue('animalIds', [addedAnimalId], { shouldDirty: true, shouldValidate: true });
  }, [addedAnimalId, setValue]);

  async function saveRoutine(validValues: RoutineFormValues): Promise<void> {
    const writes = existing
      ? buildUpdateWrites(routineId, initialValues, validValues, createId)
      : buildCreationWrites(routineId, validValues, createId);
    if (!(await enqueueWrite(...writes))) return;
    if (params.copyOfRoutineId) navigation.dispatch(StackActions.popTo('RoutineDetail', { routineId }));
    else navigation.goBack();
    if (!existing) showToast({ message: describeAddedRoutine(validValues, today) });
  }

  return (
    <FormFrame
      title={existing ? 'Edit routine' : 'New routine'}
      hasUnsavedChanges={formState.isDirty}
      errorMessage={Object.keys(formState.errors).length > 0 ? INVALID_FORM_MESSAGE : null}
      primaryAction={{ label: 'Save routine', onSubmit: handleSubmit(saveRoutine) }}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        returnKeyType="done"
      />
      {values.title === '' && (
        <ChipGroup layout="scroll">
          {ROUTINE_STARTERS[groupType].map(({ title, icon }) => (
            <Chip
              key={title}
              label={title}
              icon={icon}
              onPress={() => setValue('title', title, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={control}
        name="instructions"
        label="Instructions (optional)"
        placeholder="Amount or dose"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="animalIds"
        render={({ field, fieldState }) => (
          <AnimalsField
            animalIds={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            hint={
              archivedCount > 0
                ? `Also on hold for ${formatCount(archivedCount, 'archived animal')}.`
                : undefined
            }
          />
        )}
      />
      <RecurrenceCard form={form} canChooseNextDate={canHaveCompletions || values.anchorDate !== null} />
      <FieldRow>
        <Controller
          control={control}
          name="startDate"
          render={({ field }) => (
            <DateField
              label="Starts"
              value={field.value}
              onChange={field.onChange}
              isDisabled={isStartLocked}
              hint={canHaveCompletions ? 'Fixed once checked off' : undefined}
            />
          )}
        />
        <Controller
          control={control}
          name="endDate"
          render={({ field, fieldState }) => (
            <DateField
              label="Ends"
              placeholder="Never"
              value={field.value}
              minimumDate={values.startDate}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
              error={fieldState.error?.message}
            />
          )}
        />
      </FieldRow>
      <RoutineSummary values={values} existing={existing} />
      <Controller
        control={control}
        name="checklist"
        render={({ field, fieldState }) => (
          <ChecklistEditor steps={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <RoutineReminderSwitch routineId={routineId} />
    </FormFrame>
  );
}
