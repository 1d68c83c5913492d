import { randomUUID } from 'node:crypto';

import { HttpError } from '../../http/HttpError.ts';
import { AnimalModel } from '../animals/model.ts';
import { requireAnimalCapacity } from '../animals/service.ts';
import { ArchivePeriodModel } from '../archive/model.ts';
import type { GroupAccess } from '../groups/access.ts';
import { markDuplicates } from './duplicates.ts';
import type { ParsedFile } from './parseFile.ts';
import type { ImportCounts, ImportRow } from './schemas.ts';

export async function compareWithGroup(groupId: string, file: ParsedFile): Promise<ImportRow[]> {
  const animals = await AnimalModel.findAll({
    where: { groupId },
    attributes: ['id', 'name', 'species', 'tagId', 'birthDate'],
    raw: true,
  });
  return markDuplicates(file.rows, animals);
}

/** Skipping invalid rows never covers an ambiguous date, which `dateOrder` resolves. */
export function requireImportableRows(file: ParsedFile, skipsInvalidRows: boolean): void {
  const errors = file.rows.flatMap(({ row }) => row.validationErrors);
  const ambiguousDate = errors.find(({ code }) => code === 'ambiguous_date');
  if (ambiguousDate) {
    const { rowNumber, value } = ambiguousDate;
    throw new HttpError(422, 'ambiguous_date', `Row ${rowNumber}: the date ${value} requires dateOrder`);
  }
  if (errors[0] && !skipsInvalidRows) {
    const { rowNumber, field, code } = errors[0];
    throw new HttpError(
      422,
      'invalid_rows',
      `Row ${rowNumber}, ${field ?? 'all columns'}: ${code}. Correct the file or set skipInvalidRows to true`,
    );
  }
}

export async function importAnimals(access: GroupAccess, file: ParsedFile, now: Date): Promise<ImportCounts> {
  const { groupId, userId } = access;
  const rows = await compareWithGroup(groupId, file);
  const newRows = rows.filter(({ status }) => status === 'new').map((row) => ({ ...row, id: randomUUID() }));
  await requireAnimalCapacity(groupId, newRows.length);

  const animals = newRows.map(({ id, animal }) => ({
    ...animal,
    id,
    groupId,
    createdAt: now,
    updatedAt: now,
    updatedBy: userId,
  }));
  const archivePeriods = newRows.flatMap(({ id, archivePeriod }) =>
    archivePeriod ? [{ ...archivePeriod, animalId: id, groupId, createdAt: now, archivedBy: userId }] : [],
  );
  await AnimalModel.bulkCreate(animals, { returning: false });
  await ArchivePeriodModel.bulkCreate(archivePeriods, { returning: false });

  return {
    addedCount: animals.length,
    archivedCount: archivePeriods.length,
    existingCount: rows.filter(({ status }) => status === 'existing').length,
    invalidCount: rows.filter(({ status }) => status === 'invalid').length,
  };
}
