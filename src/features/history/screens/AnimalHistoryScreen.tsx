import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function AnimalHistoryScreen(_props: StaticScreenProps<{ animalId: string }>): ReactNode {
  return null;
}
