import type { CreationAttributes } from 'sequelize';

import { getWeekday } from '../../src/domain/dates.ts';
import { hasShiftEnded, MILLISECONDS_PER_HOUR } from '../../src/domain/shifts.ts';
import { requireGroupAccess } from '../../src/features/groups/access.ts';
import { ShiftModel, ShiftSignupModel } from '../../src/features/shifts/model.ts';
import { notifySignups } from '../../src/features/shifts/reminders.ts';
import { UserModel } from '../../src/features/users/model.ts';
import { VolunteerNoteModel } from '../../src/features/volunteers/model.ts';
import type { GroupSeeder } from './GroupSeeder.ts';

const PAST_DAY_COUNT = 21;
const FUTURE_DAY_COUNT = 14;

/** `weekdays` are 0 (Sunday) to 6. */
const SHIFT_TEMPLATES = [
  {
    title: 'Morning care',
    times: ['08:00', '10:00'],
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    slotsNeeded: 3,
    notes: 'Use the side door. The key safe is behind the water butt.',
    checklist: [
      'Count every cat',
      'Wash and refill bowls',
      'Scoop litter trays',
      'Swap soiled bedding',
      'Sweep and mop',
      'Check the doors are latched',
    ],
  },
  {
    title: 'Kitten room',
    times: ['12:00', '14:00'],
    weekdays: [1, 2, 4, 6],
    slotsNeeded: 2,
    notes: 'Wear an apron and shoe covers, and visit the kittens before any other room.',
    checklist: ['Wash hands', 'Weigh each kitten', 'Lunchtime feed', '20 minutes of play'],
  },
  {
    title: 'Evening care',
    times: ['17:00', '19:00'],
    weekdays: [0, 1, 2, 3, 4, 5],
    slotsNeeded: 2,
    notes: '',
    checklist: [
      'Evening feed',
      'Top up water',
      'Scoop litter trays',
      'Start the laundry',
      'Lights off and lock up',
    ],
  },
] as const;

const SHIFT_NOTES = [
  'Olive finished her breakfast and came out for a brush.',
  '',
  'We are down to the last bag of litter.',
  '',
];

/** Distinct volunteers in rotation. Shifts further ahead have more free slots. */
function pickVolunteers(
  volunteerIds: string[],
  shiftIndex: number,
  dayOffset: number,
  slotsNeeded: number,
): string[] {
  const freeSlotCount = dayOffset < 0 ? 0 : Math.floor(dayOffset / 12) + Number(shiftIndex % 3 === 0);
  const firstIndex = (shiftIndex * 2) % volunteerIds.length;
  return [...volunteerIds, ...volunteerIds].slice(
    firstIndex,
    firstIndex + Math.max(0, slotsNeeded - freeSlotCount),
  );
}

/** Attendance since yesterday is left for the coordinator to mark. */
function buildOutcome(
  shift: ShiftModel,
  dayOffset: number,
  signupIndex: number,
): Partial<CreationAttributes<ShiftSignupModel>> {
  if (dayOffset >= -1 && signupIndex % 2 === 0) return {};
  if (signupIndex % 31 === 9) return { attendance: 'noShow' };
  return {
    attendance: dayOffset < -1 ? 'attended' : null,
    submittedAt: shift.end,
    submittedChecklist: shift.checklist,
    checklistDone: shift.checklist.map((_, stepIndex) => signupIndex % 5 !== 0 || stepIndex !== 3),
    note: SHIFT_NOTES[signupIndex % SHIFT_NOTES.length],
  };
}

async function seedRota(seeder: GroupSeeder, volunteerIds: string[]): Promise<void> {
  const { dependencies, groupId, today } = seeder;
  const owner = await UserModel.findByPk(seeder.ownerId, { rejectOnEmpty: true });
  const access = await requireGroupAccess(
    { dependencies, user: owner, today },
    groupId,
    'coordinateVolunteers',
  );
  let shiftIndex = 0;
  let signupIndex = 0;

  for (let dayOffset = -PAST_DAY_COUNT; dayOffset <= FUTURE_DAY_COUNT; dayOffset++) {
    for (const { times, weekdays, checklist, ...fields } of SHIFT_TEMPLATES) {
      if (!weekdays.some((weekday) => weekday === getWeekday(seeder.getDate(dayOffset)))) continue;
      const shift = await ShiftModel.create({
        ...fields,
        groupId,
        checklist: [...checklist],
        start: seeder.getInstant(dayOffset, times[0]),
        end: seeder.getInstant(dayOffset, times[1]),
      });
      const hasEnded = hasShiftEnded(shift, dependencies.getNow());
      const signups = await ShiftSignupModel.bulkCreate(
        pickVolunteers(volunteerIds, shiftIndex++, dayOffset, shift.slotsNeeded).map((userId) => ({
          groupId,
          shiftId: shift.id,
          userId,
          ...(hasEnded && buildOutcome(shift, dayOffset, signupIndex++)),
        })),
      );
      if (!hasEnded) await notifySignups(dependencies, { access, shift, signups });
    }
  }
}

/** A shift in progress at any time of day, so that its checklist can be tried at once. */
async function seedCurrentShift({ dependencies, groupId }: GroupSeeder, userId: string): Promise<void> {
  const startMs = new Date(dependencies.getNow()).setMinutes(0, 0, 0);
  const shift = await ShiftModel.create({
    groupId,
    title: 'Deep clean',
    start: new Date(startMs),
    end: new Date(startMs + 3 * MILLISECONDS_PER_HOUR),
    slotsNeeded: 3,
    notes: 'Move the cats to the back room first. Disinfectant needs 10 minutes before rinsing.',
    checklist: [
      'Empty the pens',
      'Disinfect trays and carriers',
      'Wash the blankets',
      'Restock the food shelf',
    ],
  });
  await ShiftSignupModel.create({ groupId, shiftId: shift.id, userId });
}

export async function seedRescueShifts(
  seeder: GroupSeeder,
  { coordinatorId, volunteerId }: { coordinatorId: string; volunteerId: string },
): Promise<void> {
  const volunteerIds = [volunteerId];
  for (const name of ['Amara Okafor', 'Ben Hughes', 'Carmen Ruiz', 'Dev Patel', 'Ella Novak', 'Finn Walsh']) {
    volunteerIds.push(await seeder.addMember(name, 'volunteer'));
  }
  await seedRota(seeder, volunteerIds);
  await seedCurrentShift(seeder, volunteerId);

  const note = { groupId: seeder.groupId, volunteerId };
  await VolunteerNoteModel.bulkCreate([
    {
      ...note,
      authorId: seeder.ownerId,
      createdAt: seeder.getInstant(-20, '11:00'),
      text: 'Induction done. Has a car and is happy to do vet runs.',
    },
    {
      ...note,
      authorId: coordinatorId,
      createdAt: seeder.getInstant(-4, '15:00'),
      text: 'Very good with the shy cats. Ready to learn eye drops.',
    },
  ]);
}
