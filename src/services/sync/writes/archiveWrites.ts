import { buildOpenedPeriods, buildReopenChanges, buildUnarchiveChanges } from '@domain/archiveChanges';
import type { GroupRecords } from '@domain/groupRecords';
import { capitalizeText, joinDetails } from '@domain/text';
import type { ApiSchemas } from '@/services/api/client';
import { readData } from '@/services/api/client';

import type { WriteDefinitions } from './writeDefinition';
import { getAnimalName } from './writeDefinition';

/** Every list holds at most `LIMITS.batchSize` items. */
export type ArchivePayloads = {
  archiveAnimals: Omit<ApiSchemas['ArchiveRequest'], 'groupId'>;
  unarchiveAnimals: Omit<ApiSchemas['UnarchiveRequest'], 'groupId'>;
  updateArchivePeriod: { id: string; changes: ApiSchemas['ArchivePeriodUpdate'] };
  deleteArchivePeriods: { ids: string[] };
  reopenArchivePeriods: Omit<ApiSchemas['ReopenRequest'], 'groupId'>;
};

function describeSubject(records: GroupRecords, animalIds: string[]): string {
  return animalIds.length > 1 ? `${animalIds.length} animals` : getAnimalName(records, animalIds[0] ?? '');
}

function describePeriodSubject(records: GroupRecords, periodIds: string[]): string {
  return describeSubject(
    records,
    periodIds.map((id) => records.archivePeriods.get(id)?.animalId ?? ''),
  );
}

function listTypedText({ startDate, reason, note }: ApiSchemas['ArchivePeriodUpdate']): string {
  return joinDetails([reason && capitalizeText(reason), startDate, note]);
}

export const archiveWrites: WriteDefinitions<ArchivePayloads> = {
  archiveAnimals: {
    async send(api, request, { groupId, headers }) {
      const { syncVersion, results } = await readData(
        api.POST('/animals/archive', { body: { ...request, groupId }, headers }),
      );
      const outcomes = new Set(results.map(({ outcome }) => outcome));
      if (!request.note || outcomes.has('applied')) return { syncVersion };
      // No period holds the note, so it is kept as a failed write.
      const errorCode = outcomes.has('unchanged') ? 'already_archived' : 'not_found';
      return { syncVersion, rejectedPart: { payload: request, errorCode } };
    },
    predict(records, request, origin) {
      const periods = request.periods.filter(({ animalId }) => records.animals.has(animalId));
      return { records: { archivePeriods: buildOpenedPeriods(records, { ...request, periods }, origin) } };
    },
    summarize: (records, { periods, date, reason, note }) => ({
      title: `Archive ${describeSubject(
        records,
        periods.map(({ animalId }) => animalId),
      )}`,
      text: listTypedText({ startDate: date, reason, note }),
    }),
    errorMessages: { already_archived: 'Someone else archived first, so their details were kept.' },
  },

  unarchiveAnimals: {
    send: (api, request, { groupId, headers }) =>
      readData(api.POST('/animals/unarchive', { body: { ...request, groupId }, headers })),
    predict: (records, request, { userId }) => ({ records: buildUnarchiveChanges(records, request, userId) }),
    summarize: (records, { periodIds }) => ({
      title: `Unarchive ${describePeriodSubject(records, periodIds)}`,
      text: '',
    }),
  },

  updateArchivePeriod: {
    send: (api, { id, changes }, { headers }) =>
      readData(api.PATCH('/archive-periods/{id}', { params: { path: { id } }, body: changes, headers })),
    predict(records, { id, changes }) {
      const period = records.archivePeriods.get(id);
      return period ? { records: { archivePeriods: [{ ...period, ...changes }] } } : {};
    },
    summarize: (records, { id, changes }) => ({
      title: `Correct the archive details of ${describePeriodSubject(records, [id])}`,
      text: listTypedText(changes),
    }),
    errorMessages: { period_out_of_range: 'That date clashes with a day when the animal came back.' },
  },

  deleteArchivePeriods: {
    send: (api, { ids }, { groupId, headers }) =>
      readData(api.POST('/archive-periods/batch-delete', { body: { groupId, ids }, headers })),
    predict: (_records, { ids }) => ({ deletions: ids.map((id) => ({ type: 'archivePeriods', id })) }),
    summarize: (records, { ids }) => ({
      title: `Undo archiving ${describePeriodSubject(records, ids)}`,
      text: '',
    }),
  },

  reopenArchivePeriods: {
    send: (api, request, { groupId, headers }) =>
      readData(api.POST('/archive-periods/reopen', { body: { ...request, groupId }, headers })),
    predict: (records, request, { userId }) => ({ records: buildReopenChanges(records, request, userId) }),
    summarize: (records, { periodIds }) => ({
      title: `Undo unarchiving ${describePeriodSubject(records, periodIds)}`,
      text: '',
    }),
  },
};
