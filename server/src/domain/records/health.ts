import type { DateString, Timestamp } from '../dates.ts';

export const HEALTH_ENTRY_TYPES = ['vaccine', 'treatment', 'medication', 'vetVisit', 'weight'] as const;
export const DOCUMENT_KINDS = ['vet', 'adoption', 'other'] as const;

export type HealthEntryType = (typeof HEALTH_ENTRY_TYPES)[number];
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export type HealthEntry = {
  id: string;
  animalId: string;
  type: HealthEntryType;
  date: DateString;
  /** Empty for a weight. */
  title: string;
  dose: string | null;
  weightKg: number | null;
  nextDueDate: DateString | null;
  vetName: string | null;
  notes: string;
  createdAt: Timestamp;
  createdBy: string | null;
};

export type AnimalDocument = {
  id: string;
  animalId: string;
  fileId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  kind: DocumentKind;
  uploadedAt: Timestamp;
  uploadedBy: string | null;
};
