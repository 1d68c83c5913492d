import { buffer } from 'node:stream/consumers';

import { QueryTypes } from 'sequelize';
import sharp from 'sharp';

import type { Dependencies } from '../../../dependencies.ts';
import type { DateString } from '../../../domain/dates.ts';
import type { GroupRecords } from '../../../domain/groupRecords.ts';
import { createGroupRecords } from '../../../domain/groupRecords.ts';
import type { Animal } from '../../../domain/records/index.ts';
import { createNotFoundError } from '../../../http/HttpError.ts';
import type { FileStore } from '../../files/fileStore.ts';
import type { GroupAccess } from '../../groups/access.ts';
import { listRecords } from '../../sync/recordSources.ts';
import { openFileIfPresent } from '../storedFiles.ts';

/** The completions of one routine under one title. */
export type CareTotal = {
  title: string;
  doneCount: number;
  skippedCount: number;
  firstDate: DateString;
  lastDate: DateString;
};

export type AnimalRecord = {
  animal: Animal;
  groupName: string;
  today: DateString;
  /** Limited to this animal, without its routine completions, notes and documents. */
  records: GroupRecords;
  careTotals: CareTotal[];
  /** A square JPEG. */
  photo: Buffer | null;
};

const PHOTO_SIZE_PIXELS = 480;

async function loadPhoto(fileStore: FileStore, groupId: string, animal: Animal): Promise<Buffer | null> {
  const [fileName] = animal.photoIds;
  const file = fileName && (await openFileIfPresent(fileStore, { groupId, animalId: animal.id, fileName }));
  if (!file) return null;
  return sharp(await buffer(file))
    .resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS)
    .jpeg()
    .toBuffer();
}

export async function loadAnimalRecord(
  { sequelize, fileStore }: Dependencies,
  access: GroupAccess,
  animalId: string,
): Promise<AnimalRecord> {
  const [animal] = await listRecords(access, 'animals', { where: { id: animalId } });
  if (!animal) throw createNotFoundError('Animal', animalId);

  const where = { animalId };
  const routineAssignments = await listRecords(access, 'routineAssignments', { where });
  const routineIds = routineAssignments.map(({ routineId }) => routineId);
  const records = createGroupRecords({
    animals: [animal],
    routineAssignments,
    routines: await listRecords(access, 'routines', { where: { id: routineIds } }),
    routineRevisions: await listRecords(access, 'routineRevisions', { where: { routineId: routineIds } }),
    archivePeriods: await listRecords(access, 'archivePeriods', { where, order: ['startDate', 'createdAt'] }),
    healthEntries: await listRecords(access, 'healthEntries', {
      where,
      order: [
        ['date', 'DESC'],
        ['createdAt', 'DESC'],
      ],
    }),
    completions: await listRecords(access, 'completions', { where: { animalId, routineId: null } }),
  });
  const careTotals = await sequelize.query<CareTotal>(
    `SELECT title, count(*) FILTER (WHERE status = 'done')::integer AS "doneCount",
       count(*) FILTER (WHERE status = 'skipped')::integer AS "skippedCount",
       min(due_date)::text AS "firstDate", max(due_date)::text AS "lastDate"
     FROM completions JOIN routine_revisions ON routine_revisions.id = revision_id
     WHERE animal_id = $animalId
     GROUP BY completions.routine_id, title ORDER BY max(due_date) DESC, title`,
    { bind: { animalId }, type: QueryTypes.SELECT },
  );
  const photo = await loadPhoto(fileStore, access.groupId, animal);
  return { animal, groupName: access.groupName, today: access.today, records, careTotals, photo };
}
