import type { Dependencies } from '../../dependencies.ts';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { deleteExpiredRows } from './expiredRows.ts';
import { deleteOrphanedFiles } from './orphanedFiles.ts';

const MAX_LOGGED_GROUP_COUNT = 100;

async function runCleanup(
  { configuration, sequelize, logger, getNow }: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  try {
    await deleteExpiredRows(sequelize, getNow());
    const { deletedFileCount, unknownGroupIds } = await deleteOrphanedFiles(
      sequelize,
      configuration.FILES_DIRECTORY,
      getNow(),
      signal,
    );
    if (unknownGroupIds.length > 0) {
      logger.warn(
        { groupCount: unknownGroupIds.length, groupIds: unknownGroupIds.slice(0, MAX_LOGGED_GROUP_COUNT) },
        'Kept the files of groups that are in FILES_DIRECTORY but not in the database',
      );
    }
    logger.info({ deletedFileCount }, 'Cleanup finished');
  } catch (error) {
    logger.error({ error }, 'Cleanup failed');
  }
}

/**
 * Runs the cleanup now and then daily. Every deletion is idempotent, so instances need no lock.
 * Await `stop` before closing the database.
 */
export function startCleanup(dependencies: Dependencies): { stop: () => Promise<void> } {
  const controller = new AbortController();
  let currentRun = runCleanup(dependencies, controller.signal);
  const timer = setInterval(() => {
    currentRun = runCleanup(dependencies, controller.signal);
  }, MILLISECONDS_PER_DAY);

  return {
    stop() {
      clearInterval(timer);
      controller.abort();
      return currentRun;
    },
  };
}
