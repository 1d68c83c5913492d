const REDACTED_MESSAGE = 'Message removed because it may quote a record';
const STACK_FRAME_PATTERN = /^ {4}at .*(:\d+:\d+|native)\)?$/;

/** Removes the message and cause of `error` in place. Its name and stack frames stay. */
export function redactError(error: unknown): void {
  if (!(error instanceof Error)) return;
  const frames = error.stack?.split('\n').filter((line) => STACK_FRAME_PATTERN.test(line)) ?? [];
  error.message = REDACTED_MESSAGE;
  error.stack = [`${error.name}: ${REDACTED_MESSAGE}`, ...frames].join('\n');
  delete error.cause;
}

/** React Native passes an uncaught error's message to the system's crash report. */
export function redactUncaughtErrors(): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    redactError(error);
    reportError(error, isFatal);
  });
}
