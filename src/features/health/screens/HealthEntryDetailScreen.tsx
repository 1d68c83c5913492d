import type { StaticScreenProps } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listHealthDueItems } from '@domain/dueItems';
import { getMemberName } from '@domain/groupRecords';
import { AnimalAvatar } from '@/components/common/AnimalAvatar';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card, CardList } from '@/components/common/Card';
import { DetailList, DetailText } from '@/components/common/DetailList';
import { IconButton } from '@/components/common/IconButton';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { StyledText } from '@/components/common/StyledText';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { SPACE } from '@/constants';
import { describeAnimal, getAgeDate } from '@/features/animals/services/animalLabels';
import { useLocalDay } from '@/services/device/ClockContext';
import { usePermission } from '@/services/session/GroupContext';
import { useAccount } from '@/services/session/SessionContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatFullDate } from '@/utils/dateFormat';

import { EntryActions } from '../components/EntryActions';
import { EntryCompletion } from '../components/EntryCompletion';
import { HEALTH_TYPE_DETAILS } from '../healthEntryTypes';
import { FIELD_LABELS } from '../services/entryForm';
import { getDueBadge, getEntryTitle } from '../services/entryLabels';

export function HealthEntryDetailScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactNode {
  const { entryId } = route.params;
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today } = useLocalDay();
  const { weightUnit } = useAccount().user;
  const canEdit = usePermission('editRecords');
  const entry = records.healthEntries.get(entryId);
  const animal = records.animals.get(entry?.animalId ?? '');
  if (!entry || !animal) return <MissingRecordScreen recordName="entry" />;

  const { label, icon, tone } = HEALTH_TYPE_DETAILS[entry.type];
  const fieldLabels = entry.type === 'weight' ? null : FIELD_LABELS[entry.type];
  const dueDate = listHealthDueItems(records).find((item) => item.entry.id === entryId)?.dueDate;
  const editButton = (
    <IconButton
      icon="create-outline"
      label="Edit entry"
      onPress={() => navigation.navigate('HealthEntryEdit', { entryId })}
    />
  );
  const footer =
    dueDate && dueDate <= today ? (
      <Button
        label="Check off"
        icon="checkmark"
        onPress={() => navigation.navigate('HealthEntryEdit', { dueEntryIds: [entryId] })}
      />
    ) : (
      <Button
        label="Log again"
        icon="add"
        variant="secondary"
        onPress={() => navigation.navigate('HealthEntryEdit', { repeatedEntryId: entryId })}
      />
    );

  return (
    <ScreenFrame
      header={<StackHeader title={label} action={canEdit && editButton} />}
      footer={canEdit && footer}
      isScrollable
    >
      <Card style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size={56} />
        <View style={styles.titles}>
          <StyledText role="heading" variant="sheetTitle">
            {getEntryTitle(entry, weightUnit)}
          </StyledText>
          {dueDate && <Badge {...getDueBadge(dueDate, today)} />}
        </View>
      </Card>
      <CardList>
        <ListRow
          title={animal.name}
          subtitle={describeAnimal(animal, getAgeDate(records, animal.id, today))}
          leading={<AnimalAvatar animal={animal} />}
          hasChevron
          onPress={() => navigation.navigate('AnimalDetail', { animalId: animal.id, tab: 'Health' })}
        />
      </CardList>
      <DetailList
        details={[
          { label: 'Date', value: formatFullDate(entry.date) },
          { label: 'Dose', value: entry.dose },
          {
            label: fieldLabels?.nextDueDate ?? 'Next due',
            value: entry.nextDueDate && formatFullDate(entry.nextDueDate),
          },
          { label: fieldLabels?.vetName ?? 'Vet', value: entry.vetName },
          { label: 'Logged by', value: getMemberName(records, entry.createdBy) },
        ]}
      />
      <EntryCompletion entry={entry} animal={animal} />
      <DetailText label="Notes" text={entry.notes} />
      {canEdit && <EntryActions entry={entry} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  titles: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs },
});
