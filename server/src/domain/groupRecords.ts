import { groupBy, indexBy } from './collections.ts';
import type { DateString } from './dates.ts';
import { compareAscending } from './dates.ts';
import { memoize } from './memoize.ts';
import type {
  Animal,
  AnimalDocument,
  AnimalNote,
  ArchivePeriod,
  Completion,
  HealthEntry,
  Membership,
  Routine,
  RoutineAssignment,
  RoutineRevision,
  Shift,
  ShiftSignup,
  VolunteerNote,
} from './records/index.ts';
import { FORMER_MEMBER_NAME } from './records/index.ts';

export type RecordsByType = {
  memberships: Membership;
  animals: Animal;
  archivePeriods: ArchivePeriod;
  animalNotes: AnimalNote;
  routines: Routine;
  routineRevisions: RoutineRevision;
  routineAssignments: RoutineAssignment;
  healthEntries: HealthEntry;
  documents: AnimalDocument;
  shifts: Shift;
  shiftSignups: ShiftSignup;
  volunteerNotes: VolunteerNote;
  completions: Completion;
};
export type RecordType = keyof RecordsByType;
export type RecordMap<Item> = ReadonlyMap<string, Item>;
export type RecordLists = { [Type in RecordType]?: RecordsByType[Type][] };
export type RecordDeletion = { type: RecordType; id: string };
export type RecordChanges = { records?: RecordLists; deletions?: RecordDeletion[] };

type UnpartitionedType = Exclude<RecordType, 'completions'>;

/**
 * An immutable snapshot of one group. Unchanged maps keep their identity between snapshots, which
 * memoized selectors rely on. Routine completions are partitioned by date, so that a check-off
 * copies one day only.
 */
export type GroupRecords = { readonly [Type in UnpartitionedType]: RecordMap<RecordsByType[Type]> } & {
  readonly healthCompletions: RecordMap<Completion>;
  readonly routineCompletionsByDate: ReadonlyMap<DateString, RecordMap<Completion>>;
};

export const EMPTY_RECORD_MAP: RecordMap<never> = new Map<string, never>();

function updateRecordMap<Item extends { id: string }>(
  recordMap: RecordMap<Item>,
  changedRecords: Item[] = [],
  deletions: RecordDeletion[] = [],
): RecordMap<Item> {
  if (changedRecords.length === 0 && !deletions.some(({ id }) => recordMap.has(id))) return recordMap;
  const updatedMap = new Map(recordMap);
  for (const { id } of deletions) updatedMap.delete(id);
  for (const record of changedRecords) updatedMap.set(record.id, record);
  return updatedMap;
}

/** Applies deletions first, then upserts. `previous` is null for a new snapshot. */
export function applyRecordChanges(previous: GroupRecords | null, changes: RecordChanges): GroupRecords {
  const deletionsByType = groupBy(changes.deletions ?? [], (deletion) => deletion.type);
  const previousMaps: { [Type in UnpartitionedType]?: RecordMap<RecordsByType[Type]> } = previous ?? {};
  const updateType = <Type extends UnpartitionedType>(type: Type): RecordMap<RecordsByType[Type]> =>
    updateRecordMap<RecordsByType[Type]>(
      previousMaps[type] ?? EMPTY_RECORD_MAP,
      changes.records?.[type],
      deletionsByType.get(type),
    );

  const completionsByDate = groupBy(changes.records?.completions ?? [], (completion) =>
    completion.routineId ? completion.dueDate : null,
  );
  const completionDeletions = deletionsByType.get('completions');
  const routineCompletionsByDate = new Map(previous?.routineCompletionsByDate);
  for (const date of new Set([...routineCompletionsByDate.keys(), ...completionsByDate.keys()])) {
    if (date === null) continue;
    const completions = routineCompletionsByDate.get(date) ?? EMPTY_RECORD_MAP;
    routineCompletionsByDate.set(
      date,
      updateRecordMap(completions, completionsByDate.get(date), completionDeletions),
    );
  }

  return {
    memberships: updateType('memberships'),
    animals: updateType('animals'),
    archivePeriods: updateType('archivePeriods'),
    animalNotes: updateType('animalNotes'),
    routines: updateType('routines'),
    routineRevisions: updateType('routineRevisions'),
    routineAssignments: updateType('routineAssignments'),
    healthEntries: updateType('healthEntries'),
    documents: updateType('documents'),
    shifts: updateType('shifts'),
    shiftSignups: updateType('shiftSignups'),
    volunteerNotes: updateType('volunteerNotes'),
    healthCompletions: updateRecordMap(
      previous?.healthCompletions ?? EMPTY_RECORD_MAP,
      completionsByDate.get(null),
      completionDeletions,
    ),
    routineCompletionsByDate,
  };
}

export function createGroupRecords(records: RecordLists = {}): GroupRecords {
  return applyRecordChanges(null, { records });
}

const indexByAnimalId = memoize((recordMap: RecordMap<{ animalId: string }>) =>
  groupBy(recordMap.values(), (record) => record.animalId),
);

/** Returns the records of one animal from a shared index; copy the result before sorting it. */
export function listByAnimal<Item extends { animalId: string }>(
  recordMap: RecordMap<Item>,
  animalId: string,
): readonly Item[] {
  return (indexByAnimalId(recordMap).get(animalId) ?? []) as Item[];
}

const indexByUserId = memoize((memberships: RecordMap<Membership>) =>
  indexBy(memberships.values(), (membership) => membership.userId),
);

/** Resolves an author reference. A deleted account has no membership. */
export function getMemberName(records: Pick<GroupRecords, 'memberships'>, userId: string | null): string {
  const membership = userId ? indexByUserId(records.memberships).get(userId) : undefined;
  return membership?.displayName ?? FORMER_MEMBER_NAME;
}

export function findCompletion(records: GroupRecords, id: string): Completion | undefined {
  const completionMaps = [records.healthCompletions, ...records.routineCompletionsByDate.values()];
  return completionMaps.find((completions) => completions.has(id))?.get(id);
}

/** The title that applied when the item was checked off. */
export function getCompletionTitle(
  records: Pick<GroupRecords, 'routineRevisions' | 'healthEntries'>,
  { revisionId, healthEntryId }: Partial<Pick<Completion, 'revisionId' | 'healthEntryId'>>,
): string {
  return (
    (records.routineRevisions.get(revisionId ?? '') ?? records.healthEntries.get(healthEntryId ?? ''))
      ?.title ?? 'Care item'
  );
}

/** Scans one date. An index by animal takes many times longer to build, and a screen reads only one animal. */
const filterCompletionsByAnimal = memoize((completions: RecordMap<Completion>, animal: Animal) =>
  [...completions.values()].filter(({ animalId }) => animalId === animal.id),
);

/** The animal's routine completions that `records` holds, latest `completedAt` first. */
export function listRecentCompletions(
  records: Pick<GroupRecords, 'animals' | 'routineCompletionsByDate'>,
  animalId: string,
): Completion[] {
  const animal = records.animals.get(animalId);
  if (!animal) return [];
  return [...records.routineCompletionsByDate.values()]
    .flatMap((completions) => filterCompletionsByAnimal(completions, animal))
    .sort((first, second) => compareAscending(second.completedAt, first.completedAt));
}
