import { ASSISTANT_LIMITS } from '@domain/assistant';
import type { ErrorMessages } from '@/services/api/errorMessages';

export const OFFLINE_MESSAGE = 'The assistant needs a connection.';
export const LIMIT_MESSAGE = `You've asked today's ${ASSISTANT_LIMITS.dailyQuestionCount} questions. You can ask again tomorrow.`;

export const ASSISTANT_ERROR_MESSAGES: ErrorMessages = {
  offline: OFFLINE_MESSAGE,
  question_limit_reached: LIMIT_MESSAGE,
  assistant_failed: "The assistant couldn't answer just now. This didn't use up a question.",
  // A retry whose first attempt was still running; the next one returns the stored answer.
  already_exists: 'Your answer is ready. Tap Retry to see it.',
};
