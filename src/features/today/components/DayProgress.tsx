import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sumBy } from '@domain/collections';
import { countOpenItems } from '@domain/dueItems';
import { formatCount } from '@domain/text';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { PALETTE, SPACE } from '@/constants';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { formatTime } from '@/utils/dateFormat';

import type { Agenda } from '../services/agenda';
import type { AgendaTask } from '../services/agendaTasks';

const RING_SIZE = 58;
const RING_WIDTH = 7;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MAX_FRACTION_TOTAL = 9;

function describeNextTask({ occurrence, openAnimals }: AgendaTask): string {
  const time = occurrence.kind === 'routine' ? ` at ${formatTime(occurrence.timeSlot.timeOfDay)}` : '';
  return `Next: ${occurrence.title} for ${describeAnimals(openAnimals)}${time}`;
}

type DayProgressProps = Pick<Agenda, 'dayTasks' | 'overdueTasks'> & { isFiltered: boolean };

function describeFinishedDay({ dayTasks, overdueTasks, isFiltered }: DayProgressProps): string {
  const overdueCount = countOpenItems(overdueTasks);
  const skippedCount = sumBy(
    dayTasks,
    ({ animals, completionsByAnimalId }) =>
      animals.filter(({ id }) => completionsByAnimalId.get(id)?.status === 'skipped').length,
  );
  if (overdueCount > 0)
    return `${formatCount(overdueCount, 'earlier item is', 'earlier items are')} still open.`;
  if (skippedCount > 0) return `${formatCount(skippedCount, 'item was', 'items were')} skipped.`;
  return isFiltered ? 'For the animals in this filter.' : 'Everyone is looked after.';
}

export function DayProgress(props: DayProgressProps): ReactNode {
  const { dayTasks } = props;
  const totalCount = sumBy(dayTasks, ({ animals }) => animals.length);
  if (totalCount === 0) return null;
  const openCount = countOpenItems(dayTasks);
  const doneCount = totalCount - openCount;
  const nextTask = dayTasks.find(({ openAnimals }) => openAnimals.length > 0);
  const ring = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };

  return (
    <Card tone="periwinkle" style={styles.card}>
      <View role="img" accessible aria-label={`${doneCount} of ${totalCount} done`} style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
          <Circle {...ring} stroke={PALETTE.card} />
          {doneCount > 0 && (
            <Circle
              {...ring}
              stroke={PALETTE.action}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * doneCount) / totalCount, RING_LENGTH]}
            />
          )}
        </Svg>
        {nextTask ? (
          <StyledText variant="label" maxFontSizeMultiplier={1.1}>
            {totalCount <= MAX_FRACTION_TOTAL
              ? `${doneCount}/${totalCount}`
              : `${Math.floor((100 * doneCount) / totalCount)}%`}
          </StyledText>
        ) : (
          <Icon name="checkmark" size={26} color="action" />
        )}
      </View>
      <View style={styles.text}>
        <StyledText variant="cardTitle" maxFontSizeMultiplier={1.4}>
          {nextTask ? `${openCount} left today` : 'All done for today'}
        </StyledText>
        <StyledText variant="detail" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {nextTask ? describeNextTask(nextTask) : describeFinishedDay(props)}
        </StyledText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  text: { flex: 1 },
});
