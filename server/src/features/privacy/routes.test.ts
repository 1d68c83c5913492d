import { expect, test } from 'vitest';

import { createClient } from '../../../test/testServer.ts';

const fetchPage = async () => (await createClient().get('/privacy').expect('Content-Type', /html/)).text;

test('the page explains account deletion to a signed-out visitor', async () => {
  expect(await fetchPage()).toContain('choose Delete account and type DELETE');
});

test("the page links to the operator's address", async () => {
  expect(await fetchPage()).toContain('href="mailto:hello@tendfold.test"');
});

test('the page references no script and no other host', async () => {
  expect(await fetchPage()).not.toMatch(/<script|\/\//);
});
