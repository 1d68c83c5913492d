import type { ReactNode } from 'react';

import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/form/SwitchRow';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderPreferences } from '../hooks/useReminderPreferences';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';

/** A setting of this phone, so it applies at once, for every role, and to a routine that is not saved yet. */
export function RoutineReminderSwitch({ routineId }: { routineId: string }): ReactNode {
  const { preferences, updatePreferences, errorMessage } = useReminderPreferences();
  const { status, requestPermission } = useNotificationPermission();
  const isOn = preferences.routineIds.includes(routineId);

  function setIsOn(shouldRemind: boolean): void {
    const otherIds = preferences.routineIds.filter((id) => id !== routineId);
    updatePreferences({ routineIds: shouldRemind ? [...otherIds, routineId] : otherIds });
    if (shouldRemind && status === 'undetermined') requestPermission();
  }

  return (
    <>
      <CardList>
        <SwitchRow
          title="Remind me each time"
          subtitle="On this phone, if not done yet"
          leading={<IconCircle icon="notifications-outline" />}
          isOn={isOn}
          onChange={setIsOn}
        />
      </CardList>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {isOn && <ReminderPermissionBanner />}
    </>
  );
}
