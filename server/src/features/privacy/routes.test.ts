import { expect, test } from 'vitest';

import { createClient } from '../../../test/testServer.ts';

const fetchPage = async () => (await createClient().get('/privacy').expect('Content-Type', /html/)).text;

test('the page explains account deletion to a signed-out visitor', async () => {
  expect(await fetchPage()).toContain('choose Delete account and type DELETE');
});

test('the page references no script and no other host', async () => {
  expect(await fetchPage()).not.toMatch(/<script|\/\//);
});
