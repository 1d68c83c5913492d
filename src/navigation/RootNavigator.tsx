import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode, Ref } from 'react';

import { PALETTE } from '@/constants';
import { animalScreens } from '@/features/animals/screens';
import { DisplayNameScreen } from '@/features/auth/screens/DisplayNameScreen';
import { calendarScreens } from '@/features/calendar/screens';
import { documentScreens } from '@/features/documents/screens';
import { groupScreens } from '@/features/groups/screens';
import { useRoleChangeToast } from '@/features/groups/useRoleChangeToast';
import { healthScreens } from '@/features/health/screens';
import { historyScreens } from '@/features/history/screens';
import { importScreens } from '@/features/imports/screens';
import { memberScreens } from '@/features/members/screens';
import { noteScreens } from '@/features/notes/screens';
import { photoScreens } from '@/features/photos/screens';
import { routineScreens } from '@/features/routines/screens';
import { settingsScreens } from '@/features/settings/screens';
import { shiftScreens } from '@/features/shifts/screens';
import { syncScreens } from '@/features/sync/screens';
import { volunteerScreens } from '@/features/volunteers/screens';
import { navigationRef } from '@/services/navigationRef';
import { useOptionalGroup } from '@/services/session/GroupContext';
import { useAccount } from '@/services/session/SessionContext';

import { MainTabs } from './MainTabs';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: PALETTE.page, primary: PALETTE.action },
};

function useHasSelectedGroup(): boolean {
  return useOptionalGroup() !== null;
}

/** Opens on the first available screen: the tabs with a selected group, the group picker without one. */
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SelectedGroup: {
      if: useHasSelectedGroup,
      screens: {
        MainTabs,
        ...animalScreens,
        ...calendarScreens,
        ...documentScreens,
        ...healthScreens,
        ...historyScreens,
        ...importScreens,
        ...memberScreens,
        ...noteScreens,
        ...photoScreens,
        ...routineScreens,
        ...shiftScreens,
        ...volunteerScreens,
      },
    },
    Account: { screens: { ...groupScreens, ...settingsScreens, ...syncScreens } },
  },
});

const Navigation = createStaticNavigation(RootStack);

type RootStackType = typeof RootStack;

// Types every `useNavigation()` call with the screens above.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

export function RootNavigator(): ReactNode {
  const { user } = useAccount();
  const group = useOptionalGroup();
  useRoleChangeToast();
  if (!user.isOnboarded) return <DisplayNameScreen />;
  // The key discards the open screens when the group or the role changes.
  return (
    <Navigation
      key={`${group?.groupId}/${group?.role}`}
      ref={navigationRef as Ref<NavigationContainerRef<ParamListBase>>}
      theme={THEME}
      documentTitle={{ enabled: false }}
    />
  );
}
