import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import type { Sequelize } from 'sequelize';
import { QueryTypes } from 'sequelize';

import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';

const MINIMUM_FILE_AGE_MS = MILLISECONDS_PER_DAY;
const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const DIRECTORY_NAME_PATTERN = new RegExp(`^${UUID_PATTERN}$`);
/** Captures a document's `fileId` or a photo's ID, which a variant suffix may follow. */
const FILE_NAME_PATTERN = new RegExp(`^(${UUID_PATTERN})`);

type StoredFile = { filePath: string; fileId: string };
type GroupReferences = { fileIds: string[]; lastChangeAt: Date | null };
type FileCleanupResult = { deletedFileCount: number; unknownGroupIds: string[] };

/** A request or another instance can delete a path at any moment. */
function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function listSubdirectoryNames(directory: string): Promise<string[]> {
  const entries = (await readdir(directory, { withFileTypes: true }).catch(ignoreMissingPath)) ?? [];
  return entries
    .filter((entry) => entry.isDirectory() && DIRECTORY_NAME_PATTERN.test(entry.name))
    .map(({ name }) => name);
}

async function* listGroupFiles(groupDirectory: string): AsyncGenerator<StoredFile> {
  for (const animalId of await listSubdirectoryNames(groupDirectory)) {
    const animalDirectory = path.join(groupDirectory, animalId);
    for (const fileName of (await readdir(animalDirectory).catch(ignoreMissingPath)) ?? []) {
      const fileId = FILE_NAME_PATTERN.exec(fileName)?.[1];
      if (fileId) yield { filePath: path.join(animalDirectory, fileName), fileId };
    }
  }
}

function findGroupReferences(sequelize: Sequelize, groupId: string): Promise<GroupReferences | null> {
  return sequelize.query<GroupReferences>(
    `SELECT
       ARRAY(
         SELECT unnest(photo_ids)::text FROM animals WHERE group_id = groups.id
         UNION ALL SELECT file_id::text FROM documents WHERE group_id = groups.id
       ) AS "fileIds",
       greatest(
         (SELECT max(updated_at) FROM animals WHERE group_id = groups.id),
         (SELECT max(uploaded_at) FROM documents WHERE group_id = groups.id)
       ) AS "lastChangeAt"
     FROM groups WHERE id = $groupId`,
    { bind: { groupId }, type: QueryTypes.SELECT, plain: true },
  );
}

async function isModifiedBefore(filePath: string, timeMs: number): Promise<boolean> {
  const stats = await stat(filePath).catch(ignoreMissingPath);
  return stats !== undefined && stats.isFile() && stats.mtimeMs < timeMs;
}

/**
 * Deletes the unreferenced and `.partial` files that are older than a day. A missing reference counts
 * only if the database has the file's group and an animal edit or upload in it that is newer
 * than the file. An empty database, another deployment's, and an outdated copy fail that test.
 */
export async function deleteOrphanedFiles(
  sequelize: Sequelize,
  filesDirectory: string,
  now: Date,
  signal?: AbortSignal,
): Promise<FileCleanupResult> {
  const result: FileCleanupResult = { deletedFileCount: 0, unknownGroupIds: [] };
  const ageCutoffMs = now.getTime() - MINIMUM_FILE_AGE_MS;
  for (const groupId of await listSubdirectoryNames(filesDirectory)) {
    if (signal?.aborted) break;
    const references = await findGroupReferences(sequelize, groupId);
    if (!references) result.unknownGroupIds.push(groupId);
    const referencedIds = new Set(references?.fileIds);
    const orphanCutoffMs = Math.min(ageCutoffMs, references?.lastChangeAt?.getTime() ?? -Infinity);

    for await (const file of listGroupFiles(path.join(filesDirectory, groupId))) {
      const isPartial = file.filePath.endsWith('.partial');
      if (!isPartial && referencedIds.has(file.fileId)) continue;
      if (!(await isModifiedBefore(file.filePath, isPartial ? ageCutoffMs : orphanCutoffMs))) continue;
      await rm(file.filePath, { force: true });
      result.deletedFileCount += 1;
    }
  }
  return result;
}
