import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOpenArchivePeriod } from '@domain/animals';
import { listByAnimal } from '@domain/groupRecords';
import { formatCount } from '@domain/text';
import { buildWeightChart, listWeightEntries } from '@domain/weightChart';
import { formatWeight } from '@domain/weights';
import { Card, CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { PillTabs } from '@/components/common/PillTabs';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useAccount } from '@/services/session/SessionContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatDate } from '@/utils/dateFormat';

import { describeWeightChange } from '../services/entryLabels';
import type { WeightRange } from '../services/weightRanges';
import { filterByRange, listRangeOptions } from '../services/weightRanges';
import { WeightPlot } from './WeightPlot';
import { WeightUnitTabs } from './WeightUnitTabs';

const UNIT_TABS_WIDTH = 98;

/** Invites an editor to start the chart of an active animal. */
function EmptyWeightCard({ animalId }: { animalId: string }): ReactNode {
  const navigation = useNavigation();
  const canEdit = usePermission('editRecords');
  const isArchived = getOpenArchivePeriod(useGroupRecords(), animalId) !== undefined;
  if (!canEdit || isArchived) return null;

  return (
    <CardList>
      <ListRow
        title="Add a weight"
        subtitle="Weights are charted here"
        leading={<IconCircle icon="scale-outline" />}
        hasChevron
        onPress={() => navigation.navigate('HealthEntryEdit', { animalIds: [animalId], type: 'weight' })}
      />
    </CardList>
  );
}

export function WeightCard({ animalId }: { animalId: string }): ReactNode {
  const { healthEntries } = useGroupRecords();
  const unit = useAccount().user.weightUnit;
  const { today } = useLocalDay();
  const [range, setRange] = useState<WeightRange>('All');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const weights = useMemo(
    () => listWeightEntries(listByAnimal(healthEntries, animalId)),
    [healthEntries, animalId],
  );
  const chart = useMemo(() => buildWeightChart(filterByRange(weights, range), unit), [weights, range, unit]);
  const shownWeight = weights.find(({ id }) => id === selectedId) ?? weights.at(-1);
  if (!chart || !shownWeight) return <EmptyWeightCard animalId={animalId} />;

  const previousWeight = weights[weights.indexOf(shownWeight) - 1];
  const [shownValue, shownUnit] = formatWeight(shownWeight.weightKg, unit).split(' ');
  const rangeOptions = listRangeOptions(weights, range);

  function selectRange(newRange: WeightRange): void {
    setRange(newRange);
    setSelectedId(null);
  }

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.readout}>
          <StyledText variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
            Weight · {formatDate(shownWeight.date, today)}
          </StyledText>
          <StyledText
            aria-live="polite"
            testID="weight-readout"
            variant="screenTitle"
            maxFontSizeMultiplier={1.3}
          >
            {shownValue} <StyledText variant="bodyMedium">{shownUnit}</StyledText>
          </StyledText>
        </View>
        <View style={styles.units}>
          <WeightUnitTabs />
        </View>
      </View>
      <StyledText variant="detail" color="textSecondary" style={styles.change}>
        {previousWeight ? describeWeightChange(shownWeight, previousWeight, unit, today) : 'First weight'}
      </StyledText>
      <WeightPlot
        chart={chart}
        label={`Chart of ${formatCount(chart.points.length, 'weight')}. Each is also listed under Weights.`}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      {rangeOptions.length > 1 && <PillTabs options={rangeOptions} value={range} onChange={selectRange} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  readout: { flex: 1 },
  units: { width: UNIT_TABS_WIDTH },
  change: { marginTop: -SPACE.sm },
});
