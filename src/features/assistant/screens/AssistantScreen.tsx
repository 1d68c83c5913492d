import type { ReactNode } from 'react';

import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';

export function AssistantScreen(): ReactNode {
  return <TabScreenFrame title="Assistant">{null}</TabScreenFrame>;
}
