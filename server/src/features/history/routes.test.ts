import { describe, expect, test } from 'vitest';

import {
  addMember,
  buildCompletion,
  createAnimal,
  createGroup,
  createRoutine,
  writeDirectly,
} from '../../../test/factories.ts';
import { TODAY } from '../../../test/testServer.ts';
import { listDates } from '../../domain/dates.ts';
import { CompletionModel } from '../completions/model.ts';

async function createScenario(dueDates) {
  const group = await createGroup();
  const [animal, otherAnimal] = [await createAnimal(group), await createAnimal(group)];
  const routine = await createRoutine(group, [animal, otherAnimal], { startDate: '2022-01-01' });
  const commonFields = { groupId: group.id, revisionId: routine.id };
  const completions = dueDates.map((dueDate) =>
    buildCompletion(routine, animal, { ...commonFields, dueDate }),
  );
  await writeDirectly(group, () =>
    CompletionModel.bulkCreate([...completions, buildCompletion(routine, otherAnimal, commonFields)]),
  );
  return { group, client: group.owner.client, animal, completions };
}

async function fetchAllPages(client, animal) {
  const pages = [];
  let cursor;
  do {
    const { body } = await client.get(`/animals/${animal.id}/history`).query({ cursor }).expect(200);
    pages.push(body.completions.map(({ dueDate }) => dueDate));
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

describe('GET /animals/:id/history', () => {
  test('pages through five years of daily care, newest first, a month at a time', async () => {
    const dueDates = listDates('2022-01-13', TODAY);
    const { client, animal } = await createScenario(dueDates);
    const pages = await fetchAllPages(client, animal);
    expect(pages).toHaveLength(61);
    expect(pages.flat()).toEqual(dueDates.toReversed());
  }, 60_000);

  test('skips the months without care', async () => {
    const { client, animal } = await createScenario(['2023-02-28', '2026-11-01']);
    expect(await fetchAllPages(client, animal)).toEqual([['2026-11-01'], ['2023-02-28']]);
  });

  test('an animal without care has one empty page', async () => {
    const { client, animal } = await createScenario([]);
    expect(await fetchAllPages(client, animal)).toEqual([[]]);
  });

  test('a viewer reads it', async () => {
    const { group, animal } = await createScenario([TODAY]);
    expect(await fetchAllPages((await addMember(group, 'viewer')).client, animal)).toEqual([[TODAY]]);
  });

  test.each(['2026-13', '0000-01', '2026-01-01', ''])('refuses the cursor %j', async (cursor) => {
    const { client, animal } = await createScenario([]);
    expect((await client.get(`/animals/${animal.id}/history`).query({ cursor })).status).toBe(422);
  });
});

describe('GET /animals/:id/care-totals', () => {
  test('separates skipped items and leaves out unchecked ones', async () => {
    const { client, animal, completions } = await createScenario(listDates('2027-01-10', TODAY));
    await client.patch(`/completions/${completions[1].id}`).send({ status: 'skipped' }).expect(200);
    await client.delete(`/completions/${completions[2].id}`).expect(200);
    const { body } = await client.get(`/animals/${animal.id}/care-totals`).expect(200);
    expect(body).toEqual({ doneCount: 2, skippedCount: 1, firstDate: '2027-01-10' });
  });

  test('beforeDate is exclusive', async () => {
    const { client, animal } = await createScenario(listDates('2027-01-10', TODAY));
    const { body } = await client
      .get(`/animals/${animal.id}/care-totals`)
      .query({ beforeDate: '2027-01-12' });
    expect(body.doneCount).toBe(2);
  });
});

test.each(['history', 'care-totals'])("%s refuses another group's owner", async (path) => {
  const { animal } = await createScenario([TODAY]);
  const { owner } = await createGroup();
  expect((await owner.client.get(`/animals/${animal.id}/${path}`)).status).toBe(403);
});
