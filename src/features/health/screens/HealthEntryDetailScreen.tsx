import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function HealthEntryDetailScreen(_props: StaticScreenProps<{ entryId: string }>): ReactNode {
  return null;
}
