import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '@/components/common/StyledText';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';
import { useIsCompact } from '@/utils/useIsCompact';

export type FieldFrameProps = {
  label: string;
  /** The control still uses `label` for screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** Puts a label above any control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <StyledText variant="label">{label}</StyledText>}
      {children}
      {error || hint ? (
        <StyledText
          role={error ? 'alert' : undefined}
          variant="detail"
          color={error ? 'danger' : 'textSecondary'}
        >
          {error ?? hint}
        </StyledText>
      ) : null}
    </View>
  );
}

/** Lays fields out side by side, and one below the other when the screen is too narrow. */
export function FieldRow({ children }: { children: ReactNode[] }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={[styles.column, isCompact && styles.fullColumn]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export const inputBoxStyles = StyleSheet.create({
  box: {
    minHeight: METRICS.input,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: PALETTE.inputBorder,
    backgroundColor: PALETTE.card,
  },
  focused: { borderColor: PALETTE.action },
  invalid: { borderColor: PALETTE.danger },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  column: { flexGrow: 1, flexBasis: 150 },
  fullColumn: { flexBasis: '100%' },
});
