import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CareDay, CareDayStatus } from '@domain/careDays';
import { splitIntoChunks } from '@domain/collections';
import { formatCount } from '@domain/text';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { PALETTE, SPACE } from '@/constants';

const DAYS_PER_ROW = 15;
const LEGEND = [
  { status: 'done', label: 'Done' },
  { status: 'skipped', label: 'Skipped' },
  { status: 'missed', label: 'Missed' },
  { status: 'notDue', label: 'Not due' },
] as const;

function DayCell({ status }: { status: CareDayStatus }): ReactNode {
  return (
    <View style={[styles.cell, styles[status]]}>
      {status === 'skipped' && <Icon name="remove" size={11} color="warning" />}
      {status === 'missed' && <Icon name="close" size={11} color="danger" />}
    </View>
  );
}

/** Oldest day first, ending with today. */
export function CareGrid({ days }: { days: CareDay[] }): ReactNode {
  const summary = LEGEND.map(
    ({ status, label }) =>
      `${label} ${formatCount(days.filter((day) => day.status === status).length, 'day')}`,
  ).join(', ');
  return (
    <View role="img" accessible aria-label={`Last ${days.length} days: ${summary}`} style={styles.grid}>
      {splitIntoChunks(days, DAYS_PER_ROW).map((rowDays, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowDays.map(({ date, status }) => (
            <DayCell key={date} status={status} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function CareGridLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND.map(({ status, label }) => (
        <View key={status} style={styles.legendItem}>
          <View style={styles.legendCell}>
            <DayCell status={status} />
          </View>
          <StyledText variant="caption" color="textSecondary">
            {label}
          </StyledText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.xs },
  cell: { flex: 1, aspectRatio: 1, borderRadius: 5, alignItems: 'center', justifyContent: 'center' },
  done: { backgroundColor: PALETTE.periwinkle },
  skipped: { backgroundColor: PALETTE.creamStrong },
  missed: { backgroundColor: PALETTE.dangerBorder },
  open: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, outlineColor: PALETTE.action },
  notDue: { backgroundColor: PALETTE.muted },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  legendCell: { width: 14, flexDirection: 'row' },
});
