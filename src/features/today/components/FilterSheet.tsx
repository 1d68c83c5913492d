import type { ReactNode } from 'react';

import { listActiveAnimals } from '@domain/animals';
import { getSpeciesPlural } from '@domain/species';
import { compareNames } from '@domain/text';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { StyledText } from '@/components/common/StyledText';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { PickerOption } from '@/components/form/PickerField';
import { PickerField } from '@/components/form/PickerField';
import { Sheet } from '@/components/modal/Sheet';
import { AnimalsField } from '@/features/animals/components/AnimalsField';
import { listFacetValues } from '@/features/animals/services/animalSearch';
import { useGroupRecords } from '@/services/sync/hooks';

import type { AgendaFilter } from '../services/agendaTasks';
import { isFilterActive, NO_FILTER } from '../services/agendaTasks';

const MAX_CHIP_COUNT = 12;

type FacetChoiceProps = {
  label: string;
  options: PickerOption<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
};

/** Chips for a few options, and the platform's picker for many. */
function FacetChoice({ label, options, value, onChange }: FacetChoiceProps): ReactNode {
  if (options.length === 0) return null;
  if (options.length > MAX_CHIP_COUNT) {
    return (
      <PickerField
        label={label}
        options={[
          { value: '', label: 'All' },
          ...[...options].sort((first, second) => compareNames(first.label, second.label)),
        ]}
        value={value ?? ''}
        onChange={(nextValue) => onChange(nextValue || null)}
      />
    );
  }
  return (
    <FieldFrame label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

type FilterSheetProps = {
  filter: AgendaFilter;
  onChange: (filter: AgendaFilter) => void;
  onClose: () => void;
};

export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactNode {
  const animals = listActiveAnimals(useGroupRecords());
  const footer = (
    <>
      <Button label="Show care" onPress={onClose} />
      <Button
        label="Clear filter"
        variant="plain"
        size="pill"
        isDisabled={!isFilterActive(filter)}
        onPress={() => onChange(NO_FILTER)}
      />
    </>
  );
  return (
    <Sheet title="Filter" footer={footer} onClose={onClose}>
      <FacetChoice
        label="Species"
        options={listFacetValues(animals, 'species').map((value) => ({
          value,
          label: getSpeciesPlural(value),
        }))}
        value={filter.species}
        onChange={(species) => onChange({ ...filter, species })}
      />
      <FacetChoice
        label="Location"
        options={listFacetValues(animals, 'location').map((value) => ({ value, label: value }))}
        value={filter.location}
        onChange={(location) => onChange({ ...filter, location })}
      />
      {animals.length === 0 && (
        <StyledText color="textSecondary">Once there are animals, choose whose care to see here.</StyledText>
      )}
      {animals.length > 0 && (
        <AnimalsField
          animalIds={[...filter.animalIds]}
          onChange={(animalIds) => onChange({ ...filter, animalIds })}
        />
      )}
    </Sheet>
  );
}
