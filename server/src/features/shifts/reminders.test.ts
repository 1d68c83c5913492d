import { describe, expect, test, vi } from 'vitest';

import { addMember, fetchRecords, writeDirectly } from '../../../test/factories.ts';
import { createShift, createSignup, createSignupScenario } from '../../../test/shiftFactories.ts';
import { dependencies, setNow, smtpSink } from '../../../test/testServer.ts';
import { cancelFutureSignups } from './memberExit.ts';

const NEW_PERIOD = { start: '2027-01-16T14:00:00Z', end: '2027-01-16T16:00:00Z' };
const MAIL_POLL_OPTIONS = { timeout: 10_000 };

const fetchPushMessages = async (user) => (await user.client.get('/me').expect(200)).body.pushMessages;
const fetchPushTitles = async (user) => (await fetchPushMessages(user)).map(({ title }) => title);
const fetchDeliveryTimes = async (user) => (await fetchPushMessages(user)).map(({ deliverAt }) => deliverAt);
const listMailSubjects = (user) => smtpSink.listMessages(user.email).map(({ subject }) => subject);

describe('signing up', () => {
  test("schedules reminders 24 and 2 hours before the start, in the volunteer's time zone", async () => {
    const { group, shift, volunteer } = await createSignupScenario({}, { timezone: 'Europe/Berlin' });
    const common = {
      body: 'Harbour Rescue · Friday 15 January, 10:00–12:00',
      groupId: group.id,
      shiftId: shift.id,
    };
    expect(await fetchPushMessages(volunteer)).toMatchObject([
      { ...common, title: 'Morning care starts in 24 hours', deliverAt: '2027-01-14T09:00:00.000Z' },
      { ...common, title: 'Morning care starts in 2 hours', deliverAt: '2027-01-15T07:00:00.000Z' },
    ]);
  });

  test('omits a reminder whose time has passed', async () => {
    setNow('2027-01-14T20:00:00Z');
    const { volunteer } = await createSignupScenario();
    expect(await fetchPushTitles(volunteer)).toEqual(['Morning care starts in 2 hours']);
  });

  test('names both days of a shift across midnight', async () => {
    const { volunteer } = await createSignupScenario({
      start: '2027-01-15T22:00:00Z',
      end: '2027-01-16T06:00:00Z',
    });
    const [{ body }] = await fetchPushMessages(volunteer);
    expect(body).toBe('Harbour Rescue · Friday 15 January, 22:00 to Saturday 16 January, 06:00');
  });

  test('counts elapsed hours across a daylight saving change', async () => {
    const period = { start: '2027-03-28T04:00:00+02:00', end: '2027-03-28T08:00:00+02:00' };
    const { volunteer } = await createSignupScenario(period, { timezone: 'Europe/Berlin' });
    expect(await fetchDeliveryTimes(volunteer)).toEqual([
      '2027-03-27T02:00:00.000Z',
      '2027-03-28T00:00:00.000Z',
    ]);
  });
});

describe('editing a shift', () => {
  test('a move replaces the reminders and pushes the change', async () => {
    const { group, shift, volunteer } = await createSignupScenario();
    await group.owner.client.patch(`/shifts/${shift.id}`).send(NEW_PERIOD).expect(200);
    expect(await fetchPushMessages(volunteer)).toMatchObject([
      { title: 'Morning care has moved' },
      { deliverAt: '2027-01-15T14:00:00.000Z' },
      { deliverAt: '2027-01-16T12:00:00.000Z' },
    ]);
  });

  test("a volunteer's cancellation after a move leaves the other volunteer's messages", async () => {
    const { group, shift, volunteer, signupId } = await createSignupScenario();
    const otherVolunteer = await addMember(group, 'volunteer');
    await createSignup(otherVolunteer, shift);
    await group.owner.client.patch(`/shifts/${shift.id}`).send(NEW_PERIOD).expect(200);
    await volunteer.client.post(`/signups/${signupId}/cancel`).expect(200);
    expect(await fetchPushMessages(volunteer)).toHaveLength(0);
    expect(await fetchPushMessages(otherVolunteer)).toHaveLength(3);
  });

  test('a move e-mails the new and the previous time', async () => {
    const { group, shift, volunteer } = await createSignupScenario();
    await group.owner.client.patch(`/shifts/${shift.id}`).send(NEW_PERIOD).expect(200);
    await expect
      .poll(() => smtpSink.listMessages(volunteer.email)[0]?.text, MAIL_POLL_OPTIONS)
      .toContain('now on Saturday 16 January, 14:00–16:00. It was on Friday 15 January, 09:00–11:00');
  });

  test('a new title with the same times renames the reminders and announces nothing', async () => {
    const { group, shift, volunteer } = await createSignupScenario();
    await group.owner.client
      .patch(`/shifts/${shift.id}`)
      .send({ title: 'Kittens', start: shift.start })
      .expect(200);
    expect(await fetchPushTitles(volunteer)).toEqual([
      'Kittens starts in 24 hours',
      'Kittens starts in 2 hours',
    ]);
  });

  test('a refused move leaves the reminders', async () => {
    const { group, shift, volunteer } = await createSignupScenario();
    const previousMessages = await fetchPushMessages(volunteer);
    await group.owner.client.patch(`/shifts/${shift.id}`).send({ start: NEW_PERIOD.start }).expect(422);
    expect(await fetchPushMessages(volunteer)).toEqual(previousMessages);
  });
});

