import type { ShiftSignup } from '@domain/records';

/** Ticks are stored by step key, so that they stay on their steps when a coordinator edits the checklist. */
export type ChecklistDraft = { doneStepKeys: string[]; note: string };

/** The occurrence index tells steps with the same text apart. */
function listStepKeys(checklist: readonly string[]): string[] {
  return checklist.map((step, index) => {
    const occurrenceIndex = checklist.slice(0, index).filter((otherStep) => otherStep === step).length;
    return `${occurrenceIndex}:${step}`;
  });
}

export function toDoneStepKeys(checklist: readonly string[], checklistDone: readonly boolean[]): string[] {
  return listStepKeys(checklist).filter((_, index) => checklistDone[index]);
}

export function toChecklistDone(checklist: readonly string[], { doneStepKeys }: ChecklistDraft): boolean[] {
  return listStepKeys(checklist).map((key) => doneStepKeys.includes(key));
}

export function createDraft({ submittedChecklist, checklistDone, note }: ShiftSignup): ChecklistDraft {
  return { doneStepKeys: toDoneStepKeys(submittedChecklist, checklistDone), note };
}
