import type { ReactNode } from 'react';
import { useState } from 'react';

import { getOpenArchivePeriod } from '@domain/animals';
import type { Animal } from '@domain/records';
import { listAnimalRoutines } from '@domain/schedule';
import { Button } from '@/components/common/Button';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Notice } from '@/components/common/Notice';
import { StyledText } from '@/components/common/StyledText';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Sheet } from '@/components/modal/Sheet';
import { describeError } from '@/services/api/errorMessages';
import { useGroupRecords } from '@/services/sync/hooks';

import { useAnimalDeletion } from '../hooks/useAnimalDeletion';
import { describeDeletionLosses } from '../services/deletionLosses';
import { EffectList } from './EffectList';

const ERROR_MESSAGES = { offline: 'Deleting needs a connection.' };

/** `onArchive` replaces `onClose` when the user chooses to archive instead. */
type DeleteAnimalSheetProps = { animal: Animal; onArchive: () => void; onClose: () => void };

export function DeleteAnimalSheet({ animal, onArchive, onClose }: DeleteAnimalSheetProps): ReactNode {
  const records = useGroupRecords();
  const { careCountQuery, deletion } = useAnimalDeletion(animal);
  const [hasChosenArchive, setHasChosenArchive] = useState(false);
  const isArchived = getOpenArchivePeriod(records, animal.id) !== undefined;
  const hasSharedRoutine = listAnimalRoutines(records, animal.id).some(({ assignments }) =>
    assignments.some(({ animalId }) => animalId !== animal.id),
  );
  const error = deletion.error ?? careCountQuery.error;

  const footer = (
    <>
      {error && <Notice tone="danger" message={describeError(error, ERROR_MESSAGES)} />}
      {isArchived ? (
        <Button label="Keep in Archived" onPress={onClose} />
      ) : (
        <Button label="Archive instead" onPress={() => setHasChosenArchive(true)} />
      )}
      {careCountQuery.isError ? (
        <Button label="Try again" variant="secondary" onPress={() => void careCountQuery.refetch()} />
      ) : (
        <Button
          label="Delete forever"
          variant="dangerSoft"
          isDisabled={careCountQuery.isPending}
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={`Delete ${animal.name}?`}
      footer={footer}
      isClosing={hasChosenArchive}
      onClose={hasChosenArchive ? onArchive : onClose}
    >
      <StyledText color="textSecondary">
        Deleting is for everyone in the group and can&apos;t be undone. An archived animal keeps every record.
      </StyledText>
      {careCountQuery.isPending && <ListSkeleton rowCount={2} />}
      {careCountQuery.isSuccess && (
        <FieldFrame
          label="What will be lost"
          hint={hasSharedRoutine ? 'Routines shared with other animals carry on.' : undefined}
        >
          <EffectList
            lines={describeDeletionLosses(records, animal, careCountQuery.data)}
            iconColor="danger"
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
