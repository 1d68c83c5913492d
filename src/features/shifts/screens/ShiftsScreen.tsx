import type { ReactNode } from 'react';

import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';

export function ShiftsScreen(): ReactNode {
  return <TabScreenFrame title="Shifts">{null}</TabScreenFrame>;
}
