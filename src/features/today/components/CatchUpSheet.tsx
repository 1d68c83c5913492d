import type { ReactNode } from 'react';
import { useState } from 'react';

import { groupBy, sumBy } from '@domain/collections';
import type { CompletionStatus } from '@domain/records';
import { formatCount } from '@domain/text';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { StyledText } from '@/components/common/StyledText';
import { CheckMark } from '@/components/form/Checkbox';
import { Sheet } from '@/components/modal/Sheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatDate } from '@/utils/dateFormat';
import { toDeviceInstant } from '@/utils/deviceTime';

import { useCheckOff } from '../hooks/useCheckOff';
import type { AgendaTask } from '../services/agendaTasks';

type CatchUpSheetProps = { overdueTasks: readonly AgendaTask[]; onClose: () => void };

/** Resolves the overdue routine items, each at its scheduled time. Today's items and health items stay open. */
export function CatchUpSheet({ overdueTasks, onClose }: CatchUpSheetProps): ReactNode {
  const { today, timezone } = useLocalDay();
  const checkOffItems = useCheckOff();
  const [excludedRoutineIds, setExcludedRoutineIds] = useState<string[]>([]);
  const tasks = overdueTasks.flatMap(({ occurrence, openAnimals }) =>
    occurrence.kind === 'routine' ? [{ occurrence, animalIds: openAnimals.map(({ id }) => id) }] : [],
  );
  const selectedTasks = tasks.filter(
    ({ occurrence }) => !excludedRoutineIds.includes(occurrence.revision.routineId),
  );
  const formatItemCount = (countedTasks: typeof tasks): string =>
    formatCount(
      sumBy(countedTasks, ({ animalIds }) => animalIds.length),
      'item',
    );

  function resolveTasks(status: CompletionStatus): void {
    const checkOffs = selectedTasks.map((task) => {
      const completedAt = toDeviceInstant(
        task.occurrence.dueDate,
        task.occurrence.timeSlot.timeOfDay,
        timezone,
      ).toISOString();
      return { ...task, details: { status, completedAt } };
    });
    onClose();
    void checkOffItems(
      checkOffs,
      `${status === 'done' ? 'Checked off' : 'Skipped'} ${formatItemCount(selectedTasks)}`,
    );
  }

  const footer = (
    <>
      <Button
        label={`Skip ${formatItemCount(selectedTasks)}`}
        isDisabled={selectedTasks.length === 0}
        onPress={() => resolveTasks('skipped')}
      />
      <Button
        label={`Mark ${formatItemCount(selectedTasks)} done`}
        variant="secondary"
        isDisabled={selectedTasks.length === 0}
        onPress={() => resolveTasks('done')}
      />
    </>
  );

  return (
    <Sheet title="Catch up" footer={footer} onClose={onClose}>
      <StyledText color="textSecondary">
        {
          "Skip what was missed, or mark what was done but not recorded. Today's care and health items stay open."
        }
      </StyledText>
      <CardList>
        {[...groupBy(tasks, ({ occurrence }) => occurrence.revision.routineId)].map(
          ([routineId, routineTasks]) => {
            const isSelected = !excludedRoutineIds.includes(routineId);
            return (
              <ListRow
                key={routineId}
                role="checkbox"
                aria-checked={isSelected}
                title={routineTasks.at(-1)?.occurrence.title ?? ''}
                subtitle={`${formatItemCount(routineTasks)} since ${formatDate(routineTasks[0]?.occurrence.dueDate ?? today, today)}`}
                trailing={<CheckMark isChecked={isSelected} />}
                onPress={() =>
                  setExcludedRoutineIds(
                    isSelected
                      ? [...excludedRoutineIds, routineId]
                      : excludedRoutineIds.filter((id) => id !== routineId),
                  )
                }
              />
            );
          },
        )}
      </CardList>
    </Sheet>
  );
}
