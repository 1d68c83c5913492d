import type { ReactNode } from 'react';

export function SyncStatusRow(): ReactNode {
  return null;
}
