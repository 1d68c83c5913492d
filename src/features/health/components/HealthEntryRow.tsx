import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { joinDetails } from '@domain/text';
import { Badge } from '@/components/common/Badge';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useLocalDay } from '@/services/device/ClockContext';
import { useAccount } from '@/services/session/SessionContext';
import { formatDate } from '@/utils/dateFormat';

import { HEALTH_TYPE_DETAILS } from '../healthEntryTypes';
import type { EntryRow } from '../services/entryLabels';
import { getDueBadge, getEntryTitle } from '../services/entryLabels';

export function HealthEntryRow({ entry, dueDate }: EntryRow): ReactNode {
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const { weightUnit } = useAccount().user;
  const { label, icon, tone } = HEALTH_TYPE_DETAILS[entry.type];
  return (
    <ListRow
      testID="health-entry"
      title={getEntryTitle(entry, weightUnit)}
      subtitle={joinDetails([formatDate(entry.date, today), entry.dose ?? label])}
      leading={<IconCircle icon={icon} tone={tone} />}
      badge={dueDate && <Badge {...getDueBadge(dueDate, today)} />}
      trailing={<PendingMark recordId={entry.id} />}
      onPress={() => navigation.navigate('HealthEntryDetail', { entryId: entry.id })}
    />
  );
}
