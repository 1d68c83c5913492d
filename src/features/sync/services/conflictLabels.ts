import type { GroupRecords } from '@domain/groupRecords';
import { getCompletionTitle } from '@domain/groupRecords';
import { joinWithAnd } from '@domain/text';
import type { LocalDay } from '@/services/device/ClockContext';
import type { CompletionConflict } from '@/services/sync/writes/writeDefinition';
import { getAnimalName } from '@/services/sync/writes/writeDefinition';

import { formatMoment } from './syncLabels';

const MAX_NAME_COUNT = 2;

/** "Insulin for Miso" */
export function getConflictTitle(records: GroupRecords, conflict: CompletionConflict): string {
  return `${getCompletionTitle(records, conflict)} for ${getAnimalName(records, conflict.animalId)}`;
}

/** "Already done by Sam at 07:04. You also marked it at 07:20." */
export function describeConflict(conflict: CompletionConflict, localDay: LocalDay): string {
  const { status, completedByName, completedAt, ownStatus, ownCompletedAt, ownNote } = conflict;
  const ownAction = ownStatus === status ? 'also marked it' : `marked it ${ownStatus}`;
  return [
    `Already ${status} by ${completedByName} ${formatMoment(completedAt, localDay)}.`,
    `You ${ownAction} ${formatMoment(ownCompletedAt, localDay)}.`,
    ...(ownNote ? [`Your note: ${ownNote}`] : []),
  ].join(' ');
}

/** "12 items that you checked off were already done by Sam and Jo." */
export function summarizeConflicts(conflicts: CompletionConflict[]): string {
  const names = [...new Set(conflicts.map(({ completedByName }) => completedByName))];
  const statuses = [...new Set(conflicts.map(({ status }) => status))].sort().join(' or ');
  const authors = names.length > MAX_NAME_COUNT ? 'others' : joinWithAnd(names);
  return `${conflicts.length} items that you checked off were already ${statuses} by ${authors}.`;
}
