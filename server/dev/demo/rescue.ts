import type { AnimalModel } from '../../src/features/animals/model.ts';
import type { GroupSeeder } from './GroupSeeder.ts';
import { seedRescueShifts } from './rescueShifts.ts';

export async function seedRescue(seeder: GroupSeeder): Promise<void> {
  const priyaId = await seeder.addMember('Priya', 'coordinator');
  const tomId = await seeder.addMember('Tom', 'volunteer');
  await seeder.addMember('Mei', 'volunteer', 'pending');
  await seedRescueShifts(seeder, { coordinatorId: priyaId, volunteerId: tomId });

  const addCat = (
    name: string,
    ageDays: number,
    location: string,
    sex: 'male' | 'female',
  ): Promise<AnimalModel> =>
    seeder.addAnimal(
      { name, species: 'Cat', breed: 'Shorthair', sex, location, birthDate: seeder.getDate(-ageDays) },
      94,
    );
  const olive = await addCat('Olive', 800, 'Main room', 'female');
  const pepper = await addCat('Pepper', 2_300, 'Main room', 'male');
  const luna = await addCat('Luna', 1_500, 'Main room', 'female');
  const kittens = [
    await addCat('Bean', 110, 'Kitten room', 'male'),
    await addCat('Sprout', 110, 'Kitten room', 'female'),
    await addCat('Chloé', 110, 'Kitten room', 'female'),
  ];

  await seeder.addArchivePeriod({
    animalId: pepper.id,
    startDate: seeder.getDate(-60),
    endDate: seeder.getDate(-41),
    reason: 'adopted',
    note: 'Trial adoption; the resident dog did not settle.',
    unarchivedBy: priyaId,
  });
  await seeder.addArchivePeriod({
    animalId: luna.id,
    startDate: seeder.getDate(-6),
    reason: 'adopted',
    note: 'Home visit done. Follow-up call in a month.',
  });

  await seeder.addRoutine({
    title: 'Feed',
    animals: [olive, pepper, luna, ...kittens],
    times: ['08:00', '17:30'],
    startedDaysAgo: 40,
    getCompletion: ({ animal, daysAgo }) => (animal === luna && daysAgo <= 6 ? null : {}),
  });
  await seeder.addRoutine({
    title: 'Eye drops',
    instructions: '1 drop, left eye',
    animals: [olive],
    times: ['09:00'],
    startedDaysAgo: 10,
    endDate: seeder.getDate(4),
  });

  await seeder.addHealthEntries(
    [olive, luna].flatMap(({ id }) => [
      {
        animalId: id,
        type: 'vaccine' as const,
        title: 'FVRCP booster',
        date: seeder.getDate(-26),
        nextDueDate: seeder.getDate(339),
      },
      { animalId: id, type: 'weight' as const, date: seeder.getDate(-50), weightKg: 3.6 },
      { animalId: id, type: 'weight' as const, date: seeder.getDate(-8), weightKg: 3.8 },
    ]),
  );
  await seeder.addNote(olive, 35, 'Sleeps on laps now.', null);
  await seeder.addNote(luna, 20, 'Comes to the door at feeding time. Ready to meet adopters.', priyaId);
}
