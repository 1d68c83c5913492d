import type { ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, joinDetails } from '@domain/text';
import { AvatarStack } from '@/components/common/AvatarStack';
import { CardSegment } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SPACE } from '@/constants';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { isEqualToDepth } from '@/utils/isEqualToDepth';
import { preventLineBreaks } from '@/utils/preventLineBreaks';

import type { AgendaActions, ItemDraft } from '../hooks/useAgendaActions';
import type { AgendaRow } from '../services/agenda';
import { DoneGroupRow, OpenGroupRow } from './AgendaGroupRow';
import { AgendaItemRow } from './AgendaItemRow';
import { DueStatus } from './DueStatus';

type AgendaRowViewProps = {
  row: AgendaRow;
  isFirst: boolean;
  isLast: boolean;
  /** Separates this row's card from the next one in the same section. */
  hasGap: boolean;
  dueTitle: string;
  canCatchUp: boolean;
  draft?: ItemDraft;
  actions: AgendaActions;
};

function AgendaRowContent({
  row,
  isFirst,
  isLast,
  hasGap,
  dueTitle,
  canCatchUp,
  draft,
  actions,
}: AgendaRowViewProps): ReactNode {
  const isOverdue = row.section === 'overdue';
  if (row.type === 'section') {
    const title = { overdue: 'Overdue', due: dueTitle, done: 'Done' }[row.section];
    const catchUp = { label: 'Catch up', onPress: () => actions.openSheet({ type: 'catchUp' }) };
    return (
      <SectionTitle
        title={`${title} · ${row.itemCount}`}
        color={isOverdue ? 'danger' : 'text'}
        action={isOverdue && canCatchUp ? catchUp : undefined}
      />
    );
  }

  const GroupRowView = row.section === 'done' ? DoneGroupRow : OpenGroupRow;
  return (
    <View style={hasGap && styles.gap}>
      <CardSegment isFirst={isFirst} isLast={isLast} isDanger={isOverdue}>
        {row.type === 'item' && <AgendaItemRow row={row} draft={draft} actions={actions} />}
        {row.type === 'group' && <GroupRowView row={row} actions={actions} />}
        {row.type === 'backlog' && (
          <ListRow
            testID="agenda-backlog"
            title={row.occurrence.title}
            subtitle={joinDetails([
              describeAnimals(row.animals),
              preventLineBreaks(`${formatCount(row.dayCount, 'day')} missed`),
            ])}
            leading={<AvatarStack animals={row.animals} />}
            badge={<DueStatus occurrence={row.occurrence} />}
            trailing={<Icon name={row.isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
            aria-expanded={row.isExpanded}
            onPress={() => actions.toggleExpanded(row.key)}
          />
        )}
      </CardSegment>
    </View>
  );
}

/** Rows are rebuilt on every change, so they are compared by content: props, then the row, then its occurrence and animal lists. */
export const AgendaRowView = memo(AgendaRowContent, (previous, next) => isEqualToDepth(previous, next, 3));

const styles = StyleSheet.create({ gap: { paddingBottom: SPACE.md } });
