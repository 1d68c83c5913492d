import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { LIMITS } from '@domain/limits';
import type { Shift, ShiftSignup } from '@domain/records';
import { getShiftTitle } from '@domain/shifts';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StyledText } from '@/components/common/StyledText';
import { useToast } from '@/components/common/ToastContext';
import { Checkbox } from '@/components/form/Checkbox';
import { TextField } from '@/components/form/TextField';
import { FormFrame, INVALID_FORM_MESSAGE } from '@/components/layout/FormFrame';
import { useLocalDay } from '@/services/device/ClockContext';
import { useEnqueueWrite } from '@/services/sync/useEnqueueWrite';
import { createTextSchema } from '@/utils/formSchemas';

import type { DraftStore } from '../hooks/useDraftStore';
import type { ChecklistDraft } from '../services/checklistDraft';
import { createDraft, toChecklistDone, toDoneStepKeys } from '../services/checklistDraft';
import { formatDayAndTimes, formatStepProgress } from '../services/shiftLabels';
import { NoteCard } from './NoteCard';

const noteSchema = createTextSchema(LIMITS.noteLength);

type ShiftRunFormProps = { shift: Shift; signup: ShiftSignup; draftStore: DraftStore };

export function ShiftRunForm({ shift, signup, draftStore }: ShiftRunFormProps): ReactNode {
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  const [draft, setDraft] = useState(() => draftStore.storedDraft ?? createDraft(signup));
  const { checklist } = shift;
  const checklistDone = toChecklistDone(checklist, draft);
  const parsedNote = noteSchema.safeParse(draft.note);
  const noteError = parsedNote.error?.issues[0]?.message;

  function updateDraft(changes: Partial<ChecklistDraft>): void {
    const updatedDraft = { ...draft, ...changes };
    setDraft(updatedDraft);
    draftStore.saveDraft(updatedDraft);
  }

  function setStep(stepIndex: number, isDone: boolean): void {
    const updatedDone = checklistDone.map((wasDone, index) => (index === stepIndex ? isDone : wasDone));
    updateDraft({ doneStepKeys: toDoneStepKeys(checklist, updatedDone) });
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  }

  async function submitChecklist(): Promise<void> {
    if (!parsedNote.success || signup.cancelledAt) return;
    const payload = { signupId: signup.id, checklist, checklistDone, note: parsedNote.data };
    if (!(await enqueueWrite({ kind: 'submitChecklist', payload }))) return;
    navigation.goBack();
    showToast({ message: 'Shift completed. Thank you!' });
    await draftStore.removeDraft();
  }

  return (
    <FormFrame
      title={getShiftTitle(shift)}
      hasUnsavedChanges={false}
      errorMessage={
        signup.cancelledAt
          ? "You're no longer on this shift, so this can't be submitted."
          : noteError && INVALID_FORM_MESSAGE
      }
      primaryAction={{
        label: checklist.length > 0 ? 'Submit checklist' : 'Finish shift',
        onSubmit: submitChecklist,
      }}
    >
      {shift.cancelledAt && (
        <Notice
          icon="close-circle-outline"
          message="A coordinator has cancelled this shift. You can still submit what you did."
        />
      )}
      <Card>
        <StyledText variant="detail" color="textSecondary">
          {formatDayAndTimes(shift, useLocalDay())}
        </StyledText>
        <StyledText variant="cardTitle">
          {checklist.length > 0 ? formatStepProgress(checklistDone) : 'No steps to tick off'}
        </StyledText>
        {checklist.length > 0 && (
          <ProgressBar
            value={checklistDone.filter(Boolean).length}
            total={checklist.length}
            label="Steps done"
          />
        )}
        {checklist.map((step, index) => (
          <Checkbox
            key={index}
            label={step}
            isChecked={checklistDone[index] ?? false}
            onChange={(isDone) => setStep(index, isDone)}
          />
        ))}
      </Card>
      <NoteCard label="Good to know" text={shift.notes} />
      <TextField
        label="Note for the coordinators"
        placeholder={
          checklistDone.includes(false)
            ? "Anything you noticed, or a step you couldn't do"
            : 'Anything you noticed'
        }
        hint="Your ticks and note stay on this phone until you submit."
        multiline
        value={draft.note}
        error={noteError}
        onChangeText={(note) => updateDraft({ note })}
      />
    </FormFrame>
  );
}
