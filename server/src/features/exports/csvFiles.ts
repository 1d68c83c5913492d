import { getOpenArchivePeriod } from '../../domain/animals.ts';
import type { RecordsByType, RecordType } from '../../domain/groupRecords.ts';
import { createGroupRecords, getCompletionTitle, getMemberName } from '../../domain/groupRecords.ts';
import type { Completion } from '../../domain/records/index.ts';
import { describeSchedule } from '../../domain/routineSummary.ts';
import { capitalizeText } from '../../domain/text.ts';
import { fromKilograms } from '../../domain/weights.ts';
import { listRecords } from '../sync/recordSources.ts';
import type { ExportContext } from './exportContext.ts';
import { formatLocalTimestamp } from './exportContext.ts';
import { ANIMALS_FILE_NAME, getDocumentPath } from './filePaths.ts';
import { readRecordPages } from './recordPages.ts';

type CellValue = string | number | null | undefined;
/** The value of each column, by header. */
type Columns<Item> = Record<string, (item: Item) => CellValue>;

export type CsvFile = { name: string; headers: string[]; pages: AsyncIterable<CellValue[][]> };

async function* mapToRows<Item>(pages: AsyncIterable<Item[]>, columns: Columns<Item>): CsvFile['pages'] {
  const getters = Object.values(columns);
  for await (const page of pages) yield page.map((item) => getters.map((getValue) => getValue(item)));
}

function defineFile<Item>(name: string, pages: AsyncIterable<Item[]>, columns: Columns<Item>): CsvFile {
  return { name, headers: Object.keys(columns), pages: mapToRows(pages, columns) };
}

async function* readTitledCompletions({
  access,
  records,
}: ExportContext): AsyncGenerator<(Completion & { title: string })[]> {
  for await (const completions of readRecordPages(access, 'completions')) {
    const id = completions.flatMap(({ healthEntryId }) => healthEntryId ?? []);
    const { healthEntries } = createGroupRecords({
      healthEntries: id.length > 0 ? await listRecords(access, 'healthEntries', { where: { id } }) : [],
    });
    const titleRecords = { healthEntries, routineRevisions: records.routineRevisions };
    // `title` comes first: V8 allocates a new hidden class for each object that is extended after a spread.
    yield completions.map((completion) => ({
      title: getCompletionTitle(titleRecords, completion),
      ...completion,
    }));
  }
}

