import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { listActiveAnimals } from '@domain/animals';
import { getRoutinesById } from '@domain/schedule';
import { BlankState } from '@/components/common/BlankState';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ROUTINE_STARTERS } from '@/features/routines/services/routineStarters';
import { useGroup, usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

type AgendaBlankStateProps = { isToday: boolean; isFiltered: boolean; onClearFilter: () => void };

export function AgendaBlankState({ isToday, isFiltered, onClearFilter }: AgendaBlankStateProps): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { groupName, groupType } = useGroup();
  const canEdit = usePermission('editRecords');
  const title = isToday ? 'Nothing due today' : 'Nothing due on this day';
  const species = groupType === 'farm' ? (['Goat', 'Chicken'] as const) : undefined;
  const hasActiveAnimals = listActiveAnimals(records).length > 0;

  if (isFiltered)
    return (
      <BlankState
        icon="funnel-outline"
        tone="neutral"
        title={title}
        message="Nothing matches your filter."
        action={{ label: 'Clear filter', onPress: onClearFilter }}
      />
    );
  // The last animal may have died, so this state stays calm.
  if (!hasActiveAnimals && records.animals.size > 0)
    return (
      <BlankState
        icon="leaf-outline"
        tone="neutral"
        title={title}
        message="Archived animals keep their history under Animals."
      />
    );
  if (!isToday || !canEdit || (hasActiveAnimals && getRoutinesById(records).size > 0)) {
    return <BlankState title={title} species={species} message="Care appears here on the day it's due." />;
  }
  if (!hasActiveAnimals) {
    return (
      <BlankState
        title={title}
        species={species}
        message="Add an animal, then set up its care."
        action={{ label: 'Add an animal', onPress: () => navigation.navigate('AnimalEdit', {}) }}
        secondaryAction={
          groupType === 'household'
            ? undefined
            : { label: 'Import a spreadsheet', onPress: () => navigation.navigate('ImportAnimals') }
        }
      />
    );
  }
  return (
    <BlankState
      title={title}
      species={species}
      message={`Set up a routine and everyone at ${groupName} sees what's been done.`}
      action={{ label: 'Add a routine', onPress: () => navigation.navigate('RoutineEdit', {}) }}
    >
      <ChipGroup layout="centered">
        {ROUTINE_STARTERS[groupType].map((starter) => (
          <Chip
            key={starter.title}
            label={starter.title}
            icon={starter.icon}
            onPress={() => navigation.navigate('RoutineEdit', { prefill: { title: starter.title } })}
          />
        ))}
      </ChipGroup>
    </BlankState>
  );
}
