import type { FindOptions } from 'sequelize';

import type { RecordsByType, RecordType } from '../../domain/groupRecords.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { animalSource } from '../animals/recordSource.ts';
import { archivePeriodSource } from '../archive/recordSource.ts';
import { completionSource } from '../completions/recordSource.ts';
import { documentSource } from '../documents/recordSource.ts';
import type { GroupAccess } from '../groups/access.ts';
import { healthEntrySource } from '../health/recordSource.ts';
import { membershipSource } from '../members/recordSource.ts';
import { animalNoteSource } from '../notes/recordSource.ts';
import { routineAssignmentSource, routineRevisionSource, routineSource } from '../routines/recordSource.ts';
import { shiftSignupSource, shiftSource } from '../shifts/recordSource.ts';
import { volunteerNoteSource } from '../volunteers/recordSource.ts';
import type { RecordSource } from './recordSource.ts';
import { readSourceRows } from './recordSource.ts';

export const RECORD_SOURCES: { [Type in RecordType]: RecordSource<RecordsByType[Type]> } = {
  memberships: membershipSource,
  animals: animalSource,
  archivePeriods: archivePeriodSource,
  animalNotes: animalNoteSource,
  routines: routineSource,
  routineRevisions: routineRevisionSource,
  routineAssignments: routineAssignmentSource,
  healthEntries: healthEntrySource,
  documents: documentSource,
  shifts: shiftSource,
  shiftSignups: shiftSignupSource,
  volunteerNotes: volunteerNoteSource,
  completions: completionSource,
};

export const RECORD_TYPES = Object.keys(RECORD_SOURCES) as RecordType[];

export function canReadRecordType(access: GroupAccess, type: RecordType): boolean {
  return hasPermission(access.role, RECORD_SOURCES[type].permission ?? 'readRecords');
}

/** Lists the group's records of one type exactly as the member may see them. */
export async function listRecords<Type extends RecordType>(
  access: GroupAccess,
  type: Type,
  options: Pick<FindOptions, 'where' | 'order' | 'limit'> = {},
): Promise<RecordsByType[Type][]> {
  if (!canReadRecordType(access, type)) return [];
  const rows = await readSourceRows<RecordsByType[Type]>(RECORD_SOURCES[type], access, options);
  return rows.flatMap(({ record }) => (record ? [record] : []));
}
