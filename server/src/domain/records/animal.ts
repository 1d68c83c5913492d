import type { DateString, Timestamp } from '../dates.ts';

export const SEXES = ['male', 'female', 'unknown'] as const;
export const ARCHIVE_REASONS = [
  'adopted',
  'rehomed',
  'sold',
  'transferred',
  'died',
  'lost',
  'other',
] as const;

export type Sex = (typeof SEXES)[number];
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];

export type Animal = {
  id: string;
  name: string;
  species: string;
  breed: string | null;
  sex: Sex;
  birthDate: DateString | null;
  tagId: string | null;
  location: string | null;
  /** The first photo is the cover. */
  photoIds: string[];
  notes: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  updatedBy: string | null;
};

/** One stay in the archive, covering `[startDate, endDate)`. It is open while `endDate` is null. */
export type ArchivePeriod = {
  id: string;
  animalId: string;
  startDate: DateString;
  endDate: DateString | null;
  reason: ArchiveReason | null;
  note: string;
  createdAt: Timestamp;
  archivedBy: string | null;
  unarchivedBy: string | null;
};

export type AnimalNote = {
  id: string;
  animalId: string;
  date: DateString;
  text: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  createdBy: string | null;
};
