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

/**
 * Omits deleted animals, so that one deletion does not fail a queued write for many animals.
 * Throws 404 for an ID that never belonged to the group.
 */
export async function filterExistingAnimalIds(groupId: string, animalIds: string[]): Promise<string[]> {
  const listIds = async (
    model: typeof AnimalModel | typeof TombstoneModel,
    ids: string[],
  ): Promise<Set<string>> => {
    const options = { where: { groupId, id: ids }, attributes: ['id'], raw: true };
    const rows = ids.length > 0 ? await (model as typeof AnimalModel).findAll(options) : [];
    return new Set(rows.map(({ id }) => id));
  };
  const existingIds = await listIds(AnimalModel, animalIds);
  const missingIds = animalIds.filter((id) => !existingIds.has(id));
  const deletedIds = await listIds(TombstoneModel, missingIds);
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
