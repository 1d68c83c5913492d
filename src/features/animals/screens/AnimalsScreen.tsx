import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listActiveAnimals } from '@domain/animals';
import { countOverdueItemsByAnimal } from '@domain/dueItems';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Badge } from '@/components/common/Badge';
import { BlankState } from '@/components/common/BlankState';
import { CardSegment } from '@/components/common/Card';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/common/FloatingButton';
import { ListRow } from '@/components/common/ListRow';
import { SearchField } from '@/components/form/SearchField';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { SPACING } from '@/constants';
import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { SpeciesFilter } from '../components/SpeciesFilter';
import { describeAnimal } from '../services/animalLabels';
import { matchesFacet, searchAnimals } from '../services/animalSearch';

export function AnimalsScreen(): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const [query, setQuery] = useState('');
  const [species, setSpecies] = useState<string | null>(null);
  const animals = listActiveAnimals(records);
  const matchingAnimals = searchAnimals(animals, query).filter((animal) =>
    matchesFacet(animal, 'species', species),
  );
  const overdueCounts = useMemo(() => countOverdueItemsByAnimal(records, today), [records, today]);
  const addAnimal = (): void => navigation.navigate('AnimalEdit', {});

  if (records.animals.size === 0) {
    return (
      <TabScreenFrame title="Animals" isScrollable>
        <BlankState
          title="No animals yet"
          message={
            canEdit
              ? 'Add your first animal to start sharing its care.'
              : 'Animals appear here once an editor adds them.'
          }
          species={['Rabbit', 'Chicken']}
          action={canEdit ? { label: 'Add an animal', onPress: addAnimal } : undefined}
        />
      </TabScreenFrame>
    );
  }

  return (
    <TabScreenFrame title="Animals">
      <FlashList
        data={matchingAnimals}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.filters}>
            <SearchField placeholder="Search name, tag or breed" value={query} onChange={setQuery} />
            <SpeciesFilter animals={animals} value={species} onChange={setSpecies} />
          </View>
        }
        ListEmptyComponent={
          <BlankState
            icon="search"
            tone="neutral"
            title="No matches"
            message="Try another name, tag, breed or location."
          />
        }
        renderItem={({ item: animal, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matchingAnimals.length - 1}>
            <ListRow
              title={animal.name}
              subtitle={describeAnimal(animal, today)}
              leading={<AnimalAvatar animal={animal} size={52} />}
              badge={
                overdueCounts.has(animal.id) && (
                  <Badge tone="danger" label={`${overdueCounts.get(animal.id)} overdue`} />
                )
              }
              hasChevron
              onPress={() => navigation.navigate('AnimalDetail', { animalId: animal.id })}
            />
          </CardSegment>
        )}
      />
      {canEdit && <FloatingButton label="Add an animal" onPress={addAnimal} />}
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { ...screenStyles.listContent, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  filters: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
