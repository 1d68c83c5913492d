import type { Animal, ArchiveReason, HealthEntry } from '@domain/records';
import { formatCount, joinWithAnd } from '@domain/text';
import type { IconName } from '@/components/common/Icon';
import { describeAnimals } from '@/features/animals/services/animalLabels';

import type { ArchiveEffects } from './archiveEffects';

export type EffectLine = { icon: IconName; text: string; detail?: string };

const MAX_LISTED_TITLES = 4;

/** "Feed, Walk and 3 more" */
function joinTitles(titles: string[]): string {
  const distinctTitles = [...new Set(titles)];
  const hiddenCount = distinctTitles.length - MAX_LISTED_TITLES;
  return joinWithAnd(
    hiddenCount > 1 ? [...distinctTitles.slice(0, MAX_LISTED_TITLES), `${hiddenCount} more`] : distinctTitles,
  );
}

/** "1 routine pauses" or "3 routines pause". */
function formatClause(count: number, noun: string, verb: string): string {
  return `${formatCount(count, noun)} ${count === 1 ? `${verb}s` : verb}`;
}

function describeReminders(entries: HealthEntry[], icon: IconName, verb: string): EffectLine {
  const noun = entries.every(({ type }) => type === 'vaccine') ? 'vaccine reminder' : 'health reminder';
  return {
    icon,
    text: formatClause(entries.length, noun, verb),
    detail: joinTitles(entries.map(({ title }) => title)),
  };
}

export function describeArchiveEffects(
  { routines, dueEntries, overdueCount }: ArchiveEffects,
  animals: readonly Animal[],
  reason: ArchiveReason | null,
): EffectLine[] {
  const lines: EffectLine[] = [];
  if (routines.length > 0) {
    const clause = formatClause(routines.length, 'routine', reason === 'died' ? 'stop' : 'pause');
    lines.push({
      icon: 'pause-circle-outline',
      text: routines.some(({ isShared }) => isShared)
        ? `${clause} for ${describeAnimals(animals)} only`
        : clause,
      detail: joinTitles(routines.map(({ details }) => details.latestRevision.title)),
    });
  }
  if (dueEntries.length > 0) lines.push(describeReminders(dueEntries, 'notifications-off-outline', 'stop'));
  if (overdueCount > 0)
    lines.push({
      icon: 'today-outline',
      text: `${formatClause(overdueCount, 'overdue item', 'leave')} Today`,
    });
  return [...lines, { icon: 'time-outline', text: 'History, photos and documents stay' }];
}

/** Leaves out the routines, which the sheet lists with switches. */
export function describeUnarchiveEffects({ dueEntries, overdueCount }: ArchiveEffects): EffectLine[] {
  const lines: EffectLine[] = [];
  if (dueEntries.length > 0) lines.push(describeReminders(dueEntries, 'notifications-outline', 'resume'));
  if (overdueCount > 0) {
    lines.push({
      icon: 'today-outline',
      text: `${formatClause(overdueCount, 'overdue item', 'return')} to Today`,
      detail: 'Care missed before archiving, and health dates that have passed',
    });
  }
  return [...lines, { icon: 'checkmark-circle-outline', text: "The archived days don't count as missed" }];
}

export function getArchivedMessage(animals: readonly Animal[], reason: ArchiveReason | null): string {
  const subject = describeAnimals(animals);
  return reason === 'died' ? `The records of ${subject} are kept in Archived` : `Archived ${subject}`;
}
