import { redactError, redactUncaughtErrors } from './redactError';

const createError = () => new RangeError('Invalid dose for Pip\nsecond line on Pip', { cause: 'Pip' });

test('removes the text of an error', () => {
  const error = createError();
  redactError(error);
  expect(JSON.stringify([error.message, error.stack, error.cause])).not.toContain('Pip');
});

test("keeps an error's name and stack frames", () => {
  const error = createError();
  redactError(error);
  expect(error.stack).toMatch(/^RangeError: .*\n {4}at .*redactError\.test/);
});

test('an uncaught error reaches the original handler without its message', () => {
  const reportedMessages = [];
  ErrorUtils.setGlobalHandler((error) => reportedMessages.push(error.message));
  redactUncaughtErrors();
  ErrorUtils.getGlobalHandler()(createError(), true);
  expect(reportedMessages).toEqual([expect.not.stringContaining('Pip')]);
});
