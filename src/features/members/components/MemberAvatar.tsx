import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '@/components/common/StyledText';
import { AVATAR_COLORS, COLORS, RADIUS, SIZE } from '@/constants';

import { getInitials } from '../services/memberLabels';

type MemberAvatarProps = { userId: string; displayName: string; size?: number };

export function MemberAvatar({ userId, displayName, size = SIZE.avatar }: MemberAvatarProps): ReactNode {
  const color = AVATAR_COLORS[parseInt(userId.slice(-2), 16) % AVATAR_COLORS.length] ?? 'creamStrong';
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: COLORS[color] }]}>
      <StyledText variant={size > SIZE.avatar ? 'sheetTitle' : 'bodyStrong'} maxFontSizeMultiplier={1}>
        {getInitials(displayName)}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
