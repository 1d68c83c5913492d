import type { ReactNode } from 'react';
import { useState } from 'react';

import { getRoutinesById } from '@domain/schedule';
import { compareNames } from '@domain/text';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { CheckMark } from '@/components/form/Checkbox';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { describeRoutineSchedule, hasRoutineEnded } from '../services/routineLabels';

const PAGE_SIZE = 12;

type RoutineChoicesProps = { routineIds: string[]; onChange: (routineIds: string[]) => void };

/** Lets an animal join the group's routines, the most widely shared first. */
export function RoutineChoices({ routineIds, onChange }: RoutineChoicesProps): ReactNode {
  const { today } = useLocalDay();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const routines = [...getRoutinesById(useGroupRecords()).values()]
    .filter((details) => !hasRoutineEnded(details, today))
    .sort(
      (first, second) =>
        second.assignments.length - first.assignments.length ||
        compareNames(first.latestRevision.title, second.latestRevision.title),
    );
  if (routines.length === 0) return null;

  return (
    <FieldFrame label="Routines" hint="A routine you tick starts today for this animal.">
      <CardList>
        {routines
          .filter(({ routine }, index) => index < shownCount || routineIds.includes(routine.id))
          .map((details) => {
            const { id } = details.routine;
            const isChecked = routineIds.includes(id);
            return (
              <ListRow
                key={id}
                role="checkbox"
                aria-checked={isChecked}
                title={details.latestRevision.title}
                subtitle={describeRoutineSchedule(details)}
                trailing={<CheckMark isChecked={isChecked} />}
                onPress={() =>
                  onChange(isChecked ? routineIds.filter((otherId) => otherId !== id) : [...routineIds, id])
                }
              />
            );
          })}
      </CardList>
      {routines.length > shownCount && (
        <Button
          label="Show more routines"
          variant="plain"
          size="pill"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </FieldFrame>
  );
}
