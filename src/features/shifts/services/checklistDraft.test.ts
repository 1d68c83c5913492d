import { toChecklistDone, toDoneStepKeys } from './checklistDraft';

const buildDraft = (checklist, checklistDone) => ({
  doneStepKeys: toDoneStepKeys(checklist, checklistDone),
  note: '',
});

test('a tick stays on its step when the checklist is edited', () => {
  const draft = buildDraft(['Feed', 'Sweep'], [true, false]);
  expect(toChecklistDone(['Unlock', 'Sweep', 'Feed'], draft)).toEqual([false, false, true]);
});

test('steps with the same text are ticked separately', () => {
  const checklist = ['Wash hands', 'Feed', 'Wash hands'];
  expect(toChecklistDone(checklist, buildDraft(checklist, [false, false, true]))).toEqual([
    false,
    false,
    true,
  ]);
});
