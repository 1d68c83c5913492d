import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';
import { useSession } from '@/services/session/SessionContext';

export function SettingsScreen(): ReactNode {
  const { signOut } = useSession();
  return (
    <TabScreenFrame title="Settings" isScrollable needsRecords={false}>
      <Button label="Sign out" variant="secondary" onPress={() => void signOut()} />
    </TabScreenFrame>
  );
}
