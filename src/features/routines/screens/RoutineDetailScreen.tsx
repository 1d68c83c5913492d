import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRoutinesById } from '@domain/schedule';
import { formatCount, joinDetails } from '@domain/text';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { StyledText } from '@/components/common/StyledText';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { METRICS, SPACE } from '@/constants';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { RoutineReminderSwitch } from '@/features/reminders/components/RoutineReminderSwitch';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatDate } from '@/utils/dateFormat';

import { RoutineActions } from '../components/RoutineActions';
import { RoutineAnimalsSheet } from '../components/RoutineAnimalsSheet';
import { RoutineSteps } from '../components/RoutineSteps';
import {
  describeNextDates,
  describeRoutineSchedule,
  getInactiveStatus,
  listActiveAssignedAnimals,
  listAssignedAnimals,
} from '../services/routineLabels';

export function RoutineDetailScreen({
  route: { params },
}: StaticScreenProps<{ routineId: string }>): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const [isListingAnimals, setIsListingAnimals] = useState(false);
  const details = getRoutinesById(records).get(params.routineId);
  if (!details) return <MissingRecordScreen recordName="routine" />;

  const { routine, latestRevision } = details;
  const status = getInactiveStatus(records, details, today);
  const animals = listActiveAssignedAnimals(records, details);
  const assignedAnimals = listAssignedAnimals(records, details);
  const archivedCount = assignedAnimals.length - animals.length;
  const period = joinDetails([
    `From ${formatDate(routine.startDate, today)}`,
    latestRevision.endDate && `Until ${formatDate(latestRevision.endDate, today)}`,
  ]);
  const footer = canEdit && (
    <Button
      label="Edit routine"
      icon="create-outline"
      onPress={() => navigation.navigate('RoutineEdit', { routineId: routine.id })}
    />
  );

  return (
    <ScreenFrame header={<StackHeader />} footer={footer} isScrollable>
      <View style={styles.titles}>
        <StyledText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.3}>
          {latestRevision.title}
        </StyledText>
        {status && <Badge {...status} />}
      </View>
      <CardList>
        <ListRow
          title={describeRoutineSchedule(details)}
          subtitle={`${describeNextDates(latestRevision, routine.startDate, today)}\n${period}`}
          leading={<IconCircle icon="repeat" size={METRICS.avatar} />}
        />
        <ListRow
          title={describeAnimals(animals) || 'No active animals'}
          subtitle={
            archivedCount > 0 ? `On hold for ${formatCount(archivedCount, 'archived animal')}` : undefined
          }
          leading={<AvatarStack animals={animals} />}
          hasChevron={assignedAnimals.length > 0}
          onPress={assignedAnimals.length > 0 ? () => setIsListingAnimals(true) : undefined}
        />
      </CardList>
      <RoutineSteps revision={latestRevision} checklistDone={[]} />
      <RoutineReminderSwitch routineId={routine.id} />
      {canEdit && <RoutineActions details={details} />}
      {isListingAnimals && (
        <RoutineAnimalsSheet
          title={latestRevision.title}
          animals={assignedAnimals}
          onClose={() => setIsListingAnimals(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ titles: { alignItems: 'flex-start', gap: SPACE.xs } });
