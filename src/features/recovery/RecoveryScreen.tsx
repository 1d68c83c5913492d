import type { ReactNode } from 'react';
import { useContext } from 'react';

import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useOptionalGroup } from '@/services/session/GroupContext';
import { SessionContext } from '@/services/session/SessionContext';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const session = useContext(SessionContext);
  const group = useOptionalGroup();

  // A way out when the selected group fails each time it opens.
  function openGroupPicker(): void {
    void Promise.allSettled([session?.engine.selectGroup(null)]).then(onRetry);
  }

  const footer = (
    <>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
      {group && <Button label="Go to your groups" variant="secondary" onPress={openGroupPicker} />}
    </>
  );
  return (
    <ScreenFrame header={null} footer={footer} isScrollable>
      <BlankState
        icon="bandage-outline"
        title="Something went wrong"
        message="Tendfold couldn't show this screen. Everything you've saved is safe, including changes waiting to be sent."
      />
    </ScreenFrame>
  );
}
