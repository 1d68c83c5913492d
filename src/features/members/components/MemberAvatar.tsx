import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '@/components/common/StyledText';
import type { ColorName } from '@/constants';
import { METRICS, PALETTE, RADII } from '@/constants';
import { getAvatarColor } from '@/utils/getAvatarColor';

import { getInitials } from '../services/memberLabels';

type MemberAvatarProps = { userId: string; displayName: string; size?: number; color?: ColorName };

export function MemberAvatar({
  userId,
  displayName,
  size = METRICS.avatar,
  color = getAvatarColor(userId),
}: MemberAvatarProps): ReactNode {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: PALETTE[color] }]}>
      <StyledText variant={size > METRICS.avatar ? 'sheetTitle' : 'bodyStrong'} maxFontSizeMultiplier={1}>
        {getInitials(displayName)}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.full, alignItems: 'center', justifyContent: 'center' },
});
