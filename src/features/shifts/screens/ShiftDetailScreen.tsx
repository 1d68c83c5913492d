import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function ShiftDetailScreen(_props: StaticScreenProps<{ shiftId: string }>): ReactNode {
  return null;
}
