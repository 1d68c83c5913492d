import type { AnimalPayloads } from './animalWrites';
import { animalWrites } from './animalWrites';
import type { ArchivePayloads } from './archiveWrites';
import { archiveWrites } from './archiveWrites';
import type { CompletionPayloads } from './completionWrites';
import { completionWrites } from './completionWrites';
import type { HealthPayloads } from './healthWrites';
import { healthWrites } from './healthWrites';
import type { NotePayloads } from './noteWrites';
import { noteWrites } from './noteWrites';
import type { RoutinePayloads } from './routineWrites';
import { routineWrites } from './routineWrites';
import type { ShiftPayloads } from './shiftWrites';
import { shiftWrites } from './shiftWrites';
import type { WriteDefinition, WriteDefinitions } from './writeDefinition';

export type WritePayloads = AnimalPayloads &
  ArchivePayloads &
  CompletionPayloads &
  HealthPayloads &
  NotePayloads &
  RoutinePayloads &
  ShiftPayloads;
export type WriteKind = keyof WritePayloads;
export type Write<Kind extends WriteKind = WriteKind> = {
  [Name in Kind]: { kind: Name; payload: WritePayloads[Name] };
}[Kind];

const WRITE_DEFINITIONS: WriteDefinitions<WritePayloads> = {
  ...animalWrites,
  ...archiveWrites,
  ...completionWrites,
  ...healthWrites,
  ...noteWrites,
  ...routineWrites,
  ...shiftWrites,
};

export function isWriteKind(kind: unknown): kind is WriteKind {
  return typeof kind === 'string' && kind in WRITE_DEFINITIONS;
}

export function getWriteDefinition<Kind extends WriteKind>(kind: Kind): WriteDefinition<WritePayloads[Kind]> {
  return WRITE_DEFINITIONS[kind];
}
