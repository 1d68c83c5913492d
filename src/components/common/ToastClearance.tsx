import { NavigationContext, useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastOffsetContext } from './ToastContext';

type ToastClearanceProps = { extraHeight?: number };

function MeasuredClearance({ extraHeight = 0 }: ToastClearanceProps): ReactNode {
  const addToastOffset = use(ToastOffsetContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      addToastOffset(height + extraHeight);
      return () => addToastOffset(-height - extraHeight);
    }, [addToastOffset, height, extraHeight]),
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(Math.ceil(nativeEvent.layout.height))}
      style={styles.fill}
    />
  );
}

/** Render it inside a control at the bottom of a screen. Toasts stay above that parent while the screen has focus. */
export function ToastClearance(props: ToastClearanceProps): ReactNode {
  return use(NavigationContext) && <MeasuredClearance {...props} />;
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
