import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import {
  findCompletion,
  getCompletionTitle,
  getMemberName,
  listRecentCompletions,
} from '@domain/groupRecords';
import type { Animal, Completion } from '@domain/records';
import { capitalizeText, joinDetails } from '@domain/text';
import { Card, CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StyledText } from '@/components/common/StyledText';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { CompletedItemSheet } from '@/features/today/components/CompletedItemSheet';
import { useLocalDay } from '@/services/device/ClockContext';
import { useGroupRecords } from '@/services/sync/hooks';
import { formatRelativeDay, formatTime } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

const RECENT_COUNT = 6;

export function RecentCare({ animal }: { animal: Animal }): ReactNode {
  const navigation = useNavigation();
  const records = useGroupRecords();
  const { today, timezone } = useLocalDay();
  const [openedId, setOpenedId] = useState('');
  const openedCompletion = findCompletion(records, openedId);
  const completions = listRecentCompletions(records, animal.id).slice(0, RECENT_COUNT);

  function describeCompletion({ status, completedAt, completedBy, note }: Completion): string {
    const { date, timeOfDay } = toDeviceLocalTime(completedAt, timezone);
    const time = `${capitalizeText(formatRelativeDay(date, today))} ${formatTime(timeOfDay)}`;
    return joinDetails([
      status === 'skipped' && 'Skipped',
      time,
      getMemberName(records, completedBy),
      note && `“${note}”`,
    ]);
  }

  return (
    <View>
      <SectionTitle
        title="Recent care"
        action={{
          label: 'Full history',
          onPress: () => navigation.navigate('AnimalHistory', { animalId: animal.id }),
        }}
      />
      {completions.length === 0 && (
        <Card>
          <StyledText color="textSecondary">Nothing was checked off in the last 30 days.</StyledText>
        </Card>
      )}
      <CardList>
        {completions.map((completion) => (
          <ListRow
            key={completion.id}
            title={getCompletionTitle(records, completion)}
            subtitle={describeCompletion(completion)}
            leading={
              completion.status === 'done' ? (
                <IconCircle icon="checkmark" tone="success" />
              ) : (
                <IconCircle icon="remove" tone="warning" />
              )
            }
            trailing={<PendingMark recordId={completion.id} />}
            onPress={() => setOpenedId(completion.id)}
          />
        ))}
      </CardList>
      {openedCompletion && (
        <CompletedItemSheet completion={openedCompletion} animal={animal} onClose={() => setOpenedId('')} />
      )}
    </View>
  );
}
