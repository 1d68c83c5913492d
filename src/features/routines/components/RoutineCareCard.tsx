import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOpenArchivePeriod } from '@domain/animals';
import { getCareRecord } from '@domain/careDays';
import type { RoutineDetails } from '@domain/schedule';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { SPACE } from '@/constants';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { describeRoutineSchedule, getInactiveStatus } from '../services/routineLabels';
import { CareGrid, CareGridLegend } from './CareGrid';

type RoutineCareCardProps = {
  details: RoutineDetails;
  animalId: string;
  hasLegend: boolean;
  onPress: () => void;
};

export function RoutineCareCard({ details, animalId, hasLegend, onPress }: RoutineCareCardProps): ReactNode {
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const { days, doneCount, dueCount } = getCareRecord(records, details, animalId, today);
  const archivePeriod = getOpenArchivePeriod(records, animalId);
  const status = archivePeriod
    ? ({ label: archivePeriod.reason === 'died' ? 'Stopped' : 'On hold', tone: 'neutral' } as const)
    : getInactiveStatus(records, details, today);
  const hasMissedDays = days.some((day) => day.status === 'missed');

  return (
    <Touchable onPress={onPress}>
      <Card>
        <View>
          <View style={styles.titleRow}>
            <StyledText variant="cardTitle" style={styles.title}>
              {details.latestRevision.title}
            </StyledText>
            {status ? (
              <Badge {...status} />
            ) : (
              dueCount > 0 && (
                <Badge
                  label={`${doneCount} of ${dueCount} done`}
                  tone={hasMissedDays ? 'warning' : 'success'}
                />
              )
            )}
          </View>
          <StyledText variant="detail" color="textSecondary">
            {describeRoutineSchedule(details)}
          </StyledText>
        </View>
        <CareGrid days={days} />
        {hasLegend && <CareGridLegend />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1 },
});
