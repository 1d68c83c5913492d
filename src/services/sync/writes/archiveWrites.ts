import type { WriteDefinitions } from './writeDefinition';

export type ArchivePayloads = Record<never, never>;

export const archiveWrites: WriteDefinitions<ArchivePayloads> = {};
