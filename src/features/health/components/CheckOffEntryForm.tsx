import type { ReactNode } from 'react';
import { useState } from 'react';

import { listHealthDueItems } from '@domain/dueItems';
import type { GroupRecords } from '@domain/groupRecords';
import { getMemberName } from '@domain/groupRecords';
import type { HealthEntry } from '@domain/records';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Badge } from '@/components/common/Badge';
import { CardList } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { FormFrame } from '@/components/layout/FormFrame';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { useAccount } from '@/services/session/SessionContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatDate } from '@/utils/dateFormat';

import { useEntryForm } from '../hooks/useEntryForm';
import { measureInterval } from '../services/dueIntervals';
import type { EntryFormValues } from '../services/entryForm';
import { createRepeatValues, toEntryFields } from '../services/entryForm';
import { findEntryCompletion, getDueBadge } from '../services/entryLabels';
import { buildCheckOffWrites } from '../services/entryWrites';
import { EntryFields } from './EntryFields';

/** Warns when an item stopped being due while the form was open, because the dose may have been given. */
function describeResolvedItem(records: GroupRecords, entries: HealthEntry[]): string | null {
  const openEntryIds = new Set(listHealthDueItems(records).map(({ entry }) => entry.id));
  const entry = entries.find(({ id }) => !openEntryIds.has(id));
  if (!entry) return null;
  const animalName = records.animals.get(entry.animalId)?.name ?? 'a deleted animal';
  const completion = findEntryCompletion(records, entry);
  const status = completion
    ? `Already done by ${getMemberName(records, completion.completedBy)}`
    : 'No longer due';
  return `${status} for ${animalName}. Check before giving it again.`;
}

export function CheckOffEntryForm({ entries }: { entries: [HealthEntry, ...HealthEntry[]] }): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const { clock, createId } = useDevice();
  const { weightUnit } = useAccount().user;
  const [isSaving, setIsSaving] = useState(false);
  const { control, handleSubmit, saveAndClose, frameProps } = useEntryForm(
    createRepeatValues(entries, today),
  );
  const [first] = entries;
  const animals = entries.flatMap(({ animalId }) => records.animals.get(animalId) ?? []);
  // The user's own check-off resolves the items too.
  const warning = isSaving ? null : describeResolvedItem(records, entries);

  async function checkOffEntries(values?: EntryFormValues): Promise<void> {
    const followUp = values && toEntryFields(values, weightUnit);
    const completedAt = clock.getNow().toISOString();
    const writes = buildCheckOffWrites(entries, { completedAt, followUp, createId });
    const undoMessage = animals.length > 1 ? `Checked off ${describeAnimals(animals)}` : undefined;
    setIsSaving(true);
    if (!(await saveAndClose(writes, undoMessage))) setIsSaving(false);
  }

  return (
    <FormFrame
      {...frameProps}
      title={first.title}
      primaryAction={{ label: 'Save entry', onSubmit: handleSubmit(checkOffEntries) }}
      secondaryAction={{ label: 'Just mark done', onSubmit: () => checkOffEntries() }}
    >
      {warning && <Notice tone="danger" message={warning} />}
      <CardList>
        <ListRow
          title={describeAnimals(animals)}
          subtitle={`Last logged ${formatDate(first.date, today)}`}
          leading={<AvatarStack animals={animals} />}
          badge={first.nextDueDate && <Badge {...getDueBadge(first.nextDueDate, today)} />}
        />
      </CardList>
      <EntryFields control={control} previousInterval={measureInterval(first)} />
    </FormFrame>
  );
}
