import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import type { HealthEntryType } from '@domain/records';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { CheckOffEntryForm } from '../components/CheckOffEntryForm';
import { EditEntryForm } from '../components/EditEntryForm';
import { NewEntryForm } from '../components/NewEntryForm';
import { createBlankValues, createRepeatValues } from '../services/entryForm';

type HealthEntryEditParams =
  | { animalIds: string[]; type?: HealthEntryType }
  | { entryId: string }
  | { repeatedEntryId: string }
  | { dueEntryIds: string[] };

export function HealthEntryEditScreen({
  route: { params },
}: StaticScreenProps<HealthEntryEditParams>): ReactNode {
  const { today } = useLocalDay();
  // The entries as they were opened, so that another member's change discards no typing and is not undone.
  const [entries] = useState(useGroupRecords().healthEntries);
  const missingScreen = <MissingRecordScreen recordName="entry" />;

  if ('animalIds' in params)
    return (
      <NewEntryForm initialValues={createBlankValues(params.animalIds, params.type ?? 'vaccine', today)} />
    );
  if ('dueEntryIds' in params) {
    const [first, ...others] = params.dueEntryIds.flatMap((id) => entries.get(id) ?? []);
    return first ? <CheckOffEntryForm entries={[first, ...others]} /> : missingScreen;
  }
  const entry = entries.get('entryId' in params ? params.entryId : params.repeatedEntryId);
  if (!entry) return missingScreen;
  return 'entryId' in params ? (
    <EditEntryForm entry={entry} />
  ) : (
    <NewEntryForm initialValues={createRepeatValues([entry], today)} />
  );
}
