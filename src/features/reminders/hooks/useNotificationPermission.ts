import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/services/device/DeviceContext';
import type { DeviceServices } from '@/services/device/deviceServices';

const QUERY_KEY = ['local', 'notificationPermission'];
// Android 13 reports "denied" before the first prompt too, so the app records that it has asked.
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

/** `denied` can be asked again; `blocked` can only be changed in the system settings. */
type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

type PermissionControls = {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  isRefused: boolean;
  /** Shows the system prompt, or opens the system settings when the prompt can no longer appear. */
  requestPermission: () => void;
};

async function readStatus({ notifications, storage }: DeviceServices): Promise<PermissionStatus> {
  const { isGranted, canAskAgain } = await notifications.getPermission();
  if (isGranted) return 'granted';
  if (!canAskAgain) return 'blocked';
  const [hasPrompted] = await storage.getItems([HAS_PROMPTED_KEY]);
  return hasPrompted ? 'denied' : 'undetermined';
}

export function useNotificationPermission(): PermissionControls {
  const device = useDevice();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readStatus(device),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  const request = useMutation({
    async mutationFn() {
      if (status === 'blocked') return device.notifications.openSettings();
      await device.notifications.requestPermission();
      await device.storage.setItems([[HAS_PROMPTED_KEY, 'true']]);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return {
    status,
    isRefused: status === 'denied' || status === 'blocked',
    requestPermission: request.mutate,
  };
}
