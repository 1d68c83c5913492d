import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { DateString } from '@domain/dates';
import type { HealthEntryType } from '@domain/records';
import { formatWeight, parseWeight } from '@domain/weights';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { StyledText } from '@/components/common/StyledText';
import { DateField } from '@/components/form/DateField';
import { FieldFrame, FieldRow } from '@/components/form/FieldFrame';
import { FormTextField } from '@/components/form/TextField';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { useAccount } from '@/services/session/SessionContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { HEALTH_TYPE_DETAILS } from '../healthEntryTypes';
import type { DueInterval } from '../services/dueIntervals';
import { addInterval, formatInterval, listQuickIntervals } from '../services/dueIntervals';
import type { EntryFormValues } from '../services/entryForm';
import { FIELD_LABELS } from '../services/entryForm';
import { suggestTitles } from '../services/titleSuggestions';

type ControlProps = { control: Control<EntryFormValues> };

export function EntryTypeField({
  control,
  types,
}: ControlProps & { types: readonly HealthEntryType[] }): ReactNode {
  const { value, onChange } = useController({ control, name: 'type' }).field;
  return (
    <FieldFrame label="Type">
      <ChipGroup layout="fill">
        {types.map((type) => (
          <Chip
            key={type}
            label={HEALTH_TYPE_DETAILS[type].label}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

function WeightField({ control }: ControlProps): ReactNode {
  const unit = useAccount().user.weightUnit;
  const weightKg = parseWeight(useWatch({ control, name: 'weight' }), unit);
  const animalCount = useWatch({ control, name: 'animalIds' }).length;
  const scopeText = animalCount > 1 ? ` for each of the ${animalCount} animals` : '';
  return (
    <FormTextField
      control={control}
      name="weight"
      label="Weight"
      inputMode="decimal"
      returnKeyType="done"
      // Shows at once that "1,200" is read as 1.2.
      hint={weightKg ? `Saves as ${formatWeight(weightKg, unit)}${scopeText}` : undefined}
      trailing={
        <StyledText variant="bodyMedium" color="textSecondary" style={styles.unit}>
          {unit}
        </StyledText>
      }
    />
  );
}

function TitleField({ control, type }: ControlProps & { type: keyof typeof FIELD_LABELS }): ReactNode {
  const { value: title, onChange: setTitle } = useController({ control, name: 'title' }).field;
  const suggestions = suggestTitles(useGroupRecords().healthEntries, type, title).filter(
    (suggestion) => suggestion !== title,
  );
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={FIELD_LABELS[type].title}
        placeholder={`For example, ${FIELD_LABELS[type].example}`}
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipGroup layout="scroll">
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} color="action" onPress={() => setTitle(suggestion)} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

/** `previousInterval` is offered among the quick choices. */
export function EntryFields({
  control,
  previousInterval = null,
}: ControlProps & { previousInterval?: DueInterval | null }): ReactNode {
  const { today } = useLocalDay();
  const type = useWatch({ control, name: 'type' });
  const date = useController({ control, name: 'date' });
  const nextDue = useController({ control, name: 'nextDueDate' });
  const intervals = listQuickIntervals(type, previousInterval);
  const getDueDate = (interval: DueInterval): DateString => addInterval(date.field.value, interval);
  const selectedInterval = intervals.find((interval) => getDueDate(interval) === nextDue.field.value);

  /** A due date that matches a quick choice keeps its distance from the date. */
  function changeDate(newDate: DateString): void {
    date.field.onChange(newDate);
    if (selectedInterval) nextDue.field.onChange(addInterval(newDate, selectedInterval));
  }

  const dateField = (
    <DateField
      label="Date"
      value={date.field.value}
      maximumDate={today}
      onChange={changeDate}
      error={date.fieldState.error?.message}
    />
  );
  const notesField = (
    <FormTextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
  );
  if (type === 'weight') {
    return (
      <>
        <WeightField control={control} />
        {dateField}
        {notesField}
      </>
    );
  }

  const labels = FIELD_LABELS[type];
  const optionalProps = { control, placeholder: 'Optional', returnKeyType: 'done' } as const;
  return (
    <>
      <TitleField control={control} type={type} />
      {labels.dose ? (
        <FieldRow>
          {dateField}
          <FormTextField {...optionalProps} name="dose" label={labels.dose} autoCapitalize="none" />
        </FieldRow>
      ) : (
        dateField
      )}
      <DateField
        label={labels.nextDueDate}
        placeholder="None"
        value={nextDue.field.value}
        minimumDate={date.field.value}
        onChange={nextDue.field.onChange}
        onClear={() => nextDue.field.onChange(null)}
        error={nextDue.fieldState.error?.message}
      />
      <ChipGroup layout="scroll">
        {intervals.map((interval) => (
          <Chip
            key={formatInterval(interval)}
            label={formatInterval(interval)}
            isSelected={interval === selectedInterval}
            onPress={() => nextDue.field.onChange(getDueDate(interval))}
          />
        ))}
      </ChipGroup>
      <FormTextField {...optionalProps} name="vetName" label={labels.vetName} autoCapitalize="words" />
      {notesField}
    </>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACE.lg } });
