import type { WriteDefinitions } from './writeDefinition';

export type ShiftPayloads = Record<never, never>;

export const shiftWrites: WriteDefinitions<ShiftPayloads> = {};
