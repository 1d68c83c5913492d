export * from './animal.ts';
export * from './health.ts';
export * from './membership.ts';
export * from './routine.ts';
export * from './shift.ts';
