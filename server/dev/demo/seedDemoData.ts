import type { Dependencies } from '../../src/dependencies.ts';
import { UserModel } from '../../src/features/users/model.ts';
import { seedFarm } from './farm.ts';
import { GroupSeeder } from './GroupSeeder.ts';
import { seedHousehold } from './household.ts';
import { seedRescue } from './rescue.ts';

/** Seeds a household, a farm and a rescue into a database that has no users. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  if ((await UserModel.count()) > 0) return;
  await dependencies.sequelize.transaction(async () => {
    await seedHousehold(await GroupSeeder.create(dependencies, 'Alex', 'Home', 'household'));
    await seedFarm(await GroupSeeder.create(dependencies, 'Alex', 'Hill Farm', 'farm'));
    await seedRescue(await GroupSeeder.create(dependencies, 'Alex', 'Harbour Cat Rescue', 'rescue'));
  });
}
