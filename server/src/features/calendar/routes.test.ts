import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  addMember,
  createAnimal,
  createGroup,
  createRoutine,
  createUser,
  writeDirectly,
} from '../../../test/factories.ts';
import { parseFeed } from '../../../test/parseFeed.ts';
import { createClient, setNow, TODAY } from '../../../test/testServer.ts';
import { MembershipModel } from '../groups/model.ts';
import { HealthEntryModel } from '../health/model.ts';
import { ShiftModel, ShiftSignupModel } from '../shifts/model.ts';

const getTokenPath = (group) => `/groups/${group.id}/calendar-token`;
const requestFeed = (url) => createClient().get(new URL(url).pathname);

async function createFeedUrl(group, user = group.owner) {
  return (await user.client.post(getTokenPath(group)).expect(201)).body.url;
}

async function fetchEvents(group, user = group.owner) {
  const response = await requestFeed(await createFeedUrl(group, user))
    .expect(200)
    .expect('Content-Type', 'text/calendar; charset=utf-8');
  return parseFeed(response.text);
}

describe('the feed URL', () => {
  test('is null until it is created, and is then returned unchanged', async () => {
    const group = await createGroup();
    await group.owner.client.get(getTokenPath(group)).expect(200, { url: null });
    const url = await createFeedUrl(group);
    await group.owner.client.get(getTokenPath(group)).expect(200, { url });
  });

  test('holds a 192-bit token, also for a viewer', async () => {
    const group = await createGroup();
    expect(await createFeedUrl(group, await addMember(group, 'viewer'))).toMatch(
      /^https:\/\/api\.tendfold\.test\/cal\/[\w-]{32}\.ics$/,
    );
  });

  test.each(['get', 'post'])('%s is refused to a pending volunteer and to a non-member', async (method) => {
    const group = await createGroup({ type: 'rescue' });
    for (const user of [await addMember(group, 'volunteer', { status: 'pending' }), await createUser()])
      await user.client[method](getTokenPath(group)).expect(403);
  });

  test('returns 404 once regenerated', async () => {
    const group = await createGroup();
    const previousUrl = await createFeedUrl(group);
    await requestFeed(await createFeedUrl(group)).expect(200);
    await requestFeed(previousUrl).expect(404);
  });

  test('returns 404 once the member is removed', async () => {
    const group = await createGroup();
    const member = await addMember(group, 'editor');
    const url = await createFeedUrl(group, member);
    await writeDirectly(group, () =>
      MembershipModel.update({ status: 'removed' }, { where: { id: member.membershipId } }),
    );
    await requestFeed(url).expect(404);
  });

  test.each(['a'.repeat(32), 'null', '%00', "'%20OR%20true--"])('returns 404 for the token %s', (token) =>
    createClient().get(`/cal/${token}.ics`).expect(404),
  );

  test('is not synced', async () => {
    const group = await createGroup();
    const [token] = (await createFeedUrl(group)).match(/[\w-]{32}/);
    const { text } = await group.owner.client.get(`/groups/${group.id}/sync`).expect(200);
    expect(text).not.toContain(token);
  });
});

describe('care in the feed', () => {
  test("starts on the member's date, at the member's local time", async () => {
    const group = await createGroup();
    await createRoutine(group, [await createAnimal(group)]);
    setNow(`${TODAY}T23:30:00Z`);
    const [firstEvent] = await fetchEvents(
      group,
      await addMember(group, 'viewer', { timezone: 'Europe/Rome' }),
    );
    expect(firstEvent).toMatchObject({ summary: 'Feed: Pip', start: '2027-01-14T07:00:00Z' });
  });

  test("excludes another group's routines", async () => {
    const otherGroup = await createGroup();
    await createRoutine(otherGroup, [await createAnimal(otherGroup)]);
    expect(await fetchEvents(await createGroup())).toEqual([]);
  });

  test('includes a health due date until it is marked done', async () => {
    const group = await createGroup();
    const { id: animalId } = await createAnimal(group);
    const fields = { type: 'vaccine', title: 'Rabies', date: '2026-01-13', nextDueDate: TODAY } as const;
    const entry = await writeDirectly(group, () =>
      HealthEntryModel.create({ groupId: group.id, animalId, ...fields }),
    );
    expect(await fetchEvents(group)).toMatchObject([{ summary: 'Rabies due: Pip', start: TODAY }]);

    const completion = {
      animalId,
      healthEntryId: entry.id,
      dueDate: TODAY,
      completedAt: `${TODAY}T09:00:00Z`,
    };
    await group.owner.client
      .post('/completions')
      .send({ id: randomUUID(), ...completion })
      .expect(201);
    expect(await fetchEvents(group)).toEqual([]);
  });
});

describe('shifts in the feed', () => {
  async function createSignup(shiftFields = {}, signupFields = {}) {
    const group = await createGroup({ name: 'Harbour', type: 'rescue' });
    const volunteer = await addMember(group, 'volunteer');
    await writeDirectly(group, async () => {
      const shift = await ShiftModel.create({
        groupId: group.id,
        title: 'Night watch',
        start: new Date('2027-01-14T22:00:00Z'),
        end: new Date('2027-01-15T02:00:00Z'),
        slotsNeeded: 2,
        ...shiftFields,
      });
      const signup = { groupId: group.id, shiftId: shift.id, userId: volunteer.id };
      await ShiftSignupModel.create({ ...signup, ...signupFields });
    });
    return { group, volunteer };
  }

  test("include the member's own", async () => {
    const { group, volunteer } = await createSignup();
    expect(await fetchEvents(group, volunteer)).toMatchObject([
      { summary: 'Night watch at Harbour', start: '2027-01-14T22:00:00Z', end: '2027-01-15T02:00:00Z' },
    ]);
  });

  test('name a shift whose title is empty', async () => {
    const { group, volunteer } = await createSignup({ title: '' });
    expect(await fetchEvents(group, volunteer)).toMatchObject([{ summary: 'Shift at Harbour' }]);
  });

  test("exclude another member's", async () => {
    const { group } = await createSignup();
    expect(await fetchEvents(group)).toEqual([]);
  });

  test.each([
    ['a cancelled shift', { cancelledAt: new Date(TODAY) }, {}],
    ['a cancelled signup', {}, { cancelledAt: new Date(TODAY) }],
    ["yesterday's shift", { start: new Date('2027-01-12T08:00Z'), end: new Date('2027-01-12T10:00Z') }, {}],
    ['a shift in 61 days', { start: new Date('2027-03-15T08:00Z'), end: new Date('2027-03-15T10:00Z') }, {}],
  ])('exclude %s', async (_name, shiftFields, signupFields) => {
    const { group, volunteer } = await createSignup(shiftFields, signupFields);
    expect(await fetchEvents(group, volunteer)).toEqual([]);
  });
});
