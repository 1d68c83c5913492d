import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HealthEntryType } from '@domain/records';
import { HEALTH_ENTRY_TYPES } from '@domain/records';
import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { CardSegment } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { screenStyles } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import type { AnimalTabProps } from '@/features/animals/components/AnimalTabFrame';
import { AnimalTabFrame } from '@/features/animals/components/AnimalTabFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useGroupRecords } from '@/services/sync/hooks';

import { HEALTH_TYPE_DETAILS } from '../healthEntryTypes';
import { listEntryRows } from '../services/entryLabels';
import { HealthEntryRow } from './HealthEntryRow';
import { WeightCard } from './WeightCard';

export function HealthTab({ animal, header }: AnimalTabProps): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const canEdit = usePermission('editRecords');
  const [type, setType] = useState<HealthEntryType>();
  const allRows = useMemo(() => listEntryRows(records, animal.id, today), [records, animal.id, today]);
  const rows = type ? allRows.filter(({ entry }) => entry.type === type) : allRows;
  const addEntry = (): void => navigation.navigate('HealthEntryEdit', { animalIds: [animal.id], type });

  const listHeader = (
    <View style={styles.header}>
      {header}
      <WeightCard animalId={animal.id} />
      {(allRows.length > 0 || type) && (
        <ChipGroup layout="scroll">
          <Chip label="All" isSelected={!type} onPress={() => setType(undefined)} />
          {HEALTH_ENTRY_TYPES.map((option) => (
            <Chip
              key={option}
              label={HEALTH_TYPE_DETAILS[option].pluralLabel}
              isSelected={option === type}
              onPress={() => setType(option)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
  return (
    <AnimalTabFrame
      animal={animal}
      footer={canEdit && <Button label="Add entry" icon="add" onPress={addEntry} />}
    >
      <FlashList
        data={rows}
        keyExtractor={({ entry }) => entry.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <BlankState
            icon={type ? HEALTH_TYPE_DETAILS[type].icon : 'medkit-outline'}
            title={`No ${type ? HEALTH_TYPE_DETAILS[type].pluralLabel.toLowerCase() : 'health records'}`}
            message={
              canEdit
                ? 'Vaccines, treatments, medications, vet visits and weights are kept here.'
                : 'Only editors can add entries.'
            }
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <HealthEntryRow {...item} />
          </CardSegment>
        )}
      />
    </AnimalTabFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, paddingVertical: SPACE.sm } });
