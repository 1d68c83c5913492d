import type { ReactNode } from 'react';

export function ExportGroupRow(_props: { groupId: string; groupName: string }): ReactNode {
  return null;
}
