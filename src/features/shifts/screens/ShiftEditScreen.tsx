import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { DateString } from '@domain/dates';
import { SHIFT_LIMITS } from '@domain/shifts';
import { Notice } from '@/components/common/Notice';
import { ChecklistEditor } from '@/components/form/ChecklistEditor';
import { Stepper } from '@/components/form/Stepper';
import { FormTextField } from '@/components/form/TextField';
import { FormFrame, INVALID_FORM_MESSAGE } from '@/components/layout/FormFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useGroup } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { useOnlineWrite } from '@/services/sync/useOnlineWrite';
import { pickChangedFields } from '@/utils/pickChangedFields';

import { RepeatFields } from '../components/RepeatFields';
import { ShiftTimeFields } from '../components/ShiftTimeFields';
import { useShiftContext } from '../hooks/useShiftContext';
import { findRoster } from '../services/rosters';
import { SHIFT_ERROR_MESSAGES } from '../services/shiftErrors';
import type { ShiftFormValues } from '../services/shiftForm';
import {
  createShiftFormSchema,
  getBlankFormValues,
  toCopyFormValues,
  toFormValues,
  toShiftFields,
} from '../services/shiftForm';
import { describeChangeNotice } from '../services/shiftLabels';
import { isUpcoming } from '../services/shiftState';

/** Edits `shiftId`, copies `copiedShiftId`, or starts a new shift on `date`. */
type ShiftEditParams = { shiftId?: string; copiedShiftId?: string; isRepeated?: boolean; date?: DateString };

export function ShiftEditScreen({ route }: StaticScreenProps<ShiftEditParams>): ReactNode {
  const { shiftId, copiedShiftId, isRepeated = false, date } = route.params;
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { groupId } = useGroup();
  const localDay = useLocalDay();
  const { timezone } = localDay;
  const { now } = useShiftContext();
  const roster = findRoster(records, shiftId);
  const filledCount = roster?.filledCount ?? 0;
  // One ID for all attempts, so that a retry after a lost response creates no second shift.
  const [newShiftId] = useState(useDevice().createId);
  const [initialValues] = useState(() => {
    if (roster) return toFormValues(roster.shift, localDay);
    const copiedShift = records.shifts.get(copiedShiftId ?? '');
    return copiedShift
      ? { ...toCopyFormValues(copiedShift, localDay), isRepeated }
      : getBlankFormValues(date ?? localDay.today);
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createShiftFormSchema(timezone, filledCount)),
    defaultValues: initialValues,
  });
  const { dirtyFields, errors } = formState;
  const isMoved = Boolean(dirtyFields.date || dirtyFields.startTime || dirtyFields.endTime);

  const { sendAsync, errorMessage } = useOnlineWrite({
    callApi(api, values: ShiftFormValues) {
      const fields = toShiftFields(values, timezone);
      if (shiftId) {
        const changes = pickChangedFields(toShiftFields(initialValues, timezone), fields);
        return api.PATCH('/shifts/{id}', { params: { path: { id: shiftId } }, body: changes });
      }
      const weekCount = values.isRepeated ? Number(values.weekCount) : 1;
      return api.POST('/shifts', { body: { id: newShiftId, groupId, ...fields, weekCount } });
    },
    successMessage: shiftId ? 'Shift updated' : 'Added to the calendar',
    errorMessages: { ...SHIFT_ERROR_MESSAGES, offline: 'Connect to save this shift.' },
  });

  async function saveAndClose(values: ShiftFormValues): Promise<void> {
    await sendAsync(values);
    if (!navigation.isFocused()) return;
    // The previous screen shows an edited shift, or a new one on the calendar's selected date.
    if (shiftId || values.date === date) navigation.goBack();
    else navigation.dispatch(StackActions.replace('ShiftDetail', { shiftId: newShiftId }));
  }

  return (
    <FormFrame
      title={shiftId ? 'Edit shift' : 'New shift'}
      hasUnsavedChanges={formState.isDirty}
      errorMessage={Object.keys(errors).length > 0 ? INVALID_FORM_MESSAGE : errorMessage}
      primaryAction={{ label: 'Save shift', onSubmit: handleSubmit(saveAndClose) }}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title (optional)"
        placeholder="Morning care"
        returnKeyType="done"
      />
      <ShiftTimeFields control={control} />
      {isMoved && roster && filledCount > 0 && isUpcoming(roster, now) && (
        <Notice
          icon="mail-outline"
          message={`Sign-ups move with the shift. ${describeChangeNotice(filledCount)}`}
        />
      )}
      <Controller
        control={control}
        name="slotsNeeded"
        render={({ field, fieldState }) => (
          <Stepper
            label="People needed"
            minimum={Math.max(1, filledCount)}
            maximum={SHIFT_LIMITS.slotCount}
            value={field.value}
            hint={filledCount > 0 ? `${filledCount} already signed up` : undefined}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {!shiftId && <RepeatFields control={control} />}
      <Controller
        control={control}
        name="checklist"
        render={({ field, fieldState }) => (
          <ChecklistEditor steps={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes for volunteers (optional)"
        placeholder="Where to park, which door to use"
        multiline
      />
    </FormFrame>
  );
}
