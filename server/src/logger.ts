import type { Logger } from 'pino';
import { pino } from 'pino';

type SerializedError = { name: string; code?: string; stack?: string };

/** Omits the message and other properties, because database and SMTP errors quote user data. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { name: typeof error };
  const { code, original } = error as { code?: string; original?: { code?: string } };
  const frames = error.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  return { name: error.name, code: original?.code ?? code, stack: frames?.join('\n') };
}

/** Log errors as `logger.error({ error }, 'message')`. */
export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
