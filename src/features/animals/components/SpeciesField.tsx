import type { ReactNode } from 'react';
import { useState } from 'react';

import type { GroupType } from '@domain/records';
import type { KnownSpecies } from '@domain/species';
import { findKnownSpecies, KNOWN_SPECIES } from '@domain/species';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { useGroup } from '@/services/session/GroupContext';

const OTHER_OPTION = 'Other';
const OPTIONS = [...KNOWN_SPECIES, OTHER_OPTION].map((species) => ({ value: species, label: species }));

const COMMON_SPECIES: Record<GroupType, KnownSpecies[]> = {
  household: ['Dog', 'Cat', 'Rabbit', 'Hamster', 'Bird', 'Fish'],
  farm: ['Chicken', 'Goat', 'Sheep', 'Cow', 'Pig', 'Horse'],
  rescue: ['Cat', 'Dog', 'Rabbit', 'Bird', 'Horse'],
};

type SpeciesFieldProps = { value: string; onChange: (species: string) => void; error?: string };

export function SpeciesField({ value, onChange, error }: SpeciesFieldProps): ReactNode {
  const { groupType } = useGroup();
  const [isFreeText, setIsFreeText] = useState(value !== '' && !findKnownSpecies(value));
  const selectedOption = isFreeText ? OTHER_OPTION : (findKnownSpecies(value) ?? null);

  function selectOption(option: string): void {
    if (option === selectedOption) return;
    setIsFreeText(option === OTHER_OPTION);
    onChange(option === OTHER_OPTION ? '' : option);
  }

  return (
    <>
      <PickerField
        label="Species"
        placeholder="Choose a species"
        options={OPTIONS}
        value={selectedOption}
        onChange={selectOption}
        leading={selectedOption && <SpeciesIllustration species={value} size={26} />}
        error={isFreeText ? undefined : error}
      />
      <ChipGroup layout="scroll">
        {COMMON_SPECIES[groupType].map((species) => (
          <Chip
            key={species}
            label={species}
            leading={<SpeciesIllustration species={species} size={22} />}
            isSelected={species === selectedOption}
            onPress={() => selectOption(species)}
          />
        ))}
      </ChipGroup>
      {isFreeText && (
        <TextField
          label="Which species?"
          placeholder="Guinea pig"
          value={value}
          onChangeText={onChange}
          error={error}
          returnKeyType="done"
        />
      )}
    </>
  );
}
