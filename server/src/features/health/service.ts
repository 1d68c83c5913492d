import { createFieldError } from '../../http/HttpError.ts';
import type { GroupAccess } from '../groups/access.ts';
import { HealthEntryModel } from './model.ts';
import type { EntryFields, EntryTarget } from './schemas.ts';
import { findEntryProblem } from './validation.ts';

function validateEntry(fields: EntryFields, { today }: GroupAccess): void {
  const problem = findEntryProblem(fields, today);
  if (problem) throw createFieldError(problem.field, problem.message, problem.code);
}

/** Stores one entry with the same `fields` for each target. */
export async function createEntries(
  access: GroupAccess,
  targets: EntryTarget[],
  fields: EntryFields,
  now: Date,
): Promise<void> {
  validateEntry(fields, access);
  const origin = { groupId: access.groupId, createdAt: now, createdBy: access.userId };
  await HealthEntryModel.bulkCreate(
    targets.map((target) => ({ ...fields, ...target, ...origin })),
    { returning: false },
  );
}

export async function updateEntry(
  access: GroupAccess,
  entry: HealthEntryModel,
  changes: Partial<EntryFields>,
): Promise<void> {
  validateEntry({ ...entry.get(), ...changes }, access);
  await entry.update(changes);
}
