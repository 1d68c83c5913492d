import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants';
import { METRICS, PALETTE, RADII, SPACE, TONES } from '@/constants';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

type NoticeProps = {
  message: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  onDismiss?: () => void;
};

/** An inline banner. The `danger` tone is announced to screen readers. */
export function Notice({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  onPress,
  onDismiss,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const Content = onPress ? Touchable : View;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: PALETTE[background] }]}
    >
      <Content onPress={onPress} style={styles.content}>
        <Icon name={icon} size={18} color={foreground} />
        <StyledText variant="detailMedium" color={foreground} style={styles.message}>
          {message}
        </StyledText>
        {onPress && !onDismiss && <Icon name="chevron-forward" size={16} color={foreground} />}
      </Content>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" size={18} color={foreground} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.input + 2 },
  content: {
    flex: 1,
    minHeight: METRICS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
  },
  message: { flex: 1 },
});
