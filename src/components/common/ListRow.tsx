import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants';
import { METRICS, SPACE } from '@/constants';
import { useIsCompact } from '@/utils/useIsCompact';

import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

/** Longer text needs the full width of the row. */
const MAX_LENGTH_BESIDE_BADGE = 80;

type ListRowProps = Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'testID'
> & {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Shown after the text, or below it when the row is narrow or the text is long. */
  badge?: ReactNode;
  /** Keeps a long badge below the text at any width. */
  isBadgeBelow?: boolean;
  /** Small static content, such as an icon, inside the row's touch target. */
  trailing?: ReactNode;
  /** A control with its own touch target, such as a checkbox. */
  control?: ReactNode;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  badge,
  isBadgeBelow,
  trailing,
  control,
  hasChevron,
  testID,
  ...pressableProps
}: ListRowProps): ReactNode {
  const isTextLong = title.length + (subtitle?.length ?? 0) > MAX_LENGTH_BESIDE_BADGE;
  const isCompact = useIsCompact();
  const showsBadgeBelow = isCompact || isBadgeBelow || isTextLong;
  const Content = pressableProps.onPress ? Touchable : View;
  return (
    <View testID={testID} style={[styles.row, Boolean(control) && styles.withControl]}>
      <Content {...pressableProps} style={styles.content}>
        {leading}
        <View style={styles.text}>
          <StyledText variant="bodyStrong" color={titleColor} numberOfLines={isCompact ? 8 : 4}>
            {title}
          </StyledText>
          {subtitle ? (
            <StyledText variant="detail" color="textSecondary" numberOfLines={isCompact ? 12 : 6}>
              {subtitle}
            </StyledText>
          ) : null}
          {showsBadgeBelow && badge ? <View style={styles.badgeBelow}>{badge}</View> : null}
        </View>
        {!showsBadgeBelow && badge}
        {trailing}
        {hasChevron && <Icon name="chevron-forward" size={18} color="checkboxBorder" />}
      </Content>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, gap: SPACE.xs },
  withControl: { paddingRight: 6 },
  content: {
    flex: 1,
    minHeight: METRICS.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  badgeBelow: { alignItems: 'flex-start', paddingTop: SPACE.xxs },
});
