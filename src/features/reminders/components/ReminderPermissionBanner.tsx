import type { ReactNode } from 'react';

export function ReminderPermissionBanner(): ReactNode {
  return null;
}
