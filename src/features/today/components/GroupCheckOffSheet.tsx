import type { ReactNode } from 'react';
import { useState } from 'react';

import type { Animal } from '@domain/records';
import { AvatarStack } from '@/components/common/AvatarStack';
import { CardList } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { AnimalPickerSheet } from '@/features/animals/components/AnimalPickerSheet';
import { useGroupRecords } from '@/services/sync/hooks';

import type { CompletionDetails } from '../services/checkOffWrites';
import { findItemCompletion } from '../services/checkOffWrites';
import type { CheckOffSheetProps } from './CheckOffSheet';
import { CheckOffSheet } from './CheckOffSheet';

type GroupCheckOffSheetProps = Omit<CheckOffSheetProps, 'onResolve' | 'children'> & {
  onResolve: (animals: readonly Animal[], details: CompletionDetails) => void;
};

/** Adds a choice among `animals`. One that another member checks off meanwhile drops out. */
export function GroupCheckOffSheet({
  animals,
  onResolve,
  ...sheetProps
}: GroupCheckOffSheetProps): ReactNode {
  const records = useGroupRecords();
  const [selectedIds, setSelectedIds] = useState(() => new Set(animals.map(({ id }) => id)));
  const [isPicking, setIsPicking] = useState(false);
  const openAnimals = animals.filter(({ id }) => !findItemCompletion(records, sheetProps.occurrence, id));
  const selectedAnimals = openAnimals.filter(({ id }) => selectedIds.has(id));

  return (
    <CheckOffSheet
      {...sheetProps}
      animals={selectedAnimals}
      onResolve={(details) => onResolve(selectedAnimals, details)}
    >
      <CardList>
        {openAnimals.length > 0 ? (
          <ListRow
            title="Leave some out"
            subtitle={`${selectedAnimals.length} of ${openAnimals.length} included`}
            leading={<AvatarStack animals={selectedAnimals} />}
            hasChevron
            onPress={() => setIsPicking(true)}
          />
        ) : (
          <ListRow title="Someone else has just checked these off" />
        )}
      </CardList>
      {isPicking && (
        <AnimalPickerSheet
          title="Animals to include"
          animals={openAnimals}
          initialIds={selectedAnimals.map(({ id }) => id)}
          onConfirm={(animalIds) => setSelectedIds(new Set(animalIds))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </CheckOffSheet>
  );
}
