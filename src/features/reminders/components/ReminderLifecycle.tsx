import type { ReactNode } from 'react';

export function ReminderLifecycle(): ReactNode {
  return null;
}
