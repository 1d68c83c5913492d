import type { ReactNode } from 'react';
import { useState } from 'react';

import type { Animal } from '@domain/records';
import { formatCount } from '@domain/text';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import type { MenuItem } from '@/components/modal/MenuSheet';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { useGroup } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import type { ArchiveFilter } from '../services/archivedAnimals';
import { countByFilterValue, filterArchivedAnimals } from '../services/archivedAnimals';
import { REASON_DETAILS, REASONS_BY_GROUP_TYPE } from '../services/archiveLabels';

type ArchiveFiltersProps = {
  /** The archived animals before `value` is applied. */
  animals: readonly Animal[];
  value: ArchiveFilter;
  onChange: (filter: ArchiveFilter) => void;
};

export function ArchiveFilters({ animals, value, onChange }: ArchiveFiltersProps): ReactNode {
  const records = useGroupRecords();
  const { groupType } = useGroup();
  const [isPickingYear, setIsPickingYear] = useState(false);
  const countsByReason = countByFilterValue(records, animals, value, 'reason');
  const reasons = REASONS_BY_GROUP_TYPE[groupType].filter(
    (reason) => countsByReason.has(reason) || reason === value.reason,
  );
  const countAnimals = (change: Partial<ArchiveFilter>): number =>
    filterArchivedAnimals(records, animals, { ...value, ...change }).length;

  function listYearItems(): MenuItem[] {
    const years = [...countByFilterValue(records, animals, value, 'year').keys()].sort().reverse();
    return [null, ...years].map((year) => ({
      label: year ?? 'All years',
      description: formatCount(countAnimals({ year }), 'animal'),
      icon: year === value.year ? 'checkmark' : 'calendar-outline',
      onPress: () => onChange({ ...value, year }),
    }));
  }

  return (
    <>
      <ChipGroup layout="scroll">
        <Chip
          label={value.year ?? 'All years'}
          accessibilityLabel={`Year: ${value.year ?? 'all years'}`}
          color={value.year ? 'action' : 'text'}
          trailingIcon="chevron-down"
          onPress={() => setIsPickingYear(true)}
        />
        <Chip
          label={`All ${countAnimals({ reason: null })}`}
          isSelected={value.reason === null}
          onPress={() => onChange({ ...value, reason: null })}
        />
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={`${REASON_DETAILS[reason].label} ${countsByReason.get(reason) ?? 0}`}
            isSelected={reason === value.reason}
            onPress={() => onChange({ ...value, reason })}
          />
        ))}
      </ChipGroup>
      {isPickingYear && (
        <MenuSheet title="Year archived" items={listYearItems()} onClose={() => setIsPickingYear(false)} />
      )}
    </>
  );
}
