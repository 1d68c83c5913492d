import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { getOpenArchivePeriod } from '@domain/animals';
import type { HealthEntry } from '@domain/records';
import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { useGroupRecords } from '@/services/sync/hooks';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';

export function EntryActions({ entry }: { entry: HealthEntry }): ReactNode {
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const isArchived = getOpenArchivePeriod(useGroupRecords(), entry.animalId) !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  const prefill = { title: entry.title, instructions: entry.dose ?? '', animalIds: [entry.animalId] };

  /** Leaves first, so that the screen does not show its own entry as missing. */
  function deleteEntry(): void {
    setIsConfirming(false);
    navigation.goBack();
    void enqueueWrite({ kind: 'deleteHealthEntries', payload: { ids: [entry.id] } });
  }

  return (
    <>
      <CardList>
        {entry.type === 'medication' && !isArchived && (
          <ListRow
            title="Create a routine from this"
            subtitle="Check off each dose on Today"
            leading={<IconCircle icon="repeat" />}
            hasChevron
            onPress={() => navigation.navigate('RoutineEdit', { prefill })}
          />
        )}
        <ListRow
          title="Delete entry"
          titleColor="danger"
          leading={<IconCircle icon="trash-outline" tone="danger" />}
          onPress={() => setIsConfirming(true)}
        />
      </CardList>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this entry?"
          message="It's removed from the health record and the history for everyone. This can't be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
