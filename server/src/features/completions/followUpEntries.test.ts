import { expect, test } from 'vitest';

import { buildExample } from '../../../test/api/examples/index.ts';
import { takeSnapshot } from '../../../test/api/snapshot.ts';
import { createGroup, fetchRecords } from '../../../test/factories.ts';

/** Both completions carry a follow-up entry, each for its own animal. */
async function createScenario() {
  const group = await createGroup();
  const { body: storedCompletion } = await buildExample('createCompletion', group);
  await group.owner.client.post('/completions').send(storedCompletion).expect(201);
  const { body: completion } = await buildExample('createCompletion', group);
  return { group, client: group.owner.client, storedCompletion, completion };
}

test('a batch item with the id of another completion stores no follow-up entry', async () => {
  const { group, client, storedCompletion, completion } = await createScenario();
  const completions = [{ ...completion, id: storedCompletion.id }];

  const { body } = await client
    .post('/completions/batch')
    .send({ groupId: group.id, completions })
    .expect(200);

  expect(body.results).toMatchObject([{ outcome: 'rejected', code: 'already_exists' }]);
  expect((await fetchRecords(group)).healthEntries.has(completion.newHealthEntry.id)).toBe(false);
});

test("a follow-up entry with the id of another animal's entry stores no completion", async () => {
  const { group, client, storedCompletion, completion } = await createScenario();
  const snapshot = await takeSnapshot([group]);

  const { body } = await client
    .post('/completions')
    .send({ ...completion, newHealthEntry: storedCompletion.newHealthEntry })
    .expect(409);

  expect(body.errors).toMatchObject([{ field: 'newHealthEntry.id' }]);
  expect(await takeSnapshot([group])).toEqual(snapshot);
});

test('a completion that is sent again stores its follow-up entry once', async () => {
  const { group, client, storedCompletion } = await createScenario();
  const entryCount = (await fetchRecords(group)).healthEntries.size;

  await client.post('/completions').send(storedCompletion).expect(201);

  expect((await fetchRecords(group)).healthEntries.size).toBe(entryCount);
});