/** Nothing is read from the database until a file's `pages` are iterated. */
export function listCsvFiles(context: ExportContext): CsvFile[] {
  const { access, timezone, records, animalsById } = context;
  const readPages = <Type extends RecordType>(type: Type): AsyncIterable<RecordsByType[Type][]> =>
    readRecordPages(access, type);
  const getAnimalName = (animalId: string): string => animalsById.get(animalId)?.name ?? '';
  const getStartDate = (routineId: string): string => records.routines.get(routineId)?.startDate ?? '';
  const animalColumns: Columns<{ animalId: string }> = {
    Animal: ({ animalId }) => getAnimalName(animalId),
    Tag: ({ animalId }) => animalsById.get(animalId)?.tagId,
  };
  const animalIdColumn: Columns<{ animalId: string }> = { 'Animal ID': ({ animalId }) => animalId };

  return [
    defineFile(ANIMALS_FILE_NAME, readPages('animals'), {
      Name: ({ name }) => name,
      Tag: ({ tagId }) => tagId,
      Species: ({ species }) => species,
      Breed: ({ breed }) => breed,
      Sex: ({ sex }) => capitalizeText(sex),
      'Birth date': ({ birthDate }) => birthDate,
      Location: ({ location }) => location,
      Notes: ({ notes }) => notes,
      Status({ id }) {
        const period = getOpenArchivePeriod(records, id);
        return period ? capitalizeText(period.reason ?? 'archived') : 'Active';
      },
      'Archive date': ({ id }) => getOpenArchivePeriod(records, id)?.startDate,
      'Archive note': ({ id }) => getOpenArchivePeriod(records, id)?.note,
      'Tendfold ID': ({ id }) => id,
    }),
    defineFile('archive-periods.csv', readPages('archivePeriods'), {
      ...animalColumns,
      'Archived on': ({ startDate }) => startDate,
      Reason: ({ reason }) => reason && capitalizeText(reason),
      Note: ({ note }) => note,
      'Archived by': ({ archivedBy }) => getMemberName(records, archivedBy),
      'Unarchived on': ({ endDate }) => endDate,
      'Unarchived by': ({ endDate, unarchivedBy }) => endDate && getMemberName(records, unarchivedBy),
      ...animalIdColumn,
    }),
    defineFile('health-entries.csv', readPages('healthEntries'), {
      ...animalColumns,
      Date: ({ date }) => date,
      Type: ({ type }) => (type === 'vetVisit' ? 'Vet visit' : capitalizeText(type)),
      Title: ({ title }) => title,
      Dose: ({ dose }) => dose,
      'Weight (kg)': ({ weightKg }) => weightKg && fromKilograms(weightKg, 'kg'),
      'Next due': ({ nextDueDate }) => nextDueDate,
      Vet: ({ vetName }) => vetName,
      Notes: ({ notes }) => notes,
      'Logged by': ({ createdBy }) => getMemberName(records, createdBy),
      ...animalIdColumn,
    }),
    defineFile('notes.csv', readPages('animalNotes'), {
      ...animalColumns,
      Date: ({ date }) => date,
      Note: ({ text }) => text,
      'Written by': ({ createdBy }) => getMemberName(records, createdBy),
      ...animalIdColumn,
    }),
    defineFile('routines.csv', readPages('routineRevisions'), {
      Routine: ({ title }) => title,
      'Applies from': ({ id, routineId, effectiveDate }) =>
        id === routineId ? getStartDate(routineId) : effectiveDate,
      Schedule: (revision) => describeSchedule(revision, getStartDate(revision.routineId)),
      Instructions: ({ instructions }) => instructions,
      Checklist: ({ checklist }) => checklist.join('\n'),
      'Ends on': ({ endDate }) => endDate,
      Paused: ({ active }) => (active ? 'No' : 'Yes'),
      'Resumes on': ({ resumeDate }) => resumeDate,
      [`Deleted at (${timezone})`]({ routineId }) {
        const deletedAt = records.routines.get(routineId)?.deletedAt;
        return deletedAt && formatLocalTimestamp(deletedAt, timezone);
      },
      'Routine ID': ({ routineId }) => routineId,
    }),
    defineFile('routine-animals.csv', readPages('routineAssignments'), {
      ...animalColumns,
      // The first revision shares the routine's ID.
      'Routine (first title)': ({ routineId }) => records.routineRevisions.get(routineId)?.title,
      'Added on': ({ routineId, startDate }) => startDate ?? getStartDate(routineId),
      'Removed on': ({ endDate }) => endDate,
      'Routine ID': ({ routineId }) => routineId,
      ...animalIdColumn,
    }),
    defineFile('completions.csv', readTitledCompletions(context), {
      ...animalColumns,
      Task: ({ title }) => title,
      'Due date': ({ dueDate }) => dueDate,
      'Due time': ({ revisionId, timeSlotId }) =>
        records.routineRevisions.get(revisionId ?? '')?.timeSlots.find(({ id }) => id === timeSlotId)
          ?.timeOfDay,
      Status: ({ status }) => capitalizeText(status),
      [`Checked at (${timezone})`]: ({ completedAt }) => formatLocalTimestamp(completedAt, timezone),
      'Checked by': ({ completedBy }) => getMemberName(records, completedBy),
      Note: ({ note }) => note,
      'Steps done': ({ revisionId, checklistDone }) =>
        records.routineRevisions
          .get(revisionId ?? '')
          ?.checklist.filter((_, index) => checklistDone[index])
          .join('\n'),
      'Routine ID': ({ routineId }) => routineId,
      ...animalIdColumn,
    }),
    defineFile('documents.csv', readPages('documents'), {
      ...animalColumns,
      Document: ({ fileName }) => fileName,
      Kind: ({ kind }) => capitalizeText(kind),
      [`Added at (${timezone})`]: ({ uploadedAt }) => formatLocalTimestamp(uploadedAt, timezone),
      'Added by': ({ uploadedBy }) => getMemberName(records, uploadedBy),
      File: (document) => getDocumentPath(getAnimalName(document.animalId), document),
      ...animalIdColumn,
    }),
  ];
}
