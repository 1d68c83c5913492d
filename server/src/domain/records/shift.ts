import type { Timestamp } from '../dates.ts';

export const ATTENDANCE_VALUES = ['attended', 'noShow'] as const;

export type Attendance = (typeof ATTENDANCE_VALUES)[number];

export type Shift = {
  id: string;
  title: string | null;
  start: Timestamp;
  end: Timestamp;
  slotsNeeded: number;
  checklist: string[];
  notes: string;
  cancelledAt: Timestamp | null;
};

export type ShiftSignup = {
  id: string;
  shiftId: string;
  userId: string | null;
  cancelledAt: Timestamp | null;
  attendance: Attendance | null;
  submittedAt: Timestamp | null;
  /** The steps that `checklistDone` refers to. A later edit of the shift's checklist does not change them. */
  submittedChecklist: string[];
  checklistDone: boolean[];
  note: string;
};

export type VolunteerNote = {
  id: string;
  volunteerId: string;
  authorId: string | null;
  text: string;
  createdAt: Timestamp;
};
