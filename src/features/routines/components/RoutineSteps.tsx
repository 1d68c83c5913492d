import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RoutineRevision } from '@domain/records';
import { Card } from '@/components/common/Card';
import { StepList } from '@/components/common/StepList';
import { StyledText } from '@/components/common/StyledText';
import { Checkbox } from '@/components/form/Checkbox';

/** The checklist is read-only without `onChange`. */
type RoutineStepsProps = {
  revision: RoutineRevision;
  checklistDone: boolean[];
  onChange?: (checklistDone: boolean[]) => void;
};

/** A routine's instructions and checklist. */
export function RoutineSteps({
  revision: { instructions, checklist },
  checklistDone,
  onChange,
}: RoutineStepsProps): ReactNode {
  const setStep = (stepIndex: number, isChecked: boolean): void =>
    onChange?.(
      checklist.map((_, index) => (index === stepIndex ? isChecked : (checklistDone[index] ?? false))),
    );
  return (
    <>
      {instructions ? (
        <Card tone="cream">
          <StyledText variant="bodyMedium">{instructions}</StyledText>
        </Card>
      ) : null}
      {checklist.length > 0 && onChange && (
        <View>
          {checklist.map((step, index) => (
            <Checkbox
              key={index}
              label={step}
              isChecked={checklistDone[index] ?? false}
              onChange={(isChecked) => setStep(index, isChecked)}
            />
          ))}
        </View>
      )}
      {!onChange && (
        <StepList
          label="Checklist"
          steps={checklist}
          checklistDone={checklistDone.length > 0 ? checklistDone : undefined}
        />
      )}
    </>
  );
}
