import type { ReactNode } from 'react';

export function RoutineReminderSwitch(_props: { routineId: string }): ReactNode {
  return null;
}
