import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { CompletionStatus } from '@domain/records';
import { Touchable } from '@/components/common/Touchable';
import { CheckMark } from '@/components/form/Checkbox';

type ItemCheckboxProps = { label: string; status?: CompletionStatus; onPress: () => void };

export function ItemCheckbox({ label, status, onPress }: ItemCheckboxProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function pressCheckbox(): void {
    // Reanimated skips this when the system asks for reduced motion.
    if (!status)
      scale.set(withSequence(withTiming(1.25, { duration: 90 }), withTiming(1, { duration: 140 })));
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={status !== undefined}
      onPress={pressCheckbox}
      style={styles.target}
    >
      <Animated.View style={scaleStyle}>
        <CheckMark isChecked={status !== undefined} icon={status === 'skipped' ? 'remove' : 'checkmark'} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center', alignSelf: 'stretch' } });
