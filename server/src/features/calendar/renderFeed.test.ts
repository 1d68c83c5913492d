import { afterEach, expect, test, vi } from 'vitest';

import { parseFeed } from '../../../test/parseFeed.ts';
import { RecordBuilder } from '../../../test/recordBuilders.ts';
import { addDays } from '../../domain/dates.ts';
import { renderFeed } from './renderFeed.ts';

const TODAY = '2027-03-12';
const MEGABYTE = 1_000_000;

function renderRecords({ records }, overrides = {}) {
  const source = { groupId: 'group', groupName: 'Home', records, today: TODAY, timezone: 'UTC' };
  return renderFeed({ ...source, ...overrides }, new Date(`${TODAY}T12:00:00Z`));
}

const listEvents = (builder, overrides?) => parseFeed(renderRecords(builder, overrides));

function createDailyRoutine(settings = {}) {
  const builder = new RecordBuilder();
  const animal = builder.addAnimal();
  return { builder, animal, routine: builder.addRoutine([animal], { startDate: TODAY, ...settings }) };
}

const addHerd = (builder, animalCount, name = 'Hen') =>
  Array.from({ length: animalCount }, (_, index) => builder.addAnimal({ name: `${name} ${index + 1}` }));

afterEach(() => vi.unstubAllEnvs());

test('a daily routine has one event from today to 60 days ahead', () => {
  const events = listEvents(createDailyRoutine({ startDate: '2027-01-01' }).builder);
  expect(events).toHaveLength(61);
  expect(events.at(0)).toMatchObject({ summary: 'Feed: Pip', start: '2027-03-12T08:00:00Z' });
  expect(events.at(-1).start).toBe('2027-05-11T08:00:00Z');
});

test('08:00 in New York follows the daylight saving change', () => {
  const events = listEvents(createDailyRoutine().builder, { timezone: 'America/New_York' });
  expect(events.slice(1, 3).map(({ start }) => start)).toEqual([
    '2027-03-13T13:00:00Z',
    '2027-03-14T12:00:00Z',
  ]);
});

test('animals on one routine share an event that lists them', () => {
  const builder = new RecordBuilder();
  builder.addRoutine(addHerd(builder, 4), { startDate: TODAY, endDate: TODAY });
  expect(listEvents(builder)).toMatchObject([
    { summary: 'Feed: 4 animals', description: 'For Hen 1, Hen 2, Hen 3 and Hen 4.' },
  ]);
});

test('a health due date is an all-day event with an exclusive end', () => {
  const builder = new RecordBuilder();
  builder.addHealthEntry(builder.addAnimal(), { date: '2026-03-31', nextDueDate: '2027-03-31' });
  expect(listEvents(builder)).toMatchObject([
    { summary: 'Rabies due: Pip', start: '2027-03-31', end: '2027-04-01' },
  ]);
});

test.each(['Feed; hay, oats \\ "bran": 2', 'Line one\nEND:VEVENT\nLine two', '🐐🥕'.repeat(28)])(
  'the title %j is parsed back unchanged',
  (title) => {
    const { builder } = createDailyRoutine({ title, endDate: TODAY });
    expect(listEvents(builder).map(({ summary }) => summary)).toEqual([`${title}: Pip`]);
  },
);

test('line breaks in the group name add no event', () => {
  const groupName = 'Home\r\nBEGIN:VEVENT\r\nEND:VEVENT\r\nX-A:';
  expect(listEvents(new RecordBuilder(), { groupName })).toEqual([]);
});

test('the feed is identical under three server time zones', () => {
  const { builder, animal } = createDailyRoutine();
  builder.addRoutine([animal], { startDate: '2027-01-31', recurrence: 'monthly' });
  builder.addHealthEntry(animal, { date: '2026-03-28', nextDueDate: '2027-03-28' });
  const results = ['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'].map((serverTimezone) => {
    vi.stubEnv('TZ', serverTimezone);
    // A copy bypasses the domain's memoized results.
    const feed = renderRecords(structuredClone(builder), { timezone: 'Europe/Berlin' });
    return { feed, utcOffset: new Date(TODAY).getTimezoneOffset() };
  });
  expect(new Set(results.map(({ utcOffset }) => utcOffset)).size).toBe(3);
  expect(new Set(results.map(({ feed }) => feed)).size).toBe(1);
});

test('an event keeps its UID when the routine is renamed and the day advances', () => {
  const { builder, routine } = createDailyRoutine();
  const expectedUid = listEvents(builder)[1].uid;
  builder.updateRoutine(routine, TODAY, { title: 'Breakfast' });
  expect(listEvents(builder, { today: addDays(TODAY, 1) })[0]).toMatchObject({
    uid: expectedUid,
    summary: 'Breakfast: Pip',
  });
});

test('an archived animal has no events', () => {
  const { builder, animal } = createDailyRoutine();
  builder.addHealthEntry(animal, { date: TODAY, nextDueDate: '2027-03-31' });
  builder.addArchivePeriod(animal, { startDate: TODAY });
  expect(listEvents(builder)).toEqual([]);
});

test('a paused routine has no events', () => {
  const { builder, routine } = createDailyRoutine();
  builder.updateRoutine(routine, TODAY, { active: false });
  expect(listEvents(builder)).toEqual([]);
});

test('notes, instructions and doses stay out of the feed', () => {
  const { builder, animal } = createDailyRoutine({ instructions: 'Private' });
  builder.addHealthEntry(animal, { date: TODAY, nextDueDate: TODAY, notes: 'Private', dose: 'Private' });
  expect(renderRecords(builder)).not.toContain('Private');
});

test('the feed of a 500-animal farm is complete and under 1 MB', () => {
  const builder = new RecordBuilder();
  const animals = addHerd(builder, 500);
  for (const title of ['Feed', 'Water']) builder.addRoutine(animals, { startDate: TODAY, title });
  for (const [index, animal] of animals.entries()) {
    for (const title of ['Rabies', 'Tetanus', 'Clostridial'])
      builder.addHealthEntry(animal, { title, date: TODAY, nextDueDate: addDays(TODAY, index % 60) });
  }
  const feed = renderRecords(builder);
  expect(Buffer.byteLength(feed)).toBeLessThan(MEGABYTE);
  expect(new Set(parseFeed(feed).map(({ uid }) => uid)).size).toBe(2 * 61 + 3 * 60);
});

test('a schedule of more than 1,000 events ends with a notice on the first incomplete day', () => {
  const { builder, animal } = createDailyRoutine();
  for (let index = 0; index < 19; index++) builder.addRoutine([animal], { startDate: TODAY });
  expect(listEvents(builder).slice(1_000)).toMatchObject([
    { summary: 'More care is scheduled in Tendfold', start: addDays(TODAY, 50) },
  ]);
});

test('long names do not take the feed past 1 MB', () => {
  const builder = new RecordBuilder();
  const animals = addHerd(builder, 30, '猫'.repeat(56));
  for (let index = 0; index < 5; index++) builder.addRoutine(animals, { startDate: TODAY });
  expect(Buffer.byteLength(renderRecords(builder))).toBeLessThan(MEGABYTE);
});
