import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '@/components/common/StyledText';
import { PALETTE, RADII, SPACE } from '@/constants';

const TAIL_RADIUS = 6;

export function QuestionBubble({ question }: { question: string }): ReactNode {
  return (
    <View style={[styles.bubble, styles.question]}>
      <StyledText selectable color="textOnAction">
        {question}
      </StyledText>
    </View>
  );
}

export function ReplyBubble({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return <View style={[styles.bubble, styles.reply, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: { borderRadius: RADII.card, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md - 1 },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: PALETTE.action,
  },
  reply: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    gap: SPACE.sm,
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: PALETTE.cardBorder,
    backgroundColor: PALETTE.card,
  },
});
