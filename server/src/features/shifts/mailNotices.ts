import type { Dependencies } from '../../dependencies.ts';
import type { MailMessage } from '../../mail/mailer.ts';

const RETRY_DELAYS_MINUTES = [1, 2, 5, 10, 15, 30, 60, 60, 60, 120, 120];

/** An e-mail about the current state of one signup or membership. */
export type MailNotice = { recordId: string; message: MailMessage };

type MailDependencies = Pick<Dependencies, 'mailer' | 'logger'>;

/** A newer notice replaces an unsent one, so that a retried "has moved" never follows "is cancelled". */
const unsentNoticesByRecordId = new Map<string, MailNotice>();

function isUnsent(notice: MailNotice): boolean {
  return unsentNoticesByRecordId.get(notice.recordId) === notice;
}

async function attemptDelivery({ mailer, logger }: MailDependencies, notices: MailNotice[]): Promise<void> {
  for (const notice of notices) {
    if (!isUnsent(notice)) continue;
    try {
      await mailer.sendMail(notice.message);
      if (isUnsent(notice)) unsentNoticesByRecordId.delete(notice.recordId);
    } catch (error) {
      logger.warn({ error, recordId: notice.recordId }, 'Sending e-mail failed');
    }
  }
}

/** Retries failed e-mails for 8 hours. They are held in memory, so a restart drops them. Never rejects. */
export async function sendMailNotices(dependencies: MailDependencies, notices: MailNotice[]): Promise<void> {
  for (const notice of notices) unsentNoticesByRecordId.set(notice.recordId, notice);
  await attemptDelivery(dependencies, notices);
  for (const delayMinutes of RETRY_DELAYS_MINUTES) {
    if (!notices.some(isUnsent)) return;
    await new Promise((resolve) => setTimeout(resolve, delayMinutes * 60_000).unref());
    await attemptDelivery(dependencies, notices);
  }
  for (const { recordId } of notices.filter(isUnsent)) {
    unsentNoticesByRecordId.delete(recordId);
    dependencies.logger.error({ recordId }, 'Dropped an e-mail after its last retry');
  }
}
