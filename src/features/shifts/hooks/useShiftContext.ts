import { useTimeOfDay } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { usePermission } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';

import type { ShiftContext } from '../services/shiftState';

export function useShiftContext(): ShiftContext {
  // Re-renders the caller each minute, so that cut-offs take effect on an open screen.
  useTimeOfDay();
  return {
    userId: useSession().userId,
    now: useDevice().clock.getNow(),
    canJoin: usePermission('joinShifts'),
    canCoordinate: usePermission('coordinateVolunteers'),
  };
}
