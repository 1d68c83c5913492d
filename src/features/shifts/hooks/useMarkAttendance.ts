import type { Attendance, ShiftSignup } from '@domain/records';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';

/** Null clears the attendance. Resolves with false when nothing was stored. */
export function useMarkAttendance(
  shiftId: string,
): (signups: ShiftSignup[], attendance: Attendance | null) => Promise<boolean> {
  const enqueueWrite = useEnqueueWrite();
  return (signups, attendance) =>
    enqueueWrite({
      kind: 'markAttendance',
      payload: { shiftId, signupIds: signups.map(({ id }) => id), attendance },
    });
}
