import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { createClient, setNow, smtpSink, TODAY } from '../../../test/testServer.ts';
import { SessionModel, SignInCodeModel } from './model.ts';

const createEmail = () => `${randomUUID()}@tendfold.test`;
const verifyCode = (email, code) => createClient().post('/auth/verify').send({ email, code });
const getIncorrectCode = (code) => (code === '00000000' ? '00000001' : '00000000');

async function requestCode(email) {
  await createClient().post('/auth/code').send({ email }).expect(204);
  return smtpSink.listMessages(email.trim().toLowerCase()).at(-1).text.match(/\d{8}/)[0];
}

describe('sign-in', () => {
  test('the e-mailed code gives a working session token', async () => {
    const email = createEmail();
    const { body } = await verifyCode(email, await requestCode(email)).expect(200);
    const account = await createClient(body.token).get('/me').expect(200);
    expect(account.body.user.email).toBe(email);
  });

  test('an address in another letter case reaches the same account', async () => {
    const user = await createUser();
    const typedEmail = ` ${user.email.toUpperCase()} `;
    const { body } = await verifyCode(typedEmail, await requestCode(typedEmail)).expect(200);
    expect(body.user.id).toBe(user.id);
  });

  test('a new user gets a display name suggested from the address', async () => {
    const email = `sam.lee+${randomUUID()}@tendfold.test`;
    const { body } = await verifyCode(email, await requestCode(email));
    expect(body.user).toMatchObject({ displayName: 'Sam Lee', isOnboarded: false });
  });

  test('each incorrect code reports the remaining attempts', async () => {
    const email = createEmail();
    const incorrectCode = getIncorrectCode(await requestCode(email));
    const remainingAttempts = [];
    for (let attempt = 0; attempt < 3; attempt++) {
      remainingAttempts.push((await verifyCode(email, incorrectCode).expect(401)).body.remainingAttempts);
    }
    expect(remainingAttempts).toEqual([2, 1, 0]);
  });

  test('concurrent incorrect codes get three attempts in total', async () => {
    const email = createEmail();
    const incorrectCode = getIncorrectCode(await requestCode(email));
    const responses = await Promise.all(Array.from({ length: 10 }, () => verifyCode(email, incorrectCode)));
    expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(3);
  });

  test('the correct code is refused after three incorrect ones', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    for (let attempt = 0; attempt < 3; attempt++) await verifyCode(email, getIncorrectCode(code));
    expect((await verifyCode(email, code)).status).toBe(401);
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await verifyCode(email, code).expect(200);
    expect((await verifyCode(email, code)).status).toBe(401);
  });

  test('a code expires after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    setNow(`${TODAY}T12:10:00Z`);
    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  test('a resend replaces the earlier code', async () => {
    const email = createEmail();
    const firstCode = await requestCode(email);
    await requestCode(email);
    expect((await verifyCode(email, firstCode)).status).toBe(401);
  });

  test('the sixth code for one address is rate-limited', async () => {
    const email = createEmail();
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) await requestCode(email);
    const response = await createClient().post('/auth/code').send({ email }).expect(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('a code is stored hashed', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    expect((await SignInCodeModel.findByPk(email)).codeHash).not.toContain(code);
  });

  test('an address with a header line is refused', async () => {
    const { body } = await createClient()
      .post('/auth/code')
      .send({ email: 'a@tendfold.test\r\nBcc: b@tendfold.test' })
      .expect(422);
    expect(body.errors[0].field).toBe('email');
  });
});

describe('sessions', () => {
  test('a request without a token gets 401', async () => {
    expect((await createClient().get('/me')).status).toBe(401);
  });

  test('signing out revokes the token', async () => {
    const { client } = await createUser();
    await client.delete('/auth/session').expect(204);
    expect((await client.get('/me')).status).toBe(401);
  });

  test('an expired token gets 401', async () => {
    const user = await createUser();
    await SessionModel.update({ expiresAt: new Date(TODAY) }, { where: { userId: user.id } });
    expect((await user.client.get('/me')).status).toBe(401);
  });

  test('using a token extends its expiry', async () => {
    const user = await createUser();
    await SessionModel.update({ expiresAt: new Date('2027-01-14') }, { where: { userId: user.id } });
    await user.client.get('/me').expect(200);
    setNow('2027-03-01');
    expect((await user.client.get('/me')).status).toBe(200);
  });
});
