import type { ReactNode } from 'react';
import { useState } from 'react';

import { LIMITS } from '@domain/limits';
import { Button } from '@/components/common/Button';
import { SpeciesIllustration } from '@/components/common/SpeciesIllustration';
import { ValueField } from '@/components/form/ValueField';
import { Sheet } from '@/components/modal/Sheet';
import { SpeciesField } from '@/features/animals/components/SpeciesField';
import { createTextSchema } from '@/utils/formSchemas';

const LABEL = 'Species for rows without one';
const speciesSchema = createTextSchema(LIMITS.nameLength, 'Choose a species.');

type DefaultSpeciesFieldProps = {
  value: string | undefined;
  onChange: (species: string | undefined) => void;
};

/** Edits in a sheet, because each change sends the file again. */
export function DefaultSpeciesField({ value, onChange }: DefaultSpeciesFieldProps): ReactNode {
  const [input, setInput] = useState<{ species: string; error?: string } | null>(null);

  function confirmSpecies(species: string): void {
    const { data, error } = speciesSchema.safeParse(species);
    setInput(error ? { species, error: error.issues[0]?.message } : null);
    if (data) onChange(data);
  }

  return (
    <>
      <ValueField
        label={LABEL}
        text={value ?? 'Choose a species'}
        isPlaceholder={!value}
        leading={value ? <SpeciesIllustration species={value} size={26} /> : null}
        hasChevron={!value}
        onPress={() => setInput({ species: value ?? '' })}
        onClear={value ? () => onChange(undefined) : undefined}
      />
      {input && (
        <Sheet
          title={LABEL}
          onClose={() => setInput(null)}
          footer={<Button label="Use this species" onPress={() => confirmSpecies(input.species)} />}
        >
          <SpeciesField
            value={input.species}
            error={input.error}
            onChange={(species) => setInput({ species })}
          />
        </Sheet>
      )}
    </>
  );
}
