import type { ReactNode } from 'react';

export function AccountSettingsScreen(): ReactNode {
  return null;
}
