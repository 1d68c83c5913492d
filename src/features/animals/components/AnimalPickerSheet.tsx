import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Animal } from '@domain/records';
import { getSpeciesPlural } from '@domain/species';
import { joinDetails } from '@domain/text';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { CardSegment } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ListRow } from '@/components/common/ListRow';
import { CheckMark } from '@/components/form/Checkbox';
import { SearchField } from '@/components/form/SearchField';
import { Sheet } from '@/components/modal/Sheet';

import { formatTag } from '../services/animalLabels';
import type { FacetField } from '../services/animalSearch';
import { listFacetValues, matchesFacet, searchAnimals } from '../services/animalSearch';

type AnimalPickerSheetProps = {
  title: string;
  animals: readonly Animal[];
  initialIds: readonly string[];
  getConfirmLabel?: (selectedCount: number) => string;
  /** `onClose` follows it. */
  onConfirm: (animalIds: string[]) => void;
  onClose: () => void;
};

type Shortcut = { key: string; label: string; animalIds: string[] };

function listShortcuts(animals: readonly Animal[]): Shortcut[] {
  const buildShortcuts = (field: FacetField, getLabel: (value: string) => string): Shortcut[] =>
    listFacetValues(animals, field).map((value) => ({
      key: `${field}/${value}`,
      label: getLabel(value),
      animalIds: animals.filter((animal) => matchesFacet(animal, field, value)).map(({ id }) => id),
    }));
  const facetShortcuts = [
    ...buildShortcuts('species', getSpeciesPlural),
    ...buildShortcuts('location', (location) => location),
  ];
  return [
    { key: 'all', label: 'Select all', animalIds: animals.map(({ id }) => id) },
    ...facetShortcuts.filter(({ animalIds }) => animalIds.length > 1 && animalIds.length < animals.length),
  ];
}

/** Selects any number of `animals`: one by one, or all that match the search, a species or a location. */
export function AnimalPickerSheet({
  title,
  animals,
  initialIds,
  getConfirmLabel = () => 'Done',
  onConfirm,
  onClose,
}: AnimalPickerSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialIds));
  const matchingAnimals = useMemo(() => searchAnimals(animals, query), [animals, query]);
  const shortcuts = useMemo(() => listShortcuts(matchingAnimals), [matchingAnimals]);
  const areAllSelected = (animalIds: string[]): boolean =>
    animalIds.length > 0 && animalIds.every((id) => selectedIds.has(id));

  function toggleAnimals(animalIds: string[]): void {
    const nextIds = new Set([...selectedIds, ...animalIds]);
    if (areAllSelected(animalIds)) animalIds.forEach((id) => nextIds.delete(id));
    setSelectedIds(nextIds);
  }

  function confirmSelection(): void {
    onConfirm([...selectedIds]);
    onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={`${selectedIds.size} selected`}
      isFullHeight
      onClose={onClose}
      footer={<Button label={getConfirmLabel(selectedIds.size)} onPress={confirmSelection} />}
    >
      <SearchField placeholder="Search name, tag or breed" value={query} onChange={setQuery} />
      <ChipGroup layout="scroll">
        {shortcuts.map(({ key, label, animalIds }) => (
          <Chip
            key={key}
            label={label}
            isSelected={areAllSelected(animalIds)}
            onPress={() => toggleAnimals(animalIds)}
          />
        ))}
      </ChipGroup>
      <View style={styles.list}>
        <FlashList
          data={matchingAnimals}
          extraData={selectedIds}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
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
                role="checkbox"
                aria-checked={selectedIds.has(animal.id)}
                title={animal.name}
                subtitle={joinDetails([animal.species, formatTag(animal), animal.location])}
                leading={<AnimalAvatar animal={animal} />}
                trailing={<CheckMark isChecked={selectedIds.has(animal.id)} />}
                onPress={() => toggleAnimals([animal.id])}
              />
            </CardSegment>
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
