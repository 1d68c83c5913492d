import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOpenArchivePeriod } from '@domain/animals';
import { countOverdueItemsByAnimal } from '@domain/dueItems';
import type { Animal } from '@domain/records';
import { formatCount } from '@domain/text';
import { Button } from '@/components/common/Button';
import { CardSegment } from '@/components/common/Card';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/common/FloatingButton';
import { SectionTitle } from '@/components/common/SectionTitle';
import { HeaderButton } from '@/components/layout/HeaderButton';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { usePullToRefresh } from '@/services/sync/usePullToRefresh';

import { AnimalListBlankState } from '../components/AnimalListBlankState';
import { AnimalListFilters } from '../components/AnimalListFilters';
import { AnimalListRow } from '../components/AnimalListRow';
import { NoAnimalsState } from '../components/NoAnimalsState';
import { SelectionActions } from '../components/SelectionActions';
import { useAnimalSelection } from '../hooks/useAnimalSelection';
import type { AnimalListFilter } from '../services/animalList';
import { buildAnimalList, createListFilter } from '../services/animalList';

export function AnimalsScreen(): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const refreshProps = usePullToRefresh();
  const selection = useAnimalSelection();
  const listRef = useRef<FlashListRef<Animal>>(null);
  useScrollToTop(listRef);
  const [filter, setFilter] = useState(createListFilter('active'));
  const list = useMemo(() => buildAnimalList(records, filter), [records, filter]);
  const overdueCounts = useMemo(() => countOverdueItemsByAnimal(records, today), [records, today]);

  if (records.animals.size === 0) {
    return (
      <TabScreenFrame title="Animals" isScrollable>
        <NoAnimalsState />
      </TabScreenFrame>
    );
  }

  const { visibleAnimals } = list;
  const { selectedIds, setSelected, endSelection } = selection;
  // The selection outlasts a search or a filter, so that animals can be collected from several.
  const selectedAnimals =
    selectedIds && list.animalsByStatus[filter.status].filter(({ id }) => selectedIds.has(id));
  const areAllSelected = visibleAnimals.every(({ id }) => selectedIds?.has(id));

  function changeFilter(nextFilter: AnimalListFilter): void {
    if (nextFilter.status !== filter.status) endSelection();
    setFilter(nextFilter);
  }

  const actions = selectedAnimals ? (
    <Button label="Cancel" variant="outline" size="pill" onPress={endSelection} />
  ) : (
    <View style={styles.actions}>
      <HeaderButton
        label="Import"
        icon="download-outline"
        onPress={() => navigation.navigate('ImportAnimals')}
      />
      {list.animalsByStatus[filter.status].length > 0 && (
        <HeaderButton label="Select" icon="checkmark-circle-outline" onPress={() => setSelected([], true)} />
      )}
    </View>
  );

  return (
    <TabScreenFrame
      title={selectedAnimals ? `${selectedAnimals.length} selected` : 'Animals'}
      actions={canEdit && actions}
      footer={
        selectedAnimals && (
          <SelectionActions animals={selectedAnimals} status={filter.status} onDone={endSelection} />
        )
      }
    >
      <FlashList
        ref={listRef}
        {...refreshProps}
        data={visibleAnimals}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <AnimalListFilters list={list} filter={filter} onChange={changeFilter} />
            {selectedAnimals && visibleAnimals.length > 0 && (
              <SectionTitle
                title={formatCount(visibleAnimals.length, 'animal')}
                action={{
                  label: areAllSelected ? 'Deselect all' : 'Select all',
                  onPress: () => setSelected(visibleAnimals, !areAllSelected),
                }}
              />
            )}
          </>
        }
        ListEmptyComponent={<AnimalListBlankState list={list} filter={filter} onChange={changeFilter} />}
        renderItem={({ item: animal, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleAnimals.length - 1}>
            <AnimalListRow
              animal={animal}
              openPeriod={getOpenArchivePeriod(records, animal.id)}
              overdueCount={overdueCounts.get(animal.id) ?? 0}
              selection={selection}
            />
          </CardSegment>
        )}
      />
      {canEdit && !selectedAnimals && filter.status === 'active' && (
        <FloatingButton label="Add an animal" onPress={() => navigation.navigate('AnimalEdit', {})} />
      )}
    </TabScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { ...screenStyles.listContent, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  actions: { flexDirection: 'row', gap: SPACE.xs },
});
