import type { ReactNode } from 'react';

export function PendingMark(_props: { recordId: string }): ReactNode {
  return null;
}
