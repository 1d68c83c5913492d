import type { ReactNode } from 'react';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { LIMITS } from '@domain/limits';
import { Button } from '@/components/common/Button';
import { Card, CardList } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { StyledText } from '@/components/common/StyledText';
import { MenuSheet } from '@/components/modal/MenuSheet';
import { createTextSchema } from '@/utils/formSchemas';

import { FieldFrame } from './FieldFrame';
import { TextField } from './TextField';

const stepSchema = createTextSchema(LIMITS.titleLength);

/** The form schema for the editor's value. It drops blank steps, and reports a bad step on the list as a whole. */
export const checklistFormSchema = z
  .array(z.string())
  .transform((steps) => steps.map((step) => step.trim()).filter(Boolean))
  .refine(
    (steps) => steps.every((step) => stepSchema.safeParse(step).success),
    `Keep each step to ${LIMITS.titleLength} characters of plain text.`,
  );

type ChecklistEditorProps = { steps: string[]; onChange: (steps: string[]) => void; error?: string };

export function ChecklistEditor({ steps, onChange, error }: ChecklistEditorProps): ReactNode {
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const inputs = useRef<(TextInput | null)[]>([]);
  const canAddStep = steps.length < LIMITS.checklistStepCount;

  function addStep(): void {
    setAddedIndex(steps.length);
    onChange([...steps, '']);
  }

  function focusNextStep(index: number): void {
    if (index < steps.length - 1) inputs.current[index + 1]?.focus();
    else if (steps[index] && canAddStep) addStep();
    else inputs.current[index]?.blur();
  }

  function moveStep(fromIndex: number, toIndex: number): void {
    const reorderedSteps = [...steps];
    reorderedSteps.splice(toIndex, 0, ...reorderedSteps.splice(fromIndex, 1));
    onChange(reorderedSteps);
  }

  if (steps.length === 0) {
    const trailing = (
      <>
        <StyledText variant="detail" color="textSecondary">
          Optional
        </StyledText>
        <Icon name="add" color="action" />
      </>
    );
    return (
      <CardList>
        <ListRow
          title="Checklist"
          aria-label="Add a checklist"
          leading={<Icon name="list-outline" color="action" />}
          trailing={trailing}
          onPress={addStep}
        />
      </CardList>
    );
  }

  return (
    <Card>
      <FieldFrame label="Checklist" error={error}>
        {steps.map((step, index) => (
          <TextField
            key={index}
            ref={(input) => void (inputs.current[index] = input)}
            label={`Step ${index + 1}`}
            isLabelHidden
            placeholder={`Step ${index + 1}`}
            value={step}
            autoFocus={index === addedIndex}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(text) =>
              onChange(steps.map((otherStep, otherIndex) => (otherIndex === index ? text : otherStep)))
            }
            onSubmitEditing={() => focusNextStep(index)}
            trailing={
              <IconButton
                icon="ellipsis-vertical"
                size={18}
                label={`Move or remove step ${index + 1}`}
                color="textSecondary"
                onPress={() => setMenuIndex(index)}
              />
            }
          />
        ))}
      </FieldFrame>
      {canAddStep && (
        <View style={styles.addRow}>
          <Button label="Add step" icon="add" size="pill" variant="secondary" onPress={addStep} />
        </View>
      )}
      {menuIndex !== null && (
        <MenuSheet
          title={steps[menuIndex] || `Step ${menuIndex + 1}`}
          onClose={() => setMenuIndex(null)}
          items={[
            menuIndex > 1 && {
              label: 'Move to top',
              icon: 'arrow-up-circle-outline',
              onPress: () => moveStep(menuIndex, 0),
            },
            menuIndex > 0 && {
              label: 'Move up',
              icon: 'arrow-up',
              onPress: () => moveStep(menuIndex, menuIndex - 1),
            },
            menuIndex < steps.length - 1 && {
              label: 'Move down',
              icon: 'arrow-down',
              onPress: () => moveStep(menuIndex, menuIndex + 1),
            },
            {
              label: 'Remove step',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => onChange(steps.filter((_, index) => index !== menuIndex)),
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ addRow: { alignItems: 'flex-start' } });
