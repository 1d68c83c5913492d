import type { ReactNode } from 'react';

import { BlankState } from '@/components/common/BlankState';

import type { AnimalList, AnimalListFilter } from '../services/animalList';
import { createListFilter } from '../services/animalList';

type AnimalListBlankStateProps = {
  list: AnimalList;
  filter: AnimalListFilter;
  onChange: (filter: AnimalListFilter) => void;
};

/** For a group that has animals, none of which the filter shows. It uses no cheerful illustration, as one may have died. */
export function AnimalListBlankState({ list, filter, onChange }: AnimalListBlankStateProps): ReactNode {
  if (list.animalsByStatus[filter.status].length > 0) {
    return (
      <BlankState
        icon="search"
        tone="neutral"
        title="No matches"
        message="Try another name, tag, breed or location."
        action={{
          label: 'Clear search and filters',
          onPress: () => onChange(createListFilter(filter.status)),
        }}
      />
    );
  }
  return filter.status === 'active' ? (
    <BlankState
      icon="paw-outline"
      tone="neutral"
      title="No active animals"
      message="Their records are kept under Archived."
    />
  ) : (
    <BlankState
      icon="archive-outline"
      tone="neutral"
      title="No archived animals"
      message="When an animal is no longer in your care, archiving pauses its routines and keeps its history here."
    />
  );
}
