import type { GroupRecords } from '@domain/groupRecords';
import { buildRoutineCreation, buildRoutineUpdate } from '@domain/routineChanges';
import { getRoutinesById } from '@domain/schedule';
import { joinDetails } from '@domain/text';
import type { ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';

import type { WriteDefinitions } from './writeDefinition';

export type RoutinePayloads = {
  createRoutine: Omit<ApiSchemas['RoutineCreation'], 'groupId'>;
  updateRoutine: { id: string; changes: ApiSchemas['RoutineUpdate'] };
  deleteRoutine: { id: string };
};

function getRoutineTitle(records: GroupRecords, routineId: string): string {
  return getRoutinesById(records).get(routineId)?.latestRevision.title ?? 'a deleted routine';
}

function listTypedText({
  title,
  instructions,
  checklist = [],
  timeSlots = [],
}: Partial<ApiSchemas['RoutineUpdate']>): string {
  return joinDetails([title, instructions, ...timeSlots.map(({ timeOfDay }) => timeOfDay), ...checklist]);
}

export const routineWrites: WriteDefinitions<RoutinePayloads> = {
  createRoutine: {
    send: (api, routine, { groupId, headers }) =>
      readData(api.POST('/routines', { body: { ...routine, groupId }, headers })),
    predict: (records, routine, { date }) =>
      records.routines.has(routine.id) ? {} : { records: buildRoutineCreation(routine, date) },
    summarize: (_records, routine) => ({
      title: `Add the routine ${routine.title}`,
      text: listTypedText(routine),
    }),
  },

  updateRoutine: {
    send: (api, { id, changes }, { headers }) =>
      readData(api.PATCH('/routines/{id}', { params: { path: { id } }, body: changes, headers })),
    predict(records, { id, changes }, { date }) {
      const details = getRoutinesById(records).get(id);
      if (!details || records.routineRevisions.has(changes.revisionId)) return {};
      return { records: buildRoutineUpdate(details, changes, date) };
    },
    summarize: (records, { id, changes }) => ({
      title: `Change the routine ${getRoutineTitle(records, id)}`,
      text: listTypedText(changes),
    }),
  },

  deleteRoutine: {
    send: (api, { id }, { headers }) =>
      readData(api.DELETE('/routines/{id}', { params: { path: { id } }, headers })),
    predict(records, { id }, { createdAt }) {
      const routine = records.routines.get(id);
      return routine ? { records: { routines: [{ ...routine, deletedAt: createdAt }] } } : {};
    },
    summarize: (records, { id }) => ({
      title: `Delete the routine ${getRoutineTitle(records, id)}`,
      text: '',
    }),
  },
};
