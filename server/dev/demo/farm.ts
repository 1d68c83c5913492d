import type { AnimalModel } from '../../src/features/animals/model.ts';
import type { GroupSeeder } from './GroupSeeder.ts';

const GOAT_NAMES =
  'Clover Juniper Bramble Daisy Fern Heather Iris Maple Nettle Olive Poppy Rowan Sage Tansy Willow Yarrow'.split(
    ' ',
  );
const SHEEP_NAMES = 'Barley Cotton Dolly Elsie Flossie Gwen Hattie Ivy Mabel Nora Pearl Tilly'.split(' ');
const HEN_NAMES = ['Hazel', ...Array.from({ length: 39 }, (_, index) => `Hen ${index + 2}`)];

type Herd = { species: string; breed: string; location: string; firstTag: number };

async function addHerd(
  seeder: GroupSeeder,
  names: string[],
  { firstTag, ...fields }: Herd,
): Promise<AnimalModel[]> {
  const animals: AnimalModel[] = [];
  for (const [index, name] of names.entries()) {
    const tagId = String(firstTag + index).padStart(4, '0');
    animals.push(
      await seeder.addAnimal(
        { ...fields, name, tagId, sex: 'female', birthDate: seeder.getDate(-500 - index * 23) },
        450,
      ),
    );
  }
  return animals;
}

export async function seedFarm(seeder: GroupSeeder): Promise<void> {
  await seeder.addMember('Sam', 'editor');
  await seeder.addMember('Jo', 'viewer');
  const goats = await addHerd(seeder, GOAT_NAMES, {
    species: 'Goat',
    breed: 'Nubian',
    location: 'Top barn',
    firstTag: 412,
  });
  const sheep = await addHerd(seeder, SHEEP_NAMES, {
    species: 'Sheep',
    breed: 'Suffolk',
    location: 'Long field',
    firstTag: 208,
  });
  const hens = await addHerd(seeder, HEN_NAMES, {
    species: 'Chicken',
    breed: 'Sussex',
    location: 'Hen house',
    firstTag: 701,
  });
  const cows = await addHerd(seeder, ['Buttercup', 'Marigold'], {
    species: 'Cow',
    breed: 'Jersey',
    location: 'Low meadow',
    firstTag: 31,
  });
  const major = await seeder.addAnimal({
    name: 'Major',
    species: 'Horse',
    breed: 'Cob',
    sex: 'male',
    birthDate: seeder.getDate(-5_200),
    location: 'Stable',
  });
  const fly = await seeder.addAnimal({ name: 'Fly', species: 'Dog', breed: 'Border collie', sex: 'female' });

  for (const [index, hen] of hens.splice(-6).entries()) {
    await seeder.addArchivePeriod({
      animalId: hen.id,
      startDate: seeder.getDate(index < 4 ? -35 : -400),
      reason: index === 5 ? 'lost' : 'sold',
    });
  }

  await seeder.addRoutine({
    title: 'Morning milking',
    animals: goats,
    times: ['06:30'],
    startedDaysAgo: 30,
    getCompletion: ({ animal, daysAgo }) => (daysAgo === 0 && goats.indexOf(animal) < 2 ? null : {}),
  });
  await seeder.addRoutine({
    title: 'Feed and water',
    instructions: 'Layer pellets',
    animals: hens,
    times: ['08:00'],
    startedDaysAgo: 30,
  });
  await seeder.addRoutine({
    title: 'Evening feed',
    animals: [...goats, ...cows, major],
    times: ['17:00'],
    startedDaysAgo: 30,
    getCompletion: ({ daysAgo }) => (daysAgo === 0 ? null : {}),
  });
  await seeder.addRoutine({
    title: 'Foot check',
    animals: sheep,
    times: ['16:00'],
    recurrence: 'everyNDays',
    intervalDays: 14,
    startedDaysAgo: 29,
    getCompletion: ({ daysAgo }) => (daysAgo === 1 ? null : {}),
  });
  await seeder.addRoutine({
    title: 'Joint supplement',
    instructions: '1 chew',
    animals: [fly],
    times: ['18:00'],
    startedDaysAgo: 20,
    getCompletion: ({ daysAgo }) => (daysAgo <= 4 ? null : {}),
  });

  await seeder.addHealthEntries([
    ...sheep.map(({ id }) => ({
      animalId: id,
      type: 'vaccine' as const,
      title: 'Clostridial booster',
      dose: '2 ml',
      date: seeder.getDate(-345),
      nextDueDate: seeder.getDate(20),
    })),
    ...goats.map(({ id }, index) => ({
      animalId: id,
      type: 'weight' as const,
      date: seeder.getDate(-25),
      weightKg: 58 + (index % 9),
    })),
  ]);
}
