import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants';
import { METRICS, SPACE } from '@/constants';

import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

type SectionTitleProps = {
  title: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
};

/** Includes the space above and below it. */
export function SectionTitle({ title, color, action }: SectionTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <StyledText role="heading" variant="controlStrong" color={color} style={styles.title}>
        {title}
      </StyledText>
      {action && (
        <Touchable onPress={action.onPress}>
          <StyledText
            variant="controlStrong"
            color="action"
            maxFontSizeMultiplier={1.5}
            style={styles.action}
          >
            {action.label}
          </StyledText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: METRICS.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.xxs,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingTop: SPACE.xs },
  action: { paddingTop: SPACE.xs, textAlign: 'right' },
});
