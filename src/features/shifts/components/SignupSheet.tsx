import type { ReactNode } from 'react';
import { useState } from 'react';

import { getMemberName } from '@domain/groupRecords';
import type { Shift, ShiftSignup } from '@domain/records';
import { getShiftTitle, getSignupStatus } from '@domain/shifts';
import { joinDetails } from '@domain/text';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { StepList } from '@/components/common/StepList';
import { Sheet } from '@/components/modal/Sheet';
import { useGroupRecords } from '@/services/sync/hooks';

import { formatStepProgress } from '../services/shiftLabels';
import { SIGNUP_BADGES } from '../services/shiftState';
import { CancelSignupSheet } from './CancelSignupSheet';
import { NoteCard } from './NoteCard';

type SignupSheetProps = { shift: Shift; signup: ShiftSignup; onClose: () => void };

/** A coordinator's view of one signup. */
export function SignupSheet({ shift, signup, onClose }: SignupSheetProps): ReactNode {
  const [isRemoving, setIsRemoving] = useState(false);
  const { submittedAt, submittedChecklist, checklistDone, note } = signup;
  const subtitle = joinDetails([
    getShiftTitle(shift),
    SIGNUP_BADGES[getSignupStatus(signup)].label,
    submittedAt && checklistDone.length > 0 && formatStepProgress(checklistDone),
  ]);
  return (
    <Sheet
      title={getMemberName(useGroupRecords(), signup.userId)}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        !shift.cancelledAt && (
          <Button label="Take off this shift" variant="dangerSoft" onPress={() => setIsRemoving(true)} />
        )
      }
    >
      {submittedAt ? (
        <>
          <StepList steps={submittedChecklist} checklistDone={checklistDone} />
          <NoteCard label="Their note" text={note} />
        </>
      ) : (
        <Notice icon="list-outline" tone="neutral" message="No checklist submitted yet." />
      )}
      {isRemoving && <CancelSignupSheet shift={shift} signup={signup} onClose={() => setIsRemoving(false)} />}
    </Sheet>
  );
}
