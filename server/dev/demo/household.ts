import { seedDocument } from './demoDocuments.ts';
import type { GroupSeeder } from './GroupSeeder.ts';

export async function seedHousehold(seeder: GroupSeeder): Promise<void> {
  const getDate = (dayOffset: number): string => seeder.getDate(dayOffset);
  const samId = await seeder.addMember('Sam', 'editor');
  await seeder.addMember('Jo', 'viewer');

  const duke = await seeder.addAnimal(
    {
      name: 'Duke',
      species: 'Dog',
      breed: 'Labrador',
      sex: 'male',
      birthDate: getDate(-1_950),
      tagId: '985112004567321',
      notes: 'Friendly with everyone. Pulls on the lead near ducks, and is allergic to chicken.',
    },
    800,
  );
  const miso = await seeder.addAnimal(
    {
      name: 'Miso',
      species: 'Cat',
      breed: 'Shorthair',
      sex: 'female',
      birthDate: getDate(-4_100),
      notes: 'Diabetic. Give insulin only once she has eaten.',
    },
    800,
  );
  const pip = await seeder.addAnimal({
    name: 'Pip',
    species: 'Rabbit',
    breed: 'Mini Lop',
    sex: 'male',
    birthDate: getDate(-420),
    location: 'Garden hutch',
  });
  const biscuit = await seeder.addAnimal(
    { name: 'Biscuit', species: 'Hamster', sex: 'female', birthDate: getDate(-1_000) },
    800,
  );
  await seeder.addArchivePeriod({
    animalId: biscuit.id,
    startDate: getDate(-70),
    reason: 'died',
    note: 'Peacefully, in her sleep.',
  });

  await seeder.addRoutine({
    title: 'Insulin',
    instructions: '2 units with food',
    animals: [miso],
    times: ['07:00', '19:00'],
    startedDaysAgo: 120,
    getCompletion({ daysAgo, time }) {
      if (daysAgo === 18 && time === '07:00') return { status: 'skipped', note: 'Fasting for blood test' };
      if (daysAgo === 0 && time === '19:00') return null;
      return daysAgo === 1 && time === '19:00' ? { note: 'Ate half' } : {};
    },
  });
  await seeder.addRoutine({ title: 'Breakfast', animals: [duke], times: ['07:30'], startedDaysAgo: 60 });
  await seeder.addRoutine({
    title: 'Walk',
    animals: [duke],
    times: ['12:30'],
    startedDaysAgo: 60,
    getCompletion: ({ daysAgo }) => (daysAgo === 0 ? null : {}),
  });
  await seeder.addRoutine({
    title: 'Brush coat',
    animals: [miso],
    times: ['18:00'],
    recurrence: 'everyNDays',
    intervalDays: 3,
    startedDaysAgo: 59,
  });
  await seeder.addRoutine({
    title: 'Hay and water',
    checklist: ['Top up the hay rack', 'Rinse and refill the bottle', 'Lock the hutch'],
    animals: [pip],
    times: ['19:30'],
    startedDaysAgo: 45,
    getCompletion: ({ daysAgo }) => (daysAgo === 0 ? null : {}),
  });
  await seeder.addRoutine({
    title: 'Clean hutch',
    animals: [pip],
    times: ['08:00'],
    recurrence: 'everyNDays',
    intervalDays: 7,
    startedDaysAgo: 43,
    getCompletion: ({ daysAgo }) => (daysAgo === 1 ? null : {}),
  });

  await seeder.addHealthEntries([
    {
      animalId: duke.id,
      type: 'vaccine',
      title: 'Rabies booster',
      date: getDate(-369),
      nextDueDate: getDate(-4),
      vetName: 'Riverside Vets',
    },
    {
      animalId: duke.id,
      type: 'vetVisit',
      title: 'Limp, left foreleg',
      date: getDate(-3),
      vetName: 'Riverside Vets',
      notes: 'Mild sprain. Short walks for two weeks.',
    },
    { animalId: duke.id, type: 'medication', title: 'Carprofen', date: getDate(-3), dose: '75 mg' },
    {
      animalId: duke.id,
      type: 'treatment',
      title: 'Flea and tick',
      date: getDate(-20),
      dose: '1 pipette',
      nextDueDate: getDate(10),
    },
    {
      animalId: miso.id,
      type: 'vaccine',
      title: 'FVRCP booster',
      date: getDate(-340),
      nextDueDate: getDate(25),
    },
    ...[28.9, 29.4, 29.2, 30.3, 31, 31.4].map((weightKg, index) => ({
      animalId: duke.id,
      type: 'weight' as const,
      date: getDate(-158 + index * 31),
      weightKg,
    })),
    ...[4.6, 4.4, 4.35].map((weightKg, index) => ({
      animalId: miso.id,
      type: 'weight' as const,
      date: getDate(-95 + index * 42),
      weightKg,
    })),
  ]);
  await seeder.addNote(duke, 2, 'Much less limping today. Kept the walk to ten minutes.', samId);
  await seeder.addNote(miso, 12, 'Prefers the injection on her left side.');
  await seedDocument(seeder, {
    animalId: duke.id,
    title: 'Discharge notes',
    text: 'Mild sprain of the left foreleg. Carprofen 75 mg once a day with food. Short walks for two weeks.',
    kind: 'vet',
    daysAgo: 3,
  });
  await seedDocument(seeder, {
    animalId: duke.id,
    title: 'Adoption agreement',
    text: 'Duke, a male Labrador, goes home with Alex.',
    kind: 'adoption',
    daysAgo: 800,
  });
}
