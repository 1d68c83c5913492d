import type { ReactNode } from 'react';
import { useMemo } from 'react';

import type { Animal } from '@domain/records';
import { getSpeciesPlural } from '@domain/species';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';

import { listFacetValues } from '../services/animalSearch';

type SpeciesFilterProps = {
  animals: readonly Animal[];
  value: string | null;
  onChange: (species: string | null) => void;
};

/** Renders nothing when there is only one species and no filter to clear. */
export function SpeciesFilter({ animals, value, onChange }: SpeciesFilterProps): ReactNode {
  const speciesList = useMemo(() => listFacetValues(animals, 'species'), [animals]);
  if (speciesList.length < 2 && value === null) return null;
  return (
    <ChipGroup layout="scroll">
      <Chip
        label="All"
        accessibilityLabel="All species"
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {speciesList.map((species) => (
        <Chip
          key={species}
          label={getSpeciesPlural(species)}
          leading={<SpeciesIllustration species={species} size={20} />}
          isSelected={species === value}
          onPress={() => onChange(species)}
        />
      ))}
    </ChipGroup>
  );
}
