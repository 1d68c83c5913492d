import type { DateString, Timestamp } from '@domain/dates';
import type { GroupRecords, RecordChanges } from '@domain/groupRecords';
import type { CompletionStatus } from '@domain/records';
import type { ApiClient } from '@/services/api/client';

/** Who queued the write, and when. */
export type WriteOrigin = { groupId: string; userId: string; createdAt: Timestamp; date: DateString };

/** What the sync screen shows for a write. `text` holds everything that the user typed. */
export type WriteSummary = { title: string; text: string };

/** A check-off that lost to another member's. */
export type CompletionConflict = {
  completionId: string;
  animalId: string;
  revisionId: string | null;
  healthEntryId: string | null;
  dueDate: DateString;
  ownCompletedAt: Timestamp;
  ownStatus: CompletionStatus;
  ownNote: string;
  completedAt: Timestamp;
  completedByName: string;
  status: CompletionStatus;
};

export type WriteOutcome<Payload> = {
  syncVersion: number;
  conflicts?: CompletionConflict[];
  /** The part of a batch that the server refused while accepting the rest. */
  rejectedPart?: { payload: Payload; errorCode: string };
};

/** One kind of queued write. Payloads are stored on the phone, so their shape must stay readable. */
export type WriteDefinition<Payload> = {
  /** Pass `headers` with the request: they hold the idempotency key. */
  send: (
    api: ApiClient,
    payload: Payload,
    request: { groupId: string; headers: Record<string, string> },
  ) => Promise<WriteOutcome<Payload>>;
  /** The changes to show until sync delivers the server's. `records` may already contain them, or lack their target. */
  predict: (records: GroupRecords, payload: Payload, origin: WriteOrigin) => RecordChanges;
  summarize: (records: GroupRecords, payload: Payload) => WriteSummary;
  /** User-facing text for the problem codes that are specific to this write. */
  errorMessages?: Record<string, string>;
};

export type WriteDefinitions<Payloads> = { [Kind in keyof Payloads]: WriteDefinition<Payloads[Kind]> };

export function getAnimalName(records: GroupRecords, animalId: string): string {
  return records.animals.get(animalId)?.name ?? 'a deleted animal';
}
