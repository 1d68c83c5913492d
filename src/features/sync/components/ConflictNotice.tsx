import type { ReactNode } from 'react';

export function ConflictNotice(): ReactNode {
  return null;
}
