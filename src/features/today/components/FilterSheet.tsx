import type { ReactNode } from 'react';

import { listActiveAnimals } from '@domain/animals';
import { getSpeciesPlural } from '@domain/species';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Sheet } from '@/components/modal/Sheet';
import { AnimalsField } from '@/features/animals/components/AnimalsField';
import { listFacetValues } from '@/features/animals/services/animalSearch';
import { useGroupRecords } from '@/services/sync/hooks';

import type { AgendaFilter } from '../services/agendaTasks';
import { isFilterActive, NO_FILTER } from '../services/agendaTasks';

const FACETS = [
  { field: 'species', label: 'Species', formatValue: getSpeciesPlural },
  { field: 'location', label: 'Location', formatValue: (location: string) => location },
] as const;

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
      {FACETS.map(({ field, label, formatValue }) => {
        const values = listFacetValues(animals, field);
        return (
          values.length > 0 && (
            <FieldFrame key={field} label={label}>
              <ChipGroup>
                {values.map((value) => (
                  <Chip
                    key={value}
                    label={formatValue(value)}
                    isSelected={filter[field] === value}
                    onPress={() => onChange({ ...filter, [field]: filter[field] === value ? null : value })}
                  />
                ))}
              </ChipGroup>
            </FieldFrame>
          )
        );
      })}
      {animals.length > 0 && (
        <AnimalsField
          animalIds={[...filter.animalIds]}
          onChange={(animalIds) => onChange({ ...filter, animalIds })}
        />
      )}
    </Sheet>
  );
}
