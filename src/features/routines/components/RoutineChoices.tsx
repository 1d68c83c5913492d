import type { ReactNode } from 'react';
import { useState } from 'react';

import type { RoutineDetails } from '@domain/schedule';
import { getRoutinesById } from '@domain/schedule';
import { compareNames, joinDetails, normalizeText } from '@domain/text';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { CheckboxRow } from '@/components/form/CheckboxRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SearchField } from '@/components/form/SearchField';
import { ListSheet } from '@/components/modal/ListSheet';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { toggleValue } from '@/utils/toggleValue';

import {
  describeRoutineSchedule,
  hasRoutineEnded,
  listActiveAssignedAnimals,
} from '../services/routineLabels';

const MAX_INLINE_COUNT = 6;

type RoutineChoicesProps = { routineIds: string[]; onChange: (routineIds: string[]) => void };

/** Lets an animal join the group's routines. The most widely shared are in the form, and all are in a sheet. */
export function RoutineChoices({ routineIds, onChange }: RoutineChoicesProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [query, setQuery] = useState('');
  const routines = [...getRoutinesById(records).values()]
    .filter((details) => !hasRoutineEnded(details, today))
    .sort(
      (first, second) =>
        second.assignments.length - first.assignments.length ||
        compareNames(first.latestRevision.title, second.latestRevision.title),
    );
  if (routines.length === 0) return null;

  function renderRoutine(details: RoutineDetails): ReactNode {
    const { id } = details.routine;
    return (
      <CheckboxRow
        key={id}
        title={details.latestRevision.title}
        subtitle={joinDetails([
          describeRoutineSchedule(details),
          describeAnimals(listActiveAssignedAnimals(records, details)),
        ])}
        isChecked={routineIds.includes(id)}
        onPress={() => onChange(toggleValue(routineIds, id))}
      />
    );
  }

  return (
    <FieldFrame label="Routines" hint="A routine you tick starts today for this animal.">
      <CardList>
        {routines
          .filter(({ routine }, index) => index < MAX_INLINE_COUNT || routineIds.includes(routine.id))
          .map(renderRoutine)}
      </CardList>
      {routines.length > MAX_INLINE_COUNT && (
        <Button
          label={`All ${routines.length} routines`}
          variant="plain"
          size="pill"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ListSheet
          title="Routines"
          subtitle={`${routineIds.length} selected`}
          isFullHeight
          items={routines.filter(({ latestRevision }) =>
            normalizeText(latestRevision.title).includes(normalizeText(query)),
          )}
          getKey={({ routine }) => routine.id}
          renderRow={renderRoutine}
          header={<SearchField placeholder="Search routines" value={query} onChange={setQuery} />}
          footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
