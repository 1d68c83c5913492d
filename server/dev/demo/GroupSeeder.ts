import { randomUUID } from 'node:crypto';

import type { CreationAttributes } from 'sequelize';

import type { Dependencies } from '../../src/dependencies.ts';
import type { DateString } from '../../src/domain/dates.ts';
import { addDays, listDates } from '../../src/domain/dates.ts';
import type { GroupType, MembershipStatus, Role, RoutineSettings } from '../../src/domain/records/index.ts';
import { isScheduledOn } from '../../src/domain/recurrence.ts';
import { buildRoutineCreation } from '../../src/domain/routineChanges.ts';
import { toInstant, toLocalTime } from '../../src/domain/timezones.ts';
import { AnimalModel } from '../../src/features/animals/model.ts';
import { ArchivePeriodModel } from '../../src/features/archive/model.ts';
import { CompletionModel } from '../../src/features/completions/model.ts';
import { MembershipModel } from '../../src/features/groups/model.ts';
import { createGroup } from '../../src/features/groups/service.ts';
import { HealthEntryModel } from '../../src/features/health/model.ts';
import { AnimalNoteModel } from '../../src/features/notes/model.ts';
import {
  RoutineAssignmentModel,
  RoutineModel,
  RoutineRevisionModel,
} from '../../src/features/routines/model.ts';
import { advanceGroupVersion } from '../../src/features/sync/groupVersion.ts';
import { UserModel } from '../../src/features/users/model.ts';
import { getTestEmail } from './testLogins.ts';

type Fields<Instance extends AnimalModel | ArchivePeriodModel | HealthEntryModel> = Omit<
  CreationAttributes<Instance>,
  'groupId'
>;
type SeededItem = { animal: AnimalModel; daysAgo: number; time: string };

type RoutineSeed = Pick<RoutineSettings, 'title'> &
  Partial<RoutineSettings> & {
    animals: AnimalModel[];
    times: string[];
    startedDaysAgo: number;
    /** Returns null to leave an item open. Items are done by default once their time has passed. */
    getCompletion?: (item: SeededItem) => Partial<CreationAttributes<CompletionModel>> | null;
  };

const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

async function findOrCreateTestUser(displayName: string): Promise<UserModel> {
  const email = getTestEmail(displayName);
  return (
    (await UserModel.findOne({ where: { email } })) ??
    UserModel.create({ email, displayName, timezone, isOnboarded: true })
  );
}

/** Writes one group's records with dates relative to today. Use it inside a transaction. */
export class GroupSeeder {
  readonly today: DateString;
  private readonly editorIds: string[];

  private constructor(
    readonly dependencies: Dependencies,
    readonly groupId: string,
    readonly ownerId: string,
  ) {
    this.today = toLocalTime(dependencies.getNow(), timezone).date;
    this.editorIds = [ownerId];
  }

  static async create(
    dependencies: Dependencies,
    ownerName: string,
    name: string,
    type: GroupType,
  ): Promise<GroupSeeder> {
    const user = await findOrCreateTestUser(ownerName);
    const { groupId } = await createGroup(user.id, { id: randomUUID(), name, type });
    await advanceGroupVersion(dependencies.sequelize, groupId, user.id);
    return new GroupSeeder(dependencies, groupId, user.id);
  }

  getDate(dayOffset: number): DateString {
    return addDays(this.today, dayOffset);
  }

  getInstant(dayOffset: number, timeOfDay: string): Date {
    return toInstant(this.getDate(dayOffset), timeOfDay, timezone);
  }

  /** Returns the user's ID. */
  async addMember(displayName: string, role: Role, status: MembershipStatus = 'active'): Promise<string> {
    const { id: userId } = await findOrCreateTestUser(displayName);
    await MembershipModel.create({ groupId: this.groupId, userId, role, status });
    if (role === 'editor' || role === 'coordinator') this.editorIds.push(userId);
    return userId;
  }

  addAnimal(fields: Fields<AnimalModel>, addedDaysAgo = 200): Promise<AnimalModel> {
    const createdAt = this.getInstant(-addedDaysAgo, '10:00');
    return AnimalModel.create({
      groupId: this.groupId,
      createdAt,
      updatedAt: createdAt,
      updatedBy: this.ownerId,
      ...fields,
    });
  }

  async addHealthEntries(entries: Fields<HealthEntryModel>[]): Promise<void> {
    await HealthEntryModel.bulkCreate(
      entries.map((entry) => ({ groupId: this.groupId, createdBy: this.editorIds.at(-1), ...entry })),
    );
  }

  async addNote(
    animal: AnimalModel,
    daysAgo: number,
    text: string,
    createdBy: string | null = this.ownerId,
  ): Promise<void> {
    const createdAt = this.getInstant(-daysAgo, '09:30');
    await AnimalNoteModel.create({
      groupId: this.groupId,
      animalId: animal.id,
      date: this.getDate(-daysAgo),
      text,
      createdAt,
      updatedAt: createdAt,
      createdBy,
    });
  }

  async addArchivePeriod(fields: Fields<ArchivePeriodModel>): Promise<void> {
    await ArchivePeriodModel.create({ groupId: this.groupId, archivedBy: this.ownerId, ...fields });
  }

  async addRoutine({
    animals,
    times,
    startedDaysAgo,
    getCompletion = () => ({}),
    ...settings
  }: RoutineSeed): Promise<void> {
    const { groupId } = this;
    const startDate = this.getDate(-startedDaysAgo);
    const timeSlots = times.map((timeOfDay) => ({ id: randomUUID(), timeOfDay }));
    const animalIds = animals.map(({ id }) => id);
    const changes = buildRoutineCreation(
      { recurrence: 'daily', ...settings, id: randomUUID(), startDate, timeSlots, animalIds },
      startDate,
    );
    const [revision] = changes.routineRevisions;
    await RoutineModel.create({ id: revision.routineId, groupId, startDate });
    await RoutineRevisionModel.create({ ...revision, groupId });
    await RoutineAssignmentModel.bulkCreate(
      changes.routineAssignments.map((assignment) => ({ ...assignment, groupId })),
    );

    const completions = listDates(startDate, this.today).flatMap((dueDate, dayIndex) =>
      timeSlots.flatMap(({ id: timeSlotId, timeOfDay }, slotIndex) => {
        const daysAgo = startedDaysAgo - dayIndex;
        const completedAt = new Date(
          this.getInstant(-daysAgo, timeOfDay).getTime() + ((dayIndex * 7) % 15) * 60_000,
        );
        if (!isScheduledOn(revision, startDate, dueDate) || completedAt > this.dependencies.getNow())
          return [];
        const completedBy = this.editorIds[(dayIndex + slotIndex) % this.editorIds.length];
        const common = {
          groupId,
          routineId: revision.routineId,
          revisionId: revision.id,
          timeSlotId,
          dueDate,
          completedAt,
          completedBy,
        };
        return animals.flatMap((animal) => {
          const fields = getCompletion({ animal, daysAgo, time: timeOfDay });
          return fields ? [{ ...common, animalId: animal.id, ...fields }] : [];
        });
      }),
    );
    await CompletionModel.bulkCreate(completions, { returning: false });
  }
}
