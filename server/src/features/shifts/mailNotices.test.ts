import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { sendMailNotices } from './mailNotices.ts';

const buildNotice = (subject, recordId = randomUUID()) => ({
  recordId,
  message: { to: 'tom@tendfold.test', subject, text: '' },
});

/** The mailer fails its first `failureCount` calls. */
function createMailDependencies(failureCount) {
  const sentSubjects = [];
  let callCount = 0;
  async function sendMail({ subject }) {
    if (callCount++ < failureCount) throw new Error('SMTP is down');
    sentSubjects.push(subject);
  }
  return { sentSubjects, mailer: { sendMail }, logger: { warn: vi.fn(), error: vi.fn() } };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a failed e-mail is sent once the SMTP server is back', async () => {
  const dependencies = createMailDependencies(3);
  void sendMailNotices(dependencies, [buildNotice('Cancelled')]);
  await vi.runAllTimersAsync();
  expect(dependencies.sentSubjects).toEqual(['Cancelled']);
});

test('a retry does not repeat the e-mails that were sent', async () => {
  const dependencies = createMailDependencies(1);
  void sendMailNotices(dependencies, [buildNotice('First'), buildNotice('Second')]);
  await vi.runAllTimersAsync();
  expect(dependencies.sentSubjects).toEqual(['Second', 'First']);
});

test('a newer e-mail about the same record replaces an unsent one', async () => {
  const dependencies = createMailDependencies(1);
  const movedNotice = buildNotice('Moved');
  void sendMailNotices(dependencies, [movedNotice]);
  void sendMailNotices(dependencies, [buildNotice('Cancelled', movedNotice.recordId)]);
  await vi.runAllTimersAsync();
  expect(dependencies.sentSubjects).toEqual(['Cancelled']);
});

test('an e-mail that fails its last retry is logged as an error', async () => {
  const dependencies = createMailDependencies(Infinity);
  const notice = buildNotice('Cancelled');
  void sendMailNotices(dependencies, [notice]);
  await vi.runAllTimersAsync();
  expect(dependencies.logger.error).toHaveBeenCalledExactlyOnceWith(
    { recordId: notice.recordId },
    expect.any(String),
  );
});
