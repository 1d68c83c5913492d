import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** True when a narrow screen or large text leaves little room in a row. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
