import { expect, test } from 'vitest';

import { parseConfiguration } from './configuration.ts';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/tendfold',
  PUBLIC_URL: 'https://api.tendfold.test/',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@tendfold.test',
  FILES_DIRECTORY: 'files',
};

test('the server listens on loopback and trusts no proxy by default', () => {
  expect(parseConfiguration(VALID_ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', TRUST_PROXY: 0 });
});

test('every bad variable is named', () => {
  expect(() => parseConfiguration({ ...VALID_ENVIRONMENT, PORT: 'http', SMTP_URL: '' })).toThrow(
    /PORT: .*\n.*SMTP_URL: required/,
  );
});

test.each([
  [{ MAIL_FROM: 'hello@tendfold.test' }, 'hello@tendfold.test'],
  [{ MAIL_FROM: '"Tendfold@Home" <hello@tendfold.test>' }, 'hello@tendfold.test'],
  [{ CONTACT_EMAIL: 'privacy@tendfold.test' }, 'privacy@tendfold.test'],
])('with %j, CONTACT_EMAIL is %s', (variables, expectedEmail) => {
  expect(parseConfiguration({ ...VALID_ENVIRONMENT, ...variables }).CONTACT_EMAIL).toBe(expectedEmail);
});

test('an assistant URL requires a model', () => {
  expect(() =>
    parseConfiguration({ ...VALID_ENVIRONMENT, ASSISTANT_BASE_URL: 'http://localhost/v1' }),
  ).toThrow('ASSISTANT_MODEL');
});
