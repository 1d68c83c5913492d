import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components/common/ToastContext';
import { describeError, describeErrorCode } from '@/services/api/errorMessages';
import { useDevice } from '@/services/device/DeviceContext';
import type { TapTarget } from '@/services/device/notifications';
import { navigationRef } from '@/services/navigationRef';
import { useOptionalGroup } from '@/services/session/GroupContext';
import { useAccount, useSession } from '@/services/session/SessionContext';

function navigateToTarget({ shiftId }: TapTarget): void {
  if (shiftId) navigationRef.navigate('ShiftDetail', { shiftId });
  else navigationRef.navigate('MainTabs', { screen: 'Today' }, { pop: true });
}

/** Opens the screen of a tapped notification, switching to its group first. */
export function useNotificationNavigation(): void {
  const { notifications, pushService } = useDevice();
  const { engine } = useSession();
  const { memberships } = useAccount();
  const showToast = useToast();
  const selectedGroupId = useOptionalGroup()?.groupId;
  const [pendingTarget, setPendingTarget] = useState<TapTarget | null>(null);

  const handleTap = useEffectEvent((target: TapTarget) => {
    const { groupId } = target;
    if (!groupId) return;
    if (!memberships.some((own) => own.groupId === groupId && own.status === 'active'))
      return showToast({ message: describeErrorCode('not_a_member') });
    setPendingTarget(target);
    if (groupId !== selectedGroupId)
      engine.selectGroup(groupId).catch((error: unknown) => showToast({ message: describeError(error) }));
  });

  useEffect(() => notifications.onTap('care', (target) => handleTap(target)), [notifications]);
  useEffect(() => pushService.onMessage((target) => handleTap(target)), [pushService]);

  useEffect(() => {
    if (!pendingTarget || pendingTarget.groupId !== selectedGroupId) return;
    const openTarget = (): void => {
      navigateToTarget(pendingTarget);
      setPendingTarget(null);
    };
    // The navigator is still mounting at a cold start and after a group change.
    return navigationRef.isReady() ? openTarget() : navigationRef.addListener('ready', openTarget);
  }, [pendingTarget, selectedGroupId]);
}
