import type { UserContext } from '../../http/route.ts';
import { findGroupId, runGroupWrite } from '../sync/groupWrite.ts';
import { AnimalModel } from './model.ts';

/** Foreign keys delete the animal's other records. Repeating the call succeeds and retries the files. */
export async function deleteAnimal(context: UserContext, animalId: string): Promise<{ syncVersion: number }> {
  const { sequelize, fileStore } = context.dependencies;
  const groupId = await findGroupId(AnimalModel, animalId);
  const result = await runGroupWrite(context, { groupId, permission: 'deleteAnimals' }, async () => {
    await sequelize.query(
      `DELETE FROM routines
       WHERE group_id = $groupId
         AND id IN (SELECT routine_id FROM routine_assignments WHERE animal_id = $animalId)
         AND NOT EXISTS (SELECT FROM routine_assignments WHERE routine_id = routines.id AND animal_id <> $animalId)`,
      { bind: { groupId, animalId } },
    );
    await AnimalModel.destroy({ where: { groupId, id: animalId } });
  });
  await fileStore.deleteAnimalFiles(groupId, animalId);
  return result;
}
