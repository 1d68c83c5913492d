import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import type { Shift, ShiftSignup } from '@domain/records';
import { getShiftTitle } from '@domain/shifts';
import { Button } from '@/components/common/Button';

import type { Roster } from '../services/rosters';
import { findUserSignup } from '../services/rosters';
import type { ShiftContext } from '../services/shiftState';
import { getShiftAction } from '../services/shiftState';
import { CancelSignupSheet } from './CancelSignupSheet';
import { SignUpButton } from './SignUpButton';

type ButtonSize = 'large' | 'pill';

function CancelButton({
  shift,
  signup,
  size,
}: {
  shift: Shift;
  signup: ShiftSignup;
  size: ButtonSize;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={size === 'pill' ? 'Cancel' : 'Cancel my sign-up'}
        accessibilityLabel={`Cancel my sign-up for ${getShiftTitle(shift)}`}
        variant="secondary"
        size={size}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CancelSignupSheet shift={shift} signup={signup} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

type ShiftActionButtonProps = { roster: Roster; context: ShiftContext; size: ButtonSize };

/** The user's next step on a shift, if there is one. */
export function ShiftActionButton({ roster, context, size }: ShiftActionButtonProps): ReactNode {
  const navigation = useNavigation();
  const { shift } = roster;
  const action = getShiftAction(roster, context);
  const signup = findUserSignup(roster, context.userId);
  if (!action) return null;
  if (!signup) return <SignUpButton roster={roster} size={size} />;
  if (action === 'cancel') return <CancelButton shift={shift} signup={signup} size={size} />;

  const [label, pillLabel] =
    shift.checklist.length > 0 ? ['Open checklist', 'Checklist'] : ['Finish shift', 'Finish'];
  return (
    <Button
      label={size === 'pill' ? pillLabel : label}
      accessibilityLabel={`${label} for ${getShiftTitle(shift)}`}
      size={size}
      onPress={() => navigation.navigate('ShiftRun', { signupId: signup.id })}
    />
  );
}
