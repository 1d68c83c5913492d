/** Input limits shared by the request schemas and the app's forms. */
export const LIMITS = {
  animalsPerGroup: 20_000,
  routinesPerGroup: 2_000,
  batchSize: 1_000,
  nameLength: 60,
  titleLength: 120,
  noteLength: 10_000,
  checklistStepCount: 50,
  timeSlotCount: 6,
  intervalDays: 365,
  photoCount: 10,
  documentBytes: 20 * 1024 * 1024,
  imagePixels: 100_000_000,
  signInCodeLength: 8,
  inviteCodeLength: 8,
  earliestDate: '1900-01-01',
  latestDate: '2199-12-31',
} as const;

/** Control characters other than tab and line breaks, and unpaired surrogates. */
export const FORBIDDEN_TEXT_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Days before today on which an open routine item counts as overdue. */
export const OVERDUE_WINDOW_DAYS = 30;
/** Days after today covered by the preview, reminders and the calendar feed. */
export const PREVIEW_WINDOW_DAYS = 60;
/** Days of routine completions that a phone keeps. The extra day absorbs time zone differences. */
export const COMPLETION_CACHE_DAYS = OVERDUE_WINDOW_DAYS + 1;
/** Days for which the server remembers an idempotency key. */
export const IDEMPOTENCY_RETENTION_DAYS = 180;
