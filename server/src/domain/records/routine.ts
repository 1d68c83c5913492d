import type { DateString, TimeOfDay, Timestamp } from '../dates.ts';

export const RECURRENCES = ['daily', 'weekly', 'everyNDays', 'monthly'] as const;
export const COMPLETION_STATUSES = ['done', 'skipped'] as const;

export type Recurrence = (typeof RECURRENCES)[number];
export type CompletionStatus = (typeof COMPLETION_STATUSES)[number];

export type TimeSlot = { id: string; timeOfDay: TimeOfDay };

export type Routine = {
  id: string;
  startDate: DateString;
  deletedAt: Timestamp | null;
};

/** The editable part of a routine. */
export type RoutineSettings = {
  title: string;
  instructions: string;
  checklist: string[];
  recurrence: Recurrence;
  /** 0 (Sunday) to 6. Used by `weekly`. */
  weekdays: number[];
  /** Used by `everyNDays`. */
  intervalDays: number | null;
  /** The date that `everyNDays` and `monthly` count from. Null means the routine's `startDate`. */
  anchorDate: DateString | null;
  timeSlots: TimeSlot[];
  /** Inclusive. */
  endDate: DateString | null;
  /** False while paused. */
  active: boolean;
  /** The first date after a pause. Null for an open-ended pause. */
  resumeDate: DateString | null;
};

/** An immutable version of a routine's settings. The first revision shares the routine's ID. */
export type RoutineRevision = RoutineSettings & {
  id: string;
  routineId: string;
  sequence: number;
  effectiveDate: DateString;
};

/** An animal's time on a routine, covering `[startDate, endDate)`. */
export type RoutineAssignment = {
  id: string;
  routineId: string;
  animalId: string;
  /** Null for the first animals, which follow the routine's `startDate`. */
  startDate: DateString | null;
  endDate: DateString | null;
};

/** Has either `healthEntryId`, or `routineId`, `revisionId` and `timeSlotId`. */
export type Completion = {
  id: string;
  animalId: string;
  routineId: string | null;
  revisionId: string | null;
  timeSlotId: string | null;
  healthEntryId: string | null;
  dueDate: DateString;
  status: CompletionStatus;
  note: string;
  /** One flag per checklist step of the revision, or empty when no step was recorded. */
  checklistDone: boolean[];
  completedAt: Timestamp;
  completedBy: string | null;
};
