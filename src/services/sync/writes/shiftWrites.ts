import type { GroupRecords } from '@domain/groupRecords';
import { getMemberName } from '@domain/groupRecords';
import { getShiftTitle } from '@domain/shifts';
import { joinDetails } from '@domain/text';
import type { ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';

import type { WriteDefinitions } from './writeDefinition';

export type ShiftPayloads = {
  submitChecklist: { signupId: string } & Required<ApiSchemas['ChecklistSubmission']>;
  markAttendance: { shiftId: string } & ApiSchemas['AttendanceUpdate'];
  createVolunteerNote: Omit<ApiSchemas['VolunteerNoteCreation'], 'groupId'>;
  updateVolunteerNote: { id: string; text: string };
  deleteVolunteerNote: { id: string };
};

function getShiftName(records: GroupRecords, shiftId = ''): string {
  const shift = records.shifts.get(shiftId);
  return shift ? getShiftTitle(shift) : 'a shift';
}

function getNoteSubjectName(records: GroupRecords, noteId: string): string {
  return getMemberName(records, records.volunteerNotes.get(noteId)?.volunteerId ?? null);
}

export const shiftWrites: WriteDefinitions<ShiftPayloads> = {
  submitChecklist: {
    send: (api, { signupId, ...body }, { headers }) =>
      readData(api.PUT('/signups/{id}/checklist', { params: { path: { id: signupId } }, body, headers })),
    predict(records, { signupId, checklist, checklistDone, note }, { createdAt }) {
      const signup = records.shiftSignups.get(signupId);
      const submission = { submittedChecklist: checklist, checklistDone, note, submittedAt: createdAt };
      return signup ? { records: { shiftSignups: [{ ...signup, ...submission }] } } : {};
    },
    summarize: (records, { signupId, checklist, checklistDone, note }) => ({
      title: `Checklist for ${getShiftName(records, records.shiftSignups.get(signupId)?.shiftId)}`,
      text: joinDetails([...checklist.filter((_, index) => checklistDone[index]), note]),
    }),
    errorMessages: {
      signup_cancelled: "You're no longer signed up for this shift.",
      checklist_not_open: "The shift's checklist isn't open yet. The shift may have moved.",
    },
  },

  markAttendance: {
    send: (api, { shiftId, ...body }, { headers }) =>
      readData(api.PUT('/shifts/{id}/attendance', { params: { path: { id: shiftId } }, body, headers })),
    predict: (records, { signupIds, attendance }) => ({
      records: {
        shiftSignups: signupIds
          .flatMap((id) => records.shiftSignups.get(id) ?? [])
          .map((signup) => ({ ...signup, attendance })),
      },
    }),
    summarize: (records, { shiftId, signupIds }) => ({
      title: `Attendance for ${getShiftName(records, shiftId)}`,
      text: joinDetails(
        signupIds.map((id) => getMemberName(records, records.shiftSignups.get(id)?.userId ?? null)),
      ),
    }),
    errorMessages: {
      shift_cancelled: 'The shift has been cancelled.',
      shift_not_ended: "The shift hasn't ended yet. It may have moved.",
    },
  },

  createVolunteerNote: {
    send: (api, note, { groupId, headers }) =>
      readData(api.POST('/volunteer-notes', { body: { ...note, groupId }, headers })),
    predict: (records, note, { userId, createdAt }) =>
      records.volunteerNotes.has(note.id)
        ? {}
        : { records: { volunteerNotes: [{ ...note, authorId: userId, createdAt }] } },
    summarize: (records, { volunteerId, text }) => ({
      title: `Note about ${getMemberName(records, volunteerId)}`,
      text,
    }),
  },

  updateVolunteerNote: {
    send: (api, { id, text }, { headers }) =>
      readData(api.PATCH('/volunteer-notes/{id}', { params: { path: { id } }, body: { text }, headers })),
    predict(records, { id, text }) {
      const note = records.volunteerNotes.get(id);
      return note ? { records: { volunteerNotes: [{ ...note, text }] } } : {};
    },
    summarize: (records, { id, text }) => ({
      title: `Edit a note about ${getNoteSubjectName(records, id)}`,
      text,
    }),
  },

  deleteVolunteerNote: {
    send: (api, { id }, { headers }) =>
      readData(api.DELETE('/volunteer-notes/{id}', { params: { path: { id } }, headers })),
    predict: (_records, { id }) => ({ deletions: [{ type: 'volunteerNotes', id }] }),
    summarize: (records, { id }) => ({
      title: `Delete a note about ${getNoteSubjectName(records, id)}`,
      text: '',
    }),
  },
};
