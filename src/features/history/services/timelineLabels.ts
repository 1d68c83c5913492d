import { sumBy } from '@domain/collections';
import type { DateString } from '@domain/dates';
import { countDaysBetween, getLaterDate } from '@domain/dates';
import type { GroupRecords } from '@domain/groupRecords';
import { getCompletionTitle, getMemberName } from '@domain/groupRecords';
import type { ArchivePeriod, Completion, HealthEntry, WeightUnit } from '@domain/records';
import { formatCount, joinDetails } from '@domain/text';
import { formatWeight } from '@domain/weights';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants';
import { getPeriodDetails } from '@/features/archive/services/archiveLabels';
import { formatFileSize } from '@/features/files/services/fileMessages';
import { HEALTH_TYPE_DETAILS } from '@/features/health/healthEntryTypes';
import { getEntryTitle } from '@/features/health/services/entryLabels';
import { describeNote } from '@/features/notes/noteLabels';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

import type { HistoryEvent } from './historyEvents';
import type { CareRun } from './timeline';

type LabelContext = {
  records: GroupRecords;
  groupName: string;
  weightUnit: WeightUnit;
  timezone: string;
};

/** `quote` is text that a member typed about the item. */
export type ItemLabels = { icon: IconName; tone: Tone; title: string; subtitle: string; quote?: string };

function describeCareRun({ events }: CareRun, { records }: LabelContext): ItemLabels {
  const completions = events.map(({ completion }) => completion);
  const skippedCount = completions.filter(({ status }) => status === 'skipped').length;
  const doneCount = completions.length - skippedCount;
  const noteCount = completions.filter(({ note }) => note).length;
  const [authorId = null, ...otherAuthorIds] = new Set(completions.map(({ completedBy }) => completedBy));
  const dates = [events.at(-1), events[0]].flatMap((event) =>
    event ? formatDate(event.date, event.date) : [],
  );
  const authors =
    otherAuthorIds.length > 0 ? `${otherAuthorIds.length + 1} people` : getMemberName(records, authorId);
  const exceptions = joinDetails([
    doneCount > 0 && skippedCount > 0 && `${skippedCount} skipped`,
    noteCount > 0 && formatCount(noteCount, 'note'),
  ]);
  return {
    icon: doneCount > 0 ? 'checkmark-done' : 'remove',
    tone: doneCount > 0 ? 'success' : 'warning',
    title:
      doneCount > 0
        ? `${formatCount(doneCount, 'care task')} done`
        : `${formatCount(skippedCount, 'care task')} skipped`,
    subtitle: `${[...new Set(dates)].join(' – ')} · ${authors}\n${exceptions}`.trim(),
  };
}

function describeCompletion(
  completion: Completion,
  date: DateString,
  { records, timezone }: LabelContext,
): ItemLabels {
  const isDone = completion.status === 'done';
  const checkedAt = toDeviceLocalTime(completion.completedAt, timezone);
  const checkedDay = checkedAt.date === date ? '' : ` on ${formatDate(checkedAt.date, date)}`;
  const author = getMemberName(records, completion.completedBy);
  return {
    icon: isDone ? 'checkmark' : 'remove',
    tone: isDone ? 'success' : 'warning',
    title: joinDetails([
      getCompletionTitle(records, completion),
      records.routineRevisions.get(completion.revisionId ?? '')?.instructions,
    ]),
    subtitle: joinDetails([
      formatDate(date, date),
      `${isDone ? 'Done' : 'Skipped'} by ${author}${checkedDay} at ${formatTime(checkedAt.timeOfDay)}`,
    ]),
    quote: completion.note,
  };
}

function describeWeightChange(changeKg: number, unit: WeightUnit): string {
  return changeKg === 0
    ? 'No change'
    : `${changeKg > 0 ? 'Up' : 'Down'} ${formatWeight(Math.abs(changeKg), unit)}`;
}

function describeHealthEntry(
  entry: HealthEntry,
  previousWeightKg: number | null,
  { records, weightUnit }: LabelContext,
): ItemLabels {
  const { label, icon, tone } = HEALTH_TYPE_DETAILS[entry.type];
  const { weightKg } = entry;
  return {
    icon,
    tone,
    title: getEntryTitle(entry, weightUnit),
    subtitle: joinDetails([
      formatDate(entry.date, entry.date),
      weightKg === null || previousWeightKg === null
        ? label
        : describeWeightChange(weightKg - previousWeightKg, weightUnit),
      entry.dose,
      getMemberName(records, entry.createdBy),
    ]),
  };
}

/** Dates have no year, because the month's heading shows it. */
export function describeTimelineItem(item: HistoryEvent | CareRun, context: LabelContext): ItemLabels {
  if (item.kind === 'careRun') return describeCareRun(item, context);
  const { records, groupName } = context;
  const dateText = formatDate(item.date, item.date);
  const formatByline = (verb: string, userId: string | null): string =>
    `${dateText} · ${verb} by ${getMemberName(records, userId)}`;
  switch (item.kind) {
    case 'care':
    case 'healthCompletion':
      return describeCompletion(item.completion, item.date, context);
    case 'healthEntry':
      return describeHealthEntry(item.entry, item.previousWeightKg, context);
    case 'added':
      return { icon: 'paw-outline', tone: 'action', title: `Added to ${groupName}`, subtitle: dateText };
    case 'archived': {
      const { icon, tone, label } = getPeriodDetails(item.period);
      return {
        icon,
        tone,
        title: label,
        subtitle: formatByline('Archived', item.period.archivedBy),
        quote: item.period.note,
      };
    }
    case 'unarchived': {
      const dayCount = countDaysBetween(item.period.startDate, item.date);
      return {
        icon: 'arrow-undo-outline',
        tone: 'action',
        title: dayCount > 0 ? `Back after ${formatCount(dayCount, 'day')}` : 'Back the same day',
        subtitle: formatByline('Unarchived', item.period.unarchivedBy),
      };
    }
    case 'document':
      return {
        icon: 'document-text-outline',
        tone: 'action',
        title: item.document.fileName,
        subtitle: joinDetails([
          dateText,
          formatFileSize(item.document.sizeBytes),
          getMemberName(records, item.document.uploadedBy),
        ]),
      };
    case 'note':
      return {
        icon: 'chatbox-outline',
        tone: 'medication',
        title: item.note.text.replace(/\s+/g, ' '),
        subtitle: describeNote(records, item.note, item.date),
      };
  }
}

/** The days from `firstDate` to `today` that no archive period covers. */
export function countDaysInCare(
  periods: readonly ArchivePeriod[],
  firstDate: DateString,
  today: DateString,
): number {
  const archivedDayCount = sumBy(periods, ({ startDate, endDate }) =>
    Math.max(0, countDaysBetween(getLaterDate(startDate, firstDate), endDate ?? today)),
  );
  return Math.max(0, countDaysBetween(firstDate, today) - archivedDayCount);
}
