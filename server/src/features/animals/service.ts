import type { Model, ModelStatic } from 'sequelize';

import { LIMITS } from '../../domain/limits.ts';
import { createNotFoundError, HttpError } from '../../http/HttpError.ts';
import { requireNonFutureDate } from '../../http/requireNonFutureDate.ts';
import type { GroupAccess } from '../groups/access.ts';
import { TombstoneModel } from '../sync/model.ts';
import { AnimalModel } from './model.ts';
import type { AnimalCreation, AnimalUpdate } from './schemas.ts';

export async function requireAnimalCapacity(groupId: string, addedCount: number): Promise<void> {
  if ((await AnimalModel.count({ where: { groupId } })) + addedCount > LIMITS.animalsPerGroup) {
    throw new HttpError(
      422,
      'animal_limit_reached',
      `A group holds at most ${LIMITS.animalsPerGroup} animals`,
    );
  }
}

async function findIds(
  model: ModelStatic<Model & { id: string }>,
  groupId: string,
  ids: string[],
): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await model.findAll({ where: { groupId, id: ids }, attributes: ['id'], raw: true });
  return new Set(rows.map(({ id }) => id));
}

/**
 * Omits deleted animals, so that one deletion does not fail a queued write for many animals.
 * Throws 404 for an ID that never belonged to the group.
 */
export async function filterExistingAnimalIds(groupId: string, animalIds: string[]): Promise<string[]> {
  const existingIds = await findIds(AnimalModel, groupId, animalIds);
  const missingIds = animalIds.filter((id) => !existingIds.has(id));
  const deletedIds = await findIds(TombstoneModel, groupId, missingIds);
  const unknownId = missingIds.find((id) => !deletedIds.has(id));
  if (unknownId) throw createNotFoundError('Animal', unknownId);
  return animalIds.filter((id) => existingIds.has(id));
}

export async function createAnimal(access: GroupAccess, creation: AnimalCreation, now: Date): Promise<void> {
  requireNonFutureDate('birthDate', creation.birthDate, access.today);
  await requireAnimalCapacity(access.groupId, 1);
  if (await TombstoneModel.findOne({ where: { id: creation.id, groupId: access.groupId } })) {
    throw new HttpError(
      410,
      'record_deleted',
      `Animal ${creation.id} was deleted and its id cannot be reused`,
    );
  }
  await AnimalModel.create({ ...creation, createdAt: now, updatedAt: now, updatedBy: access.userId });
}

export async function updateAnimal(
  access: GroupAccess,
  animal: AnimalModel,
  update: AnimalUpdate,
  now: Date,
): Promise<void> {
  requireNonFutureDate('birthDate', update.birthDate, access.today);
  await animal.update({ ...update, updatedAt: now, updatedBy: access.userId });
}
