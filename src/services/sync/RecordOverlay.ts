import type { GroupRecords, RecordChanges } from '@domain/groupRecords';
import { applyRecordChanges } from '@domain/groupRecords';

import type { QueuedWrite } from './queuedWrite';
import { getWriteDefinition } from './writes';

type AppliedWrite = { writeId: string; recordIds: string[] };

function predictChanges(records: GroupRecords, { kind, payload, origin }: QueuedWrite): RecordChanges {
  try {
    return getWriteDefinition(kind).predict(records, payload, origin);
  } catch {
    // A damaged payload must not stop the app from opening. The server refuses it, which lists it as failed.
    return {};
  }
}

function listRecordIds({ records = {} }: RecordChanges): string[] {
  return [
    ...Object.values(records).flatMap((items: { id: string }[]) => items.map(({ id }) => id)),
    ...(records.routineRevisions ?? []).map(({ routineId }) => routineId),
  ];
}

/** Confirmed records with the predicted effect of unconfirmed writes on top. */
export class RecordOverlay {
  records: GroupRecords;
  private appliedWrites: AppliedWrite[] = [];

  constructor(readonly confirmedRecords: GroupRecords) {
    this.records = confirmedRecords;
  }

  /** Predicts only the appended writes when the earlier ones are unchanged. */
  applyWrites(writes: QueuedWrite[]): void {
    if (this.appliedWrites.some(({ writeId }, index) => writes[index]?.id !== writeId)) {
      this.records = this.confirmedRecords;
      this.appliedWrites = [];
    }
    for (const write of writes.slice(this.appliedWrites.length)) {
      const changes = predictChanges(this.records, write);
      this.records = applyRecordChanges(this.records, changes);
      this.appliedWrites.push({ writeId: write.id, recordIds: listRecordIds(changes) });
    }
  }

  /** The IDs of the records that `writes` add or change. */
  getRecordIds(writes: QueuedWrite[]): ReadonlySet<string> {
    const writeIds = new Set(writes.map(({ id }) => id));
    return new Set(
      this.appliedWrites.filter(({ writeId }) => writeIds.has(writeId)).flatMap(({ recordIds }) => recordIds),
    );
  }
}
