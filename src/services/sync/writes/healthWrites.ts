import type { WriteDefinitions } from './writeDefinition';

export type HealthPayloads = Record<never, never>;

export const healthWrites: WriteDefinitions<HealthPayloads> = {};
