import type { ReactNode } from 'react';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { LocalTime } from '@domain/dates';
import type { Clock } from '@/services/device/clock';
import { LocalDayContext, TimeOfDayContext } from '@/services/device/ClockContext';
import { useDevice } from '@/services/device/DeviceContext';
import { toDeviceLocalTime } from '@/utils/deviceTime';

const MILLISECONDS_PER_MINUTE = 60_000;

function readClock(clock: Clock): LocalTime & { timezone: string } {
  const timezone = clock.getTimezone();
  return { ...toDeviceLocalTime(clock.getNow(), timezone), timezone };
}

/** Reads the clock at the start of each minute and on resume. */
export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useDevice();
  const [reading, setReading] = useState(() => readClock(clock));

  useEffect(() => {
    const updateReading = (): void => setReading(readClock(clock));
    const timer = setTimeout(
      updateReading,
      MILLISECONDS_PER_MINUTE - (clock.getNow().getTime() % MILLISECONDS_PER_MINUTE),
    );
    const subscription = AppState.addEventListener('change', updateReading);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, reading]);

  const localDay = useMemo(
    () => ({ today: reading.date, timezone: reading.timezone }),
    [reading.date, reading.timezone],
  );
  return (
    <LocalDayContext value={localDay}>
      <TimeOfDayContext value={reading.timeOfDay}>{children}</TimeOfDayContext>
    </LocalDayContext>
  );
}
