import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useDevice } from '@/services/device/DeviceContext';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderPreferences } from '../hooks/useReminderPreferences';
import { ReminderTimeRow } from './ReminderTimeRow';

export function ReminderSettings(): ReactNode {
  const navigation = useNavigation();
  const { openExactAlarmSettings } = useDevice().notifications;
  const { status, isRefused, requestPermission } = useNotificationPermission();
  const { preferences, updatePreferences, errorMessage } = useReminderPreferences();

  return (
    <View>
      <SectionTitle title="Reminders" />
      <CardList>
        {isRefused && (
          <ListRow
            title="Allow notifications"
            subtitle="Reminders are off on this phone"
            leading={<IconCircle icon="notifications-off-outline" tone="warning" />}
            hasChevron
            onPress={() => requestPermission()}
          />
        )}
        <SwitchRow
          title="Morning reminder"
          subtitle={errorMessage ?? 'On days with care due'}
          leading={<IconCircle icon="sunny-outline" />}
          isOn={preferences.isMorningEnabled}
          onChange={(isMorningEnabled) => updatePreferences({ isMorningEnabled })}
        />
        {preferences.isMorningEnabled && <ReminderTimeRow />}
        {status === 'granted' && openExactAlarmSettings && (
          <ListRow
            title="On-time reminders"
            subtitle="Allow alarms for Tendfold, or reminders can be an hour late"
            leading={<IconCircle icon="alarm-outline" />}
            hasChevron
            onPress={() => void openExactAlarmSettings()}
          />
        )}
        <ListRow
          title="Calendar subscription"
          subtitle="Apple, Google or Outlook"
          leading={<IconCircle icon="calendar-outline" />}
          hasChevron
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </CardList>
    </View>
  );
}
