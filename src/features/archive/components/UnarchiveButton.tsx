import type { ReactNode } from 'react';
import { useState } from 'react';

import type { Animal } from '@domain/records';
import { Button } from '@/components/common/Button';
import { usePermission } from '@/services/session/GroupContext';

import { UnarchiveSheet } from './UnarchiveSheet';

/** Renders nothing for a role that cannot edit. */
export function UnarchiveButton({ animal }: { animal: Animal }): ReactNode {
  const canEdit = usePermission('editRecords');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {canEdit && (
        <Button label="Unarchive" variant="outline" size="pill" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <UnarchiveSheet animals={[animal]} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
