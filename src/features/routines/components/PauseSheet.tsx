import type { ReactNode } from 'react';
import { useState } from 'react';

import type { DateString } from '@domain/dates';
import { addDays } from '@domain/dates';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { StyledText } from '@/components/common/StyledText';
import { DateField } from '@/components/form/DateField';
import { Sheet } from '@/components/modal/Sheet';
import { useLocalDay } from '@/services/device/ClockContext';

const DURATIONS = [
  { label: 'Today only', dayCount: 1 },
  { label: '1 week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
];

type PauseSheetProps = {
  title: string;
  onConfirm: (resumeDate: DateString | null) => void;
  onClose: () => void;
};

export function PauseSheet({ title, onConfirm, onClose }: PauseSheetProps): ReactNode {
  const { today } = useLocalDay();
  const [resumeDate, setResumeDate] = useState<DateString | null>(null);
  return (
    <Sheet
      title={`Pause ${title}`}
      footer={<Button label="Pause from today" onPress={() => onConfirm(resumeDate)} />}
      onClose={onClose}
    >
      <StyledText color="textSecondary">
        Paused days never become overdue, and the schedule carries on where it would have been.
      </StyledText>
      <DateField
        label="Starts again"
        placeholder="When someone resumes it"
        value={resumeDate}
        minimumDate={addDays(today, 1)}
        onChange={setResumeDate}
        onClear={() => setResumeDate(null)}
      />
      <ChipGroup>
        {DURATIONS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            isSelected={resumeDate === addDays(today, dayCount)}
            onPress={() => setResumeDate(addDays(today, dayCount))}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
