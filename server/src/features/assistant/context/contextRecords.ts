// The JSON that the model receives. Null and empty fields are left out when it is serialized.
import type { DateString, TimeOfDay } from '../../../domain/dates.ts';
import type {
  Animal,
  ArchivePeriod,
  CompletionStatus,
  HealthEntry,
  WeightUnit,
} from '../../../domain/records/index.ts';

export type AnimalCountRecord = {
  kind: 'animalCount';
  species: string;
  activeCount: number;
  archivedCount: number;
  /** Lets an answer about the count carry a citation. */
  exampleAnimalIds: string[];
};

/** `animal` is a label such as "Clover (Goat, tag 0412, archived)", here and below. */
export type AnimalRecord = Pick<Animal, 'id' | 'breed' | 'sex' | 'birthDate' | 'location' | 'notes'> & {
  kind: 'animal';
  animal: string;
  archivePeriods: Pick<ArchivePeriod, 'startDate' | 'endDate' | 'reason' | 'note'>[];
};

export type HealthRecord = Omit<HealthEntry, 'animalId' | 'weightKg' | 'createdAt' | 'createdBy'> & {
  kind: 'healthEntry';
  animal: string;
  weight: string | null;
  nextDueStatus: 'overdue' | 'due' | CompletionStatus | 'no longer due' | null;
  loggedBy: string;
};

export type NoteRecord = {
  kind: 'note';
  id: string;
  animal: string;
  date: DateString;
  text: string;
  author: string;
};

export type RoutineRecord = {
  kind: 'routine';
  id: string;
  title: string;
  instructions: string;
  checklist: string[];
  schedule: string;
  startDate: DateString;
  endDate: DateString | null;
  status: 'active' | 'paused' | 'ended';
  animals: string;
  doneCount: number;
  skippedCount: number;
  today: { time: TimeOfDay; dueCount: number; notDoneFor: string }[];
  overdueCount: number;
  overdueFor: string;
};

/** One animal's care under one routine. */
export type CareSummaryRecord = {
  kind: 'careSummary';
  routineId: string;
  animalId: string;
  animal: string;
  title: string;
  doneCount: number;
  skippedCount: number;
  doneCountByMonth: Record<string, number>;
  /** The title and instructions that applied, as "2027-01-02 to 2027-01-09: Insulin, 2 units". */
  versions: string[];
  /** As "2027-01-12 19:00: done at 19:10 by Sam", newest first. */
  recentCompletions: string[];
  /** Due dates and times without a completion, today's included. */
  notDone: string[];
};

/** A completion that was skipped or has a note. */
export type CareNoteRecord = Pick<CareSummaryRecord, 'routineId' | 'animalId' | 'animal' | 'title'> & {
  kind: 'careNote';
  completion: string;
  note: string;
};

export type ContextRecord =
  | AnimalCountRecord
  | AnimalRecord
  | HealthRecord
  | NoteRecord
  | RoutineRecord
  | CareSummaryRecord
  | CareNoteRecord;

export type ModelInput = {
  today: DateString;
  weekday: string;
  time: TimeOfDay;
  weightUnit: WeightUnit;
  /** Routines' `overdueCount` and `overdueFor` cover the days from this date. */
  overdueCountedFrom: DateString;
  hasOmittedRecords: boolean;
  records: ContextRecord[];
  question: string;
};

/** A record with the values that rank it. */
export type Candidate = {
  record: ContextRecord;
  /** The animals that the record is about. */
  animalIds: readonly string[];
  /** Matched against the question's keywords. */
  searchText: string;
  /** Among equally relevant records, those dated nearest to today come first. */
  date: DateString;
};
