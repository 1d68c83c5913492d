import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOpenArchivePeriod } from '@domain/animals';
import { addDays } from '@domain/dates';
import { OVERDUE_WINDOW_DAYS } from '@domain/limits';
import { listAnimalRoutines } from '@domain/schedule';
import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { SectionTitle } from '@/components/common/SectionTitle';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import type { AnimalTabProps } from '@/features/animals/components/AnimalTabFrame';
import { AnimalTabFrame } from '@/features/animals/components/AnimalTabFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { hasRoutineEnded } from '../services/routineLabels';
import { RecentCare } from './RecentCare';
import { RoutineCareCard } from './RoutineCareCard';

export function CareTab({ animal, header }: AnimalTabProps): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const isArchived = getOpenArchivePeriod(records, animal.id) !== undefined;
  const canAddRoutine = usePermission('editRecords') && !isArchived;
  const allRoutines = listAnimalRoutines(records, animal.id);
  const routines = allRoutines.filter(
    (details) => !hasRoutineEnded(details, addDays(today, -OVERDUE_WINDOW_DAYS)),
  );
  const listAction = {
    label: 'All routines',
    onPress: () => navigation.navigate('RoutineList', { animalId: animal.id }),
  };
  const footer = canAddRoutine && (
    <Button
      label="Add routine"
      icon="add"
      onPress={() => navigation.navigate('RoutineEdit', { prefill: { animalIds: [animal.id] } })}
    />
  );

  return (
    <AnimalTabFrame animal={animal} footer={footer}>
      <FlashList
        data={routines}
        keyExtractor={({ routine }) => routine.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            {header}
            {allRoutines.length > 0 && <SectionTitle title="Last 30 days" action={listAction} />}
          </>
        }
        ListEmptyComponent={
          <BlankState
            icon="repeat"
            tone={isArchived ? 'neutral' : 'action'}
            title="No routines"
            message={
              canAddRoutine
                ? `Add feeding, medication or anything else that ${animal.name} needs regularly.`
                : undefined
            }
          />
        }
        ListFooterComponent={<RecentCare animal={animal} />}
        renderItem={({ item: details, index }) => (
          <View style={index > 0 && styles.gap}>
            <RoutineCareCard
              details={details}
              animalId={animal.id}
              hasLegend={index === 0}
              onPress={() => navigation.navigate('RoutineDetail', { routineId: details.routine.id })}
            />
          </View>
        )}
      />
    </AnimalTabFrame>
  );
}

const styles = StyleSheet.create({
  list: { ...screenStyles.listContent, paddingTop: SPACE.sm },
  gap: { paddingTop: SPACE.md },
});
