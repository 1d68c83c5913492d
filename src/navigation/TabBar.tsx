import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { ToastClearance } from '@/components/common/ToastClearance';
import { Touchable } from '@/components/common/Touchable';
import { PALETTE, RADII, SPACE } from '@/constants';

const TAB_ICONS: Record<string, [inactive: IconName, active: IconName]> = {
  Today: ['checkbox-outline', 'checkbox'],
  Animals: ['paw-outline', 'paw'],
  Shifts: ['calendar-outline', 'calendar'],
  Assistant: ['chatbubble-ellipses-outline', 'chatbubble-ellipses'],
  Settings: ['settings-outline', 'settings'],
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  function pressTab(key: string, name: string): void {
    // `useScrollToTop` listens to this event.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}>
      <ToastClearance />
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'action' : 'textSecondary';
        const icon = TAB_ICONS[name]?.[isActive ? 1 : 0];
        const { tabBarBadge, tabBarAccessibilityLabel = name } = descriptors[key]?.options ?? {};
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={tabBarAccessibilityLabel}
            aria-selected={isActive}
            onPress={() => pressTab(key, name)}
            style={styles.tab}
          >
            <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
              {icon && <Icon name={icon} size={23} color={color} />}
              {tabBarBadge !== undefined && (
                <View style={styles.badge}>
                  <StyledText variant="badge" color="textOnAction" maxFontSizeMultiplier={1.1}>
                    {tabBarBadge}
                  </StyledText>
                </View>
              )}
            </View>
            <StyledText
              variant={isActive ? 'badge' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {name}
            </StyledText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: PALETTE.cardBorder,
    backgroundColor: PALETTE.card,
  },
  tab: { flex: 1, alignItems: 'center' },
  iconPill: {
    width: 56,
    height: 34,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -SPACE.xxs,
    left: 32,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.danger,
  },
  activeIconPill: { backgroundColor: PALETTE.creamStrong },
});
