import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** True when a narrow screen or large text leaves a row less than `minimumWidth` points. */
export function useIsCompact(minimumWidth = COMPACT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minimumWidth;
}
