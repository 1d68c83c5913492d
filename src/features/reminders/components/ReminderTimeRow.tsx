import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';

import type { TimeOfDay } from '@domain/dates';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { StyledText } from '@/components/common/StyledText';
import { useToast } from '@/components/common/ToastContext';
import { DateTimeSheet } from '@/components/modal/DateTimeSheet';
import { describeError } from '@/services/api/errorMessages';
import { useAccount, useSession } from '@/services/session/SessionContext';
import { formatTime } from '@/utils/dateFormat';

const ERROR_MESSAGES = { offline: 'Connect to change the reminder time.' };

export function ReminderTimeRow(): ReactNode {
  const { engine } = useSession();
  const { user } = useAccount();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const update = useMutation({
    mutationFn: (reminderTime: TimeOfDay) => engine.accountStore.update({ reminderTime }),
    onError: (error) => showToast({ message: describeError(error, ERROR_MESSAGES) }),
  });
  const timeOfDay = update.isPending ? update.variables : user.reminderTime;

  return (
    <>
      <ListRow
        title="Reminder time"
        leading={<IconCircle icon="time-outline" />}
        badge={
          <StyledText variant="bodyStrong" color="action">
            {formatTime(timeOfDay)}
          </StyledText>
        }
        hasChevron
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateTimeSheet
          mode="time"
          label="Reminder time"
          value={timeOfDay}
          onConfirm={update.mutate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
