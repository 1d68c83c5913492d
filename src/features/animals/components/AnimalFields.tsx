import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { Controller, useController, useWatch } from 'react-hook-form';

import { listActiveAnimals, listAllAnimals } from '@domain/animals';
import { SEXES } from '@domain/records';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Notice } from '@/components/common/Notice';
import { PillTabs } from '@/components/common/PillTabs';
import { DateField } from '@/components/form/DateField';
import { FieldFrame, FieldRow } from '@/components/form/FieldFrame';
import { FormTextField } from '@/components/form/TextField';
import { useGroupRecords } from '@/services/sync/hooks';

import type { AnimalFormOutput, AnimalFormValues } from '../services/animalForm';
import { SEX_LABELS } from '../services/animalLabels';
import { listFacetValues } from '../services/animalSearch';
import { SpeciesField } from './SpeciesField';

const SEX_OPTIONS = SEXES.map((sex) => ({ value: sex, label: SEX_LABELS[sex] }));
const MAX_LOCATION_SUGGESTIONS = 8;

type AnimalFieldsProps = { control: Control<AnimalFormValues, unknown, AnimalFormOutput>; animalId?: string };

export function AnimalFields({ control, animalId }: AnimalFieldsProps): ReactNode {
  const records = useGroupRecords();
  const tagId = useWatch({ control, name: 'tagId' }).trim().toLowerCase();
  const { value: location, onChange: setLocation } = useController({ control, name: 'location' }).field;
  const animalWithSameTag = tagId
    ? listAllAnimals(records).find(
        (animal) => animal.id !== animalId && animal.tagId?.toLowerCase() === tagId,
      )
    : undefined;
  const locations = listFacetValues(listActiveAnimals(records), 'location').slice(
    0,
    MAX_LOCATION_SUGGESTIONS,
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="species"
        render={({ field, fieldState }) => (
          <SpeciesField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="breed"
          label="Breed"
          placeholder="Optional"
          returnKeyType="done"
        />
        <FormTextField
          control={control}
          name="tagId"
          label="ID or tag"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FieldRow>
      {animalWithSameTag && (
        <Notice message={`${animalWithSameTag.name} has this tag too. You can still save.`} />
      )}
      <FieldFrame label="Sex">
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <PillTabs options={SEX_OPTIONS} value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldFrame>
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Birth date"
            placeholder="Unknown"
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="Pen, room or foster home"
        returnKeyType="done"
      />
      {locations.length > 0 && (
        <ChipGroup layout="scroll">
          {locations.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === location}
              onPress={() => setLocation(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        control={control}
        name="notes"
        label="About"
        placeholder="Temperament, diet, anything a helper should know"
        multiline
      />
    </>
  );
}
