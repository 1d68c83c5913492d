import type { WriteDefinitions } from './writeDefinition';

export type NotePayloads = Record<never, never>;

export const noteWrites: WriteDefinitions<NotePayloads> = {};
