import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@domain/text';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { METRICS, SPACE } from '@/constants';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';

import type { AgendaActions } from '../hooks/useAgendaActions';
import { useLateness } from '../hooks/useLateness';
import type { GroupRow } from '../services/agenda';
import {
  describeCompletions,
  formatDoneTitle,
  formatDueTime,
  formatOpenSubtitle,
} from '../services/agendaLabels';
import { DueStatus } from './DueStatus';

type GroupRowProps = { row: GroupRow; actions: AgendaActions };

export function OpenGroupRow({ row, actions }: GroupRowProps): ReactNode {
  const { occurrence, animals, openAnimals, totalCount, section, isExpanded } = row;
  const { today } = useLocalDay();
  const lateTime = useLateness(occurrence) && formatDueTime(occurrence, today);
  const isFuture = occurrence.dueDate > today;
  const canCheckOff = usePermission('editRecords') && openAnimals.length > 0;
  const doneCount = totalCount - openAnimals.length;
  const progressText = `${doneCount} of ${totalCount} done`;
  const subtitle = formatOpenSubtitle(
    section === 'due' && !isFuture ? progressText : describeAnimals(animals),
    lateTime,
    occurrence.kind === 'routine' ? occurrence.revision.instructions : '',
  );

  return (
    <View testID="agenda-group">
      <ListRow
        title={occurrence.title}
        subtitle={subtitle}
        leading={<AvatarStack animals={animals} />}
        badge={<DueStatus occurrence={occurrence} isHidden={openAnimals.length === 0} />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        aria-expanded={isExpanded}
        onPress={() => actions.toggleExpanded(row.key)}
      />
      {!isFuture && (
        <View style={styles.actionRow}>
          <View style={styles.progress}>
            <ProgressBar
              value={doneCount}
              total={totalCount}
              label={`${occurrence.title}, ${progressText}`}
            />
          </View>
          {canCheckOff && occurrence.kind === 'routine' && (
            <IconButton
              icon="ellipsis-horizontal"
              label={`More options: ${occurrence.title}`}
              size={METRICS.icon}
              color="action"
              onPress={() => actions.openSheet({ type: 'row', row })}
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

export function DoneGroupRow({ row, actions }: GroupRowProps): ReactNode {
  const { occurrence, animals, completions, authorNames, isExpanded } = row;
  const localDay = useLocalDay();
  const canUncheck = usePermission('editRecords') && isExpanded;

  return (
    <View testID="agenda-group">
      <ListRow
        title={formatDoneTitle(occurrence)}
        titleColor="textSecondary"
        subtitle={joinDetails([
          describeAnimals(animals),
          describeCompletions(occurrence, completions, authorNames, localDay),
        ])}
        leading={<AvatarStack animals={animals} />}
        trailing={
          <>
            <PendingMark recordId={completions.at(-1)?.id ?? ''} />
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          </>
        }
        aria-expanded={isExpanded}
        onPress={() => actions.toggleExpanded(row.key)}
      />
      {canUncheck && (
        <View style={styles.actionRow}>
          <Button
            label={`Uncheck all ${completions.length}`}
            variant="dangerSoft"
            size="pill"
            onPress={() => actions.openSheet({ type: 'uncheckGroup', row })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the list still when the buttons disappear.
  actionRow: {
    minHeight: METRICS.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.xs,
    marginTop: -SPACE.sm,
    marginBottom: SPACE.sm,
    paddingHorizontal: 14,
  },
  progress: { flex: 1, minWidth: SPACE.xxl },
});
