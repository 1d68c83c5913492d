import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AnimalsScreen } from '@/features/animals/screens/AnimalsScreen';
import { AssistantScreen } from '@/features/assistant/screens/AssistantScreen';
import { usePickerRecovery } from '@/features/files/hooks/usePickerRecovery';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { ShiftsScreen } from '@/features/shifts/screens/ShiftsScreen';
import { TodayScreen } from '@/features/today/screens/TodayScreen';
import { useGroup } from '@/services/session/GroupContext';

import { TabBar } from './TabBar';

type TabParams = Record<'Today' | 'Animals' | 'Shifts' | 'Assistant' | 'Settings', undefined>;

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(_props: StaticScreenProps<NavigatorScreenParams<TabParams> | undefined>): ReactNode {
  const { groupType, role } = useGroup();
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
      {groupType === 'rescue' && <Tabs.Screen name="Shifts" component={ShiftsScreen} />}
      <Tabs.Screen name="Assistant" component={AssistantScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
