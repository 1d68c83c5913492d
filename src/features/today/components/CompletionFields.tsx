import type { ReactNode } from 'react';

import type { Timestamp } from '@domain/dates';
import { LIMITS } from '@domain/limits';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { useLocalDay } from '@/services/device/ClockContext';
import { toDeviceInstant, toDeviceLocalTime } from '@/utils/deviceTime';
import { createTextSchema } from '@/utils/formSchemas';

const noteSchema = createTextSchema(LIMITS.noteLength);
/** Another member's clock may be slightly ahead of this phone's. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;

type CompletionValues = { note: string; completedAt: Timestamp };
type CompletionErrors = Partial<Record<keyof CompletionValues, string>>;

export function validateCompletionFields(
  { note, completedAt }: CompletionValues,
  now: Date,
): CompletionErrors {
  return {
    note: noteSchema.safeParse(note).error?.issues[0]?.message,
    completedAt:
      Date.parse(completedAt) > now.getTime() + CLOCK_TOLERANCE_MS ? "That time hasn't come yet." : undefined,
  };
}

type CompletionFieldsProps = CompletionValues & {
  isSkipped?: boolean;
  errors: CompletionErrors;
  onChangeNote: (note: string) => void;
  onChangeTime: (completedAt: Timestamp) => void;
};

export function CompletionFields({
  note,
  completedAt,
  isSkipped,
  errors,
  onChangeNote,
  onChangeTime,
}: CompletionFieldsProps): ReactNode {
  const { today, timezone } = useLocalDay();
  const { date, timeOfDay } = toDeviceLocalTime(completedAt, timezone);
  const changeTime = (nextDate: string, nextTime: string): void =>
    onChangeTime(toDeviceInstant(nextDate, nextTime, timezone).toISOString());
  return (
    <>
      <FieldRow>
        <DateField
          label={isSkipped ? 'Skipped on' : 'Done on'}
          value={date}
          maximumDate={today}
          onChange={(nextDate) => changeTime(nextDate, timeOfDay)}
        />
        <TimeField
          label={isSkipped ? 'Skipped at' : 'Done at'}
          value={timeOfDay}
          onChange={(nextTime) => changeTime(date, nextTime)}
          error={errors.completedAt}
        />
      </FieldRow>
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Add a note"
        value={note}
        onChangeText={onChangeNote}
        error={errors.note}
        returnKeyType="done"
      />
    </>
  );
}
