import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@domain/text';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { METRICS, SPACE } from '@/constants';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useIsCompact } from '@/utils/useIsCompact';

import type { AgendaActions } from '../hooks/useAgendaActions';
import type { GroupRow } from '../services/agenda';
import { formatDueTime } from '../services/agendaLabels';
import { DueStatus } from './DueStatus';

type AgendaGroupRowProps = { row: GroupRow; actions: AgendaActions };

export function AgendaGroupRow({ row, actions }: AgendaGroupRowProps): ReactNode {
  const { occurrence, animals, openAnimals, totalCount, skippedCount, section, isExpanded } = row;
  const { today } = useLocalDay();
  const isFuture = occurrence.dueDate > today;
  const canCheckOff = usePermission('editRecords') && openAnimals.length > 0;
  const canLeaveOut = canCheckOff && isExpanded && occurrence.kind === 'routine';
  const isCompact = useIsCompact();
  const doneCount = totalCount - openAnimals.length;
  const progressText = `${doneCount} of ${totalCount} done`;
  const showsProgress = section !== 'done' && !isFuture;
  const subtitle = joinDetails([
    section === 'due' && !isFuture ? progressText : describeAnimals(animals),
    section !== 'due' && formatDueTime(occurrence, today),
    skippedCount > 0 && `${skippedCount} skipped`,
    section !== 'done' && occurrence.kind === 'routine' && occurrence.revision.instructions,
  ]);

  return (
    <View testID="agenda-group">
      <ListRow
        title={occurrence.title}
        titleColor={section === 'done' ? 'textSecondary' : 'text'}
        subtitle={subtitle}
        leading={<AvatarStack animals={animals} />}
        badge={
          section !== 'done' && <DueStatus occurrence={occurrence} isHidden={openAnimals.length === 0} />
        }
        trailing={
          <>
            {section === 'done' && <Icon name="checkmark-done" color="success" />}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          </>
        }
        aria-expanded={isExpanded}
        onPress={() => actions.toggleExpanded(row.key)}
      />
      {showsProgress && (
        <View style={styles.progressRow}>
          {!(isCompact && canLeaveOut) && (
            <View style={styles.progress}>
              <ProgressBar
                value={doneCount}
                total={totalCount}
                label={`${occurrence.title}, ${progressText}`}
              />
            </View>
          )}
          {canLeaveOut && (
            <Button
              label="Leave some out"
              variant="plain"
              size="pill"
              onPress={() => actions.openSheet({ type: 'leaveOut', row })}
            />
          )}
          {canCheckOff && (
            <Button
              label={`Check off ${openAnimals.length}`}
              accessibilityLabel={`Check off ${openAnimals.length}: ${occurrence.title}`}
              variant={section === 'overdue' ? 'outline' : 'secondary'}
              size="pill"
              onPress={() => actions.checkOffGroup(row)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The fixed minimum height keeps the list still when the button disappears.
  progressRow: {
    minHeight: METRICS.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -SPACE.sm,
    marginBottom: SPACE.sm,
    paddingHorizontal: 14,
  },
  progress: { flex: 1, minWidth: SPACE.xxl, paddingRight: SPACE.md },
});