describe('cancelling', () => {
  test('a cancelled shift withdraws the reminders and tells the volunteer', async () => {
    const { group, shift, volunteer } = await createSignupScenario();
    await group.owner.client.post(`/shifts/${shift.id}/cancel`).expect(200);
    expect(await fetchPushTitles(volunteer)).toEqual(['Morning care is cancelled']);
    await expect
      .poll(() => listMailSubjects(volunteer), MAIL_POLL_OPTIONS)
      .toEqual(['Morning care is cancelled']);
  });

  test('a cancellation withdraws the message about an earlier move', async () => {
    const { group, shift, volunteer } = await createSignupScenario();
    await group.owner.client.patch(`/shifts/${shift.id}`).send(NEW_PERIOD).expect(200);
    await group.owner.client.post(`/shifts/${shift.id}/cancel`).expect(200);
    expect(await fetchPushTitles(volunteer)).toEqual(['Morning care is cancelled']);
  });

  test('a removed signup withdraws the reminders and tells the volunteer', async () => {
    const { group, volunteer, signupId } = await createSignupScenario();
    await group.owner.client.post(`/signups/${signupId}/cancel`).expect(200);
    const expectedTitles = ["You've been taken off Morning care"];
    expect(await fetchPushTitles(volunteer)).toEqual(expectedTitles);
    await expect.poll(() => listMailSubjects(volunteer), MAIL_POLL_OPTIONS).toEqual(expectedTitles);
  });

  test("a volunteer's own cancellation withdraws the reminders and is confirmed by e-mail", async () => {
    const { volunteer, signupId } = await createSignupScenario();
    await volunteer.client.post(`/signups/${signupId}/cancel`).expect(200);
    expect(await fetchPushMessages(volunteer)).toEqual([]);
    await expect
      .poll(() => listMailSubjects(volunteer), MAIL_POLL_OPTIONS)
      .toEqual(['You cancelled your sign-up for Morning care']);
  });

  test('a shift that has ended is cancelled without a message', async () => {
    const { group, shift, volunteer } = await createSignupScenario();
    setNow(shift.end);
    await group.owner.client.post(`/shifts/${shift.id}/cancel`).expect(200);
    expect(await fetchPushMessages(volunteer)).toEqual([]);
  });

  test('a failed e-mail does not undo the cancellation', async () => {
    const { group, shift } = await createSignupScenario();
    const sendMail = vi
      .spyOn(dependencies.mailer, 'sendMail')
      .mockRejectedValueOnce(new Error('SMTP is down'));
    await group.owner.client.post(`/shifts/${shift.id}/cancel`).expect(200);
    sendMail.mockRestore();
    expect((await fetchRecords(group)).shifts.get(shift.id).cancelledAt).not.toBeNull();
  });
});

test('cancelFutureSignups removes future signups with their reminders and keeps past ones', async () => {
  const { group, shift, volunteer, signupId } = await createSignupScenario();
  await createSignup(volunteer, await createShift(group, NEW_PERIOD));
  setNow(shift.end);
  await writeDirectly(group, () => cancelFutureSignups(dependencies, group.id, volunteer.id));
  expect([...(await fetchRecords(group)).shiftSignups.keys()]).toEqual([signupId]);
  expect(await fetchPushMessages(volunteer)).toEqual([]);
});
