import type { ReactNode } from 'react';

export function VolunteersScreen(): ReactNode {
  return null;
}
