import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { groupBy } from '@domain/collections';
import { countOpenItems } from '@domain/dueItems';
import type { CompletionStatus } from '@domain/records';
import { formatCount, joinDetails } from '@domain/text';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Button } from '@/components/common/Button';
import { StyledText } from '@/components/common/StyledText';
import { CheckboxRow } from '@/components/form/CheckboxRow';
import { ListSheet } from '@/components/modal/ListSheet';
import { SPACE } from '@/constants';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { formatDate } from '@/utils/dateFormat';
import { toggleValue } from '@/utils/toggleValue';

import { useCheckOff } from '../hooks/useCheckOff';
import type { AgendaTask, RoutineOccurrence } from '../services/agendaTasks';
import { getScheduledTime } from '../services/checkOffWrites';

const EXPLANATION =
  "Skip what was missed, or mark what was done but not recorded. Today's care and health items stay open.";

type RoutineTask = AgendaTask & { occurrence: RoutineOccurrence };
/** The tasks are oldest first. */
type RoutineBacklog = [routineId: string, tasks: RoutineTask[]];

function listBacklogs(tasks: readonly AgendaTask[]): RoutineBacklog[] {
  const routineTasks = tasks.filter((task): task is RoutineTask => task.occurrence.kind === 'routine');
  return [...groupBy(routineTasks, ({ occurrence }) => occurrence.revision.routineId)];
}

type CatchUpSheetProps = { overdueTasks: readonly AgendaTask[]; onClose: () => void };

/** Resolves the overdue routine items, each at its scheduled time. Today's items and health items stay open. */
export function CatchUpSheet({ overdueTasks, onClose }: CatchUpSheetProps): ReactNode {
  const { today, timezone } = useLocalDay();
  const checkOffItems = useCheckOff();
  const backlogs = useMemo(() => listBacklogs(overdueTasks), [overdueTasks]);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selectedTasks = backlogs.flatMap(([routineId, tasks]) =>
    excludedIds.includes(routineId) ? [] : tasks,
  );
  const selectedText = formatCount(countOpenItems(selectedTasks), 'item');

  function resolveTasks(status: CompletionStatus): void {
    const checkOffs = selectedTasks.flatMap(({ occurrence, openAnimals }) => {
      const details = { status, completedAt: getScheduledTime(occurrence, timezone) };
      return openAnimals.map(({ id }) => ({ occurrence, animalId: id, details }));
    });
    onClose();
    void checkOffItems(checkOffs, `${status === 'done' ? 'Checked off' : 'Skipped'} ${selectedText}`);
  }

  function renderBacklog([routineId, tasks]: RoutineBacklog): ReactNode {
    const animals = [...new Set(tasks.flatMap(({ openAnimals }) => openAnimals))];
    const firstDate = formatDate(tasks[0]?.occurrence.dueDate ?? today, today);
    return (
      <CheckboxRow
        title={tasks.at(-1)?.occurrence.title ?? ''}
        subtitle={joinDetails([
          describeAnimals(animals),
          `${formatCount(countOpenItems(tasks), 'item')} since ${firstDate}`,
        ])}
        leading={<AvatarStack animals={animals} />}
        isChecked={!excludedIds.includes(routineId)}
        onPress={() => setExcludedIds(toggleValue(excludedIds, routineId))}
      />
    );
  }

  const header = (
    <>
      <StyledText color="textSecondary" maxFontSizeMultiplier={1.5}>
        {EXPLANATION}
      </StyledText>
      {backlogs.length > 2 && (
        <Button
          label={excludedIds.length > 0 ? 'Select all' : 'Select none'}
          variant="plain"
          size="pill"
          style={styles.selectButton}
          onPress={() =>
            setExcludedIds(excludedIds.length > 0 ? [] : backlogs.map(([routineId]) => routineId))
          }
        />
      )}
    </>
  );
  const footer = (
    <>
      <Button
        label={`Skip ${selectedText}`}
        isDisabled={selectedTasks.length === 0}
        onPress={() => resolveTasks('skipped')}
      />
      <Button
        label={`Mark ${selectedText} done`}
        variant="secondary"
        isDisabled={selectedTasks.length === 0}
        onPress={() => resolveTasks('done')}
      />
    </>
  );

  return (
    <ListSheet
      title="Catch up"
      items={backlogs}
      getKey={([routineId]) => routineId}
      renderRow={renderBacklog}
      header={header}
      footer={footer}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ selectButton: { alignSelf: 'flex-end', marginBottom: -SPACE.sm } });
