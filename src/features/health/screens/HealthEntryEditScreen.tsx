import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function HealthEntryEditScreen(
  _props: StaticScreenProps<{ animalIds: string[] } | { entryId: string } | { dueEntryIds: string[] }>,
): ReactNode {
  return null;
}
