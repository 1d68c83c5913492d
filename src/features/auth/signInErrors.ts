import { formatCount } from '@domain/text';
import { describeError } from '@/services/api/errorMessages';
import { ApiError } from '@/services/api/errors';

export function isCodeRefusal(error: unknown): boolean {
  return error instanceof ApiError && ['code_incorrect', 'code_expired'].includes(error.code);
}

export function describeSignInError(error: unknown): string {
  const remainingAttempts = error instanceof ApiError ? error.problem.remainingAttempts : undefined;
  return describeError(error, {
    offline: 'Connect to sign in',
    mail_unavailable: "We couldn't send the e-mail. Check the address, or try again in a few minutes.",
    code_expired: 'That code no longer works. Send a new code.',
    code_incorrect: remainingAttempts
      ? `That code isn't right. ${formatCount(remainingAttempts, 'try', 'tries')} left.`
      : "That code isn't right, and there are no tries left. Send a new code.",
  });
}
