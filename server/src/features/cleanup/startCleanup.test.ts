import { afterEach, expect, test, vi } from 'vitest';

import { dependencies } from '../../../test/testServer.ts';
import { MILLISECONDS_PER_DAY } from '../../domain/dates.ts';
import { startCleanup } from './startCleanup.ts';

afterEach(() => vi.useRealTimers());

test('runs again a day after a failed run', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const logger = { info: vi.fn(), warn: vi.fn(), error: vi.fn() };
  // Earlier than the rows of the other test files, which share the database.
  const getNow = vi.fn(() => new Date('2000-01-01'));
  getNow.mockImplementationOnce(() => {
    throw new Error('First run failed');
  });
  const cleanup = startCleanup({ ...dependencies, logger, getNow });

  vi.advanceTimersByTime(MILLISECONDS_PER_DAY);
  await cleanup.stop();

  expect(logger.error).toHaveBeenCalledExactlyOnceWith(expect.anything(), 'Cleanup failed');
  expect(logger.info).toHaveBeenCalledExactlyOnceWith({ deletedFileCount: 0 }, 'Cleanup finished');
});
