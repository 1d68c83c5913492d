import type { Write } from './writes';
import { isWriteKind } from './writes';
import type { WriteOrigin, WriteSummary } from './writes/writeDefinition';

export const QUEUE_FORMAT_VERSION = 1;

export type WriteState =
  | { status: 'pending'; serverErrorCount?: number }
  /** Accepted by the server, and still shown until the group's cursor reaches `syncVersion` in `epoch`. */
  | { status: 'acknowledged'; syncVersion: number; epoch: string }
  | { status: 'failed'; errorCode: string };

export type NewWrite = Write & {
  /** Also the idempotency key. */
  id: string;
  /** The write that this one was split from, when the server refused part of a batch. */
  parentId?: string;
  origin: WriteOrigin;
  summary: WriteSummary;
  state: WriteState;
};
export type QueuedWrite = NewWrite & { formatVersion: number; sequence: number };

/** A stored entry that is corrupt or in an unknown format. It stays on disk until the user discards it. */
export type UnreadableWrite = { id: string; summary: WriteSummary | null };

export function isReadableWrite(value: Partial<QueuedWrite> | null): value is QueuedWrite {
  return (
    value?.formatVersion === QUEUE_FORMAT_VERSION &&
    isWriteKind(value.kind) &&
    [value.id, value.payload, value.origin, value.summary, value.state].every(Boolean)
  );
}

export function isPendingWrite({ state }: QueuedWrite): boolean {
  return state.status === 'pending';
}

export function isFailedWrite({ state }: QueuedWrite): boolean {
  return state.status === 'failed';
}
