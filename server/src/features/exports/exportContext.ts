import { indexBy } from '../../domain/collections.ts';
import type { Timestamp } from '../../domain/dates.ts';
import type { GroupRecords } from '../../domain/groupRecords.ts';
import { createGroupRecords } from '../../domain/groupRecords.ts';
import type { Animal } from '../../domain/records/index.ts';
import { toLocalTime } from '../../domain/timezones.ts';
import { AnimalModel } from '../animals/model.ts';
import type { GroupAccess } from '../groups/access.ts';
import { listRecords } from '../sync/recordSources.ts';

/** What the rows of the CSV files refer to. The large tables are read by pages instead. */
export type ExportContext = {
  access: GroupAccess;
  timezone: string;
  /** Memberships, routines, their revisions and the open archive periods. */
  records: GroupRecords;
  animalsById: ReadonlyMap<string, Pick<Animal, 'id' | 'name' | 'tagId' | 'photoIds'>>;
};

export async function loadExportContext(access: GroupAccess, timezone: string): Promise<ExportContext> {
  const animals = await AnimalModel.findAll({
    where: { groupId: access.groupId },
    attributes: ['id', 'name', 'tagId', 'photoIds'],
    raw: true,
  });
  const records = createGroupRecords({
    memberships: await listRecords(access, 'memberships'),
    routines: await listRecords(access, 'routines'),
    routineRevisions: await listRecords(access, 'routineRevisions'),
    archivePeriods: await listRecords(access, 'archivePeriods', { where: { endDate: null } }),
  });
  return { access, timezone, records, animalsById: indexBy(animals, ({ id }) => id) };
}

/** "2027-01-13 07:04", which spreadsheets read as a date and time. */
export function formatLocalTimestamp(timestamp: Timestamp, timezone: string): string {
  const { date, timeOfDay } = toLocalTime(new Date(timestamp), timezone);
  return `${date} ${timeOfDay}`;
}
