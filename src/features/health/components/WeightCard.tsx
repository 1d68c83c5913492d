import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths } from '@domain/dates';
import { listByAnimal } from '@domain/groupRecords';
import { formatCount } from '@domain/text';
import { buildWeightChart, listWeightEntries } from '@domain/weightChart';
import { formatWeight } from '@domain/weights';
import { Button } from '@/components/common/Button';
import { Card, CardList } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { StyledText } from '@/components/common/StyledText';
import { SPACING } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useAccount } from '@/services/session/SessionContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatDate } from '@/utils/dateFormat';

import { describeWeightChange } from '../services/entryLabels';
import { WeightPlot } from './WeightPlot';
import { WeightUnitTabs } from './WeightUnitTabs';

/** Counted back from the latest weight, so that no range is empty. */
const RANGES = [
  { label: '1 month', monthCount: 1 },
  { label: '3 months', monthCount: 3 },
  { label: '1 year', monthCount: 12 },
];

function EmptyWeightCard({ animalId }: { animalId: string }): ReactNode {
  const navigation = useNavigation();
  const canEdit = usePermission('editRecords');
  const addWeight = (): void =>
    navigation.navigate('HealthEntryEdit', { animalIds: [animalId], type: 'weight' });
  return (
    <CardList>
      <ListRow
        title="No weights yet"
        subtitle="Weights are charted here."
        leading={<IconCircle icon="scale-outline" />}
        control={
          canEdit && (
            <Button
              label="Add"
              accessibilityLabel="Add a weight"
              variant="secondary"
              size="pill"
              onPress={addWeight}
              style={styles.add}
            />
          )
        }
      />
    </CardList>
  );
}

export function WeightCard({ animalId }: { animalId: string }): ReactNode {
  const { healthEntries } = useGroupRecords();
  const unit = useAccount().user.weightUnit;
  const { today } = useLocalDay();
  const [monthCount, setMonthCount] = useState<number | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const weights = useMemo(
    () => listWeightEntries(listByAnimal(healthEntries, animalId)),
    [healthEntries, animalId],
  );
  const lastDate = weights.at(-1)?.date ?? today;
  const chart = useMemo(() => {
    const startDate = monthCount ? addMonths(lastDate, -monthCount) : '';
    return buildWeightChart(
      weights.filter(({ date }) => date >= startDate),
      unit,
    );
  }, [weights, lastDate, monthCount, unit]);
  const shownWeight = weights.find(({ id }) => id === selectedId) ?? weights.at(-1);
  if (!chart || !shownWeight) return <EmptyWeightCard animalId={animalId} />;

  const previousWeight = weights[weights.indexOf(shownWeight) - 1];
  const [shownValue, shownUnit] = formatWeight(shownWeight.weightKg, unit).split(' ');
  const ranges = RANGES.filter(
    (range) =>
      range.monthCount === monthCount ||
      (weights[0]?.date ?? lastDate) < addMonths(lastDate, -range.monthCount),
  );

  function selectRange(count: number | null): void {
    setMonthCount(count);
    setSelectedId(null);
  }

  return (
    <Card>
      <View style={styles.header}>
        <View aria-live="polite" testID="weight-readout" style={styles.readout}>
          <StyledText variant="label" color="textSecondary">
            Weight · {formatDate(shownWeight.date, today)}
          </StyledText>
          <StyledText variant="screenTitle" maxFontSizeMultiplier={1.3}>
            {shownValue} <StyledText variant="bodyMedium">{shownUnit}</StyledText>
          </StyledText>
          <StyledText variant="detail" color="textSecondary">
            {previousWeight ? describeWeightChange(shownWeight, previousWeight, unit, today) : 'First weight'}
          </StyledText>
        </View>
        <WeightUnitTabs />
      </View>
      <WeightPlot
        chart={chart}
        label={`Chart of ${formatCount(chart.points.length, 'weight')}. Each is also listed under Weights.`}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      {ranges.length > 0 && (
        <ChipGroup layout="fill">
          {[...ranges, { label: 'All time', monthCount: null }].map((range) => (
            <Chip
              key={range.label}
              label={range.label}
              isSelected={range.monthCount === monthCount}
              onPress={() => selectRange(range.monthCount)}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  readout: { flex: 1 },
  add: { marginRight: SPACING.sm },
});
