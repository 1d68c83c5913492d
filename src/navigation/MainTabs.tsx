import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { GroupRecords } from '@domain/groupRecords';
import { AnimalsScreen } from '@/features/animals/screens/AnimalsScreen';
import { AssistantScreen } from '@/features/assistant/screens/AssistantScreen';
import { usePickerRecovery } from '@/features/files/hooks/usePickerRecovery';
import { countApplicants } from '@/features/members/services/memberList';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { ShiftsScreen } from '@/features/shifts/screens/ShiftsScreen';
import { TodayScreen } from '@/features/today/screens/TodayScreen';
import { useGroup } from '@/services/session/GroupContext';
import { QUERY_KEYS } from '@/services/sync/queryKeys';

import { TabBar } from './TabBar';

type TabParams = Record<'Today' | 'Animals' | 'Shifts' | 'Assistant' | 'Settings', undefined>;

const Tabs = createBottomTabNavigator<TabParams>();

/** Selects the count alone, so that other record changes do not re-render the tabs. */
function useApplicantCount(): number {
  const { data = 0 } = useQuery({
    queryKey: QUERY_KEYS.getGroupRecords(useGroup().groupId),
    queryFn: skipToken,
    select: (records: GroupRecords) => countApplicants(records.memberships),
  });
  return data;
}

export function MainTabs(_props: StaticScreenProps<NavigatorScreenParams<TabParams> | undefined>): ReactNode {
  const { groupType, role } = useGroup();
  const applicantCount = useApplicantCount();
  const shiftsOptions =
    applicantCount > 0
      ? {
          tabBarBadge: applicantCount,
          tabBarAccessibilityLabel: `Shifts, ${applicantCount} waiting for approval`,
        }
      : {};
  usePickerRecovery();
  return (
    <Tabs.Navigator
      initialRouteName={role === 'volunteer' ? 'Shifts' : 'Today'}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Animals" component={AnimalsScreen} />
      {groupType === 'rescue' && (
        <Tabs.Screen name="Shifts" component={ShiftsScreen} options={shiftsOptions} />
      )}
      <Tabs.Screen name="Assistant" component={AssistantScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
