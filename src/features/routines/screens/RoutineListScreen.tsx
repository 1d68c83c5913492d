import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRoutinesById, listAnimalRoutines } from '@domain/schedule';
import { compareNames, normalizeText } from '@domain/text';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Badge } from '@/components/common/Badge';
import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { CardSegment } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SearchField } from '@/components/form/SearchField';
import { ScreenFrame, screenStyles } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { SPACE } from '@/constants';
import { describeAnimals } from '@/features/animals/services/animalLabels';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import {
  describeRoutineSchedule,
  getInactiveStatus,
  listActiveAssignedAnimals,
  listAssignedAnimals,
} from '../services/routineLabels';

const MIN_SEARCHABLE_COUNT = 9;

export function RoutineListScreen({
  route: { params },
}: StaticScreenProps<{ animalId?: string }>): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const [query, setQuery] = useState('');
  const animal = records.animals.get(params.animalId ?? '');

  const rows = useMemo(() => {
    const routines = animal ? listAnimalRoutines(records, animal.id) : [...getRoutinesById(records).values()];
    return routines
      .map((details) => {
        const activeAnimals = listActiveAssignedAnimals(records, details);
        const animals = activeAnimals.length > 0 ? activeAnimals : listAssignedAnimals(records, details);
        const status = getInactiveStatus(records, details, today);
        return { details, title: details.latestRevision.title, animals, status };
      })
      .sort(
        (first, second) =>
          Number(first.status !== null) - Number(second.status !== null) ||
          compareNames(first.title, second.title),
      );
  }, [records, animal, today]);
  const matchingRows = query
    ? rows.filter(({ title, animals }) =>
        normalizeText(`${title} ${describeAnimals(animals)}`).includes(normalizeText(query)),
      )
    : rows;

  const footer = canEdit && (
    <Button
      label="Add routine"
      icon="add"
      onPress={() => navigation.navigate('RoutineEdit', { prefill: animal && { animalIds: [animal.id] } })}
    />
  );
  const blankState = query ? (
    <BlankState icon="search" tone="neutral" title="No matches" message="Try another title or animal." />
  ) : (
    <BlankState
      title="No routines yet"
      message="A routine is care that repeats, like feeding, a walk or a daily dose."
    />
  );

  return (
    <ScreenFrame
      header={<StackHeader title={animal ? `${animal.name}'s routines` : 'Routines'} />}
      footer={footer}
    >
      <FlashList
        data={matchingRows}
        keyExtractor={({ details }) => details.routine.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={
          <View style={styles.search}>
            {(rows.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
              <SearchField placeholder="Search routines" value={query} onChange={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={blankState}
        renderItem={({ item: { details, title, animals, status }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingRows.length - 1}>
            <ListRow
              title={title}
              subtitle={[describeAnimals(animals), describeRoutineSchedule(details)]
                .filter(Boolean)
                .join('\n')}
              leading={<AvatarStack animals={animals} />}
              badge={status && <Badge {...status} />}
              isBadgeBelow
              trailing={<PendingMark recordId={details.routine.id} />}
              hasChevron
              onPress={() => navigation.navigate('RoutineDetail', { routineId: details.routine.id })}
            />
          </CardSegment>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: SPACE.md } });
