import { getOpenArchivePeriod } from '../../../domain/animals.ts';
import type { DateString } from '../../../domain/dates.ts';
import { getLaterDate } from '../../../domain/dates.ts';
import { listLatestHealthEntries } from '../../../domain/dueItems.ts';
import type { HealthEntry, HealthEntryType } from '../../../domain/records/index.ts';
import { isPausedOn } from '../../../domain/recurrence.ts';
import { describeSchedule } from '../../../domain/routineSummary.ts';
import type { RoutineDetails } from '../../../domain/schedule.ts';
import { listAnimalRoutines } from '../../../domain/schedule.ts';
import { joinDetails } from '../../../domain/text.ts';
import type { AnimalRecord } from './animalRecord.ts';
import { formatArchiveReason, formatDate } from './labels.ts';
import type { ListItem, ListSection } from './listSection.ts';

const HEALTH_SECTION_TITLES: [HealthEntryType, string][] = [
  ['vaccine', 'Vaccines'],
  ['medication', 'Medications'],
  ['treatment', 'Treatments'],
  ['vetVisit', 'Vet visits'],
];

/** Unlike Today, the record keeps the due dates of an archived animal, which its next keeper needs. */
function describeDueDate({ animal, records, today }: AnimalRecord, entry: HealthEntry): ListItem['status'] {
  const { nextDueDate } = entry;
  if (!nextDueDate || !listLatestHealthEntries(records.healthEntries).includes(entry)) return undefined;
  const date = formatDate(nextDueDate);
  const completion = [...records.healthCompletions.values()].find(
    ({ healthEntryId, dueDate }) => healthEntryId === entry.id && dueDate === nextDueDate,
  );
  if (completion) return { text: `Due ${date}, ${completion.status}`, style: 'detail' };
  if (getOpenArchivePeriod(records, animal.id)?.reason === 'died') return undefined;
  return nextDueDate < today
    ? { text: `Overdue since ${date}`, style: 'alert' }
    : { text: `Next due ${date}`, style: 'accent' };
}

export function listHealthSections(record: AnimalRecord): ListSection[] {
  const entries = [...record.records.healthEntries.values()];
  return HEALTH_SECTION_TITLES.map(([type, title]) => ({
    title,
    emptyText: 'None recorded.',
    items: entries
      .filter((entry) => entry.type === type)
      .map((entry) => ({
        label: formatDate(entry.date),
        title: entry.title,
        details: joinDetails([entry.dose, entry.vetName]),
        notes: entry.notes,
        status: describeDueDate(record, entry),
      })),
  }));
}

/** The date from which the routine's present settings have applied to this animal. */
function getStartDate({ routine, latestRevision, assignments }: RoutineDetails): DateString {
  const revisionDate = latestRevision.id === routine.id ? null : latestRevision.effectiveDate;
  return [revisionDate, ...assignments.map(({ startDate }) => startDate)]
    .filter((date) => date !== null)
    .reduce(getLaterDate, routine.startDate);
}

function buildRoutineItem(details: RoutineDetails, today: DateString): ListItem {
  const { routine, latestRevision: revision } = details;
  const steps = revision.checklist.map((step) => `•  ${step}`);
  return {
    label: `From ${formatDate(getStartDate(details))}`,
    title: revision.title,
    details: joinDetails([
      describeSchedule(revision, routine.startDate),
      revision.endDate && `Until ${formatDate(revision.endDate)}`,
    ]),
    notes: [revision.instructions, ...steps].filter(Boolean).join('\n'),
    status: isPausedOn(revision, today) ? { text: 'Paused', style: 'detail' } : undefined,
  };
}

function buildRoutineSection({ animal, records, today }: AnimalRecord): ListSection {
  const archiveDate = getOpenArchivePeriod(records, animal.id)?.startDate;
  const items = listAnimalRoutines(records, animal.id)
    .filter(({ latestRevision: { endDate } }) => endDate === null || endDate >= (archiveDate ?? today))
    .map((details) => buildRoutineItem(details, today));
  return { title: archiveDate ? 'Routines' : 'Current routines', items, emptyText: 'None.' };
}

export function listCareSections(record: AnimalRecord): ListSection[] {
  const careItems = record.careTotals.map(({ title, doneCount, skippedCount, firstDate, lastDate }) => ({
    label: `${doneCount.toLocaleString('en')} done`,
    title,
    details: joinDetails([
      firstDate === lastDate ? formatDate(firstDate) : `${formatDate(firstDate)} to ${formatDate(lastDate)}`,
      skippedCount > 0 && `${skippedCount.toLocaleString('en')} skipped`,
    ]),
  }));
  const periodItems = [...record.records.archivePeriods.values()].reverse().map((period) => ({
    label: formatDate(period.startDate),
    title: formatArchiveReason(period),
    details: period.endDate ? `Back on ${formatDate(period.endDate)}` : '',
  }));
  return [
    buildRoutineSection(record),
    { title: 'Summary of care', items: careItems, emptyText: 'No care has been checked off.' },
    { title: 'Status history', items: periodItems },
  ];
}
