import { joinDetails } from '@domain/text';
import { useLocalDay } from '@/services/device/ClockContext';
import { useAccount } from '@/services/session/SessionContext';
import type { WriteOrigin } from '@/services/sync/writes/writeDefinition';

import { formatMoment } from '../services/syncLabels';

/** "Hill Farm · Entered at 07:04". Empty without an origin. */
export function useOriginText(origin: WriteOrigin | null): string {
  const { memberships } = useAccount();
  const localDay = useLocalDay();
  if (!origin) return '';
  const groupName = memberships.find(({ groupId }) => groupId === origin.groupId)?.groupName;
  return joinDetails([groupName, `Entered ${formatMoment(origin.createdAt, localDay)}`]);
}
