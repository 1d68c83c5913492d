import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/text';
import { Notice } from '@/components/common/Notice';
import { PillTabs } from '@/components/common/PillTabs';
import { SearchField } from '@/components/form/SearchField';
import { SPACE } from '@/constants';
import { ArchiveFilters } from '@/features/archive/components/ArchiveFilters';
import { UnsentPhotosNotice } from '@/features/photos/components/UnsentPhotosNotice';

import type { AnimalList, AnimalListFilter, AnimalStatus } from '../services/animalList';
import { createListFilter } from '../services/animalList';
import { SpeciesFilter } from './SpeciesFilter';

type AnimalListFiltersProps = {
  list: AnimalList;
  filter: AnimalListFilter;
  onChange: (filter: AnimalListFilter) => void;
};

export function AnimalListFilters({ list, filter, onChange }: AnimalListFiltersProps): ReactNode {
  const { animalsByStatus, searchResultsByStatus } = list;
  const otherStatus = filter.status === 'active' ? 'archived' : 'active';
  const otherMatchCount = filter.query.trim() ? searchResultsByStatus[otherStatus].length : 0;
  const showStatus = (status: AnimalStatus): void => onChange(createListFilter(status, filter.query));

  return (
    <View style={styles.filters}>
      <UnsentPhotosNotice />
      <SearchField
        placeholder="Search name, tag or breed"
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <PillTabs
        options={[
          { value: 'active', label: `Active ${animalsByStatus.active.length}` },
          { value: 'archived', label: `Archived ${animalsByStatus.archived.length}` },
        ]}
        value={filter.status}
        onChange={showStatus}
      />
      {filter.status === 'active' && (
        <SpeciesFilter
          animals={animalsByStatus.active}
          value={list.species}
          onChange={(species) => onChange({ ...filter, species })}
        />
      )}
      {filter.status === 'archived' && animalsByStatus.archived.length > 0 && (
        <ArchiveFilters
          animals={searchResultsByStatus.archived}
          value={filter.archive}
          onChange={(archive) => onChange({ ...filter, archive })}
        />
      )}
      {otherMatchCount > 0 && (
        <Notice
          icon={otherStatus === 'archived' ? 'archive-outline' : 'paw-outline'}
          tone="action"
          message={formatCount(
            otherMatchCount,
            `${otherStatus} animal matches`,
            `${otherStatus} animals match`,
          )}
          onPress={() => showStatus(otherStatus)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: SPACE.sm, paddingVertical: SPACE.sm } });
