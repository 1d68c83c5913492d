import { createGroupRecords } from '@domain/groupRecords';

import { listRosters } from './rosters';
import { getShiftAction, isCancellationClosed } from './shiftState';
import { filterRosters, listRostersOn } from './shiftViews';

const SHIFT = {
  id: 'night',
  start: '2027-01-15T22:00:00.000Z',
  end: '2027-01-16T06:00:00.000Z',
  slotsNeeded: 2,
  checklist: ['Feed'],
  cancelledAt: null,
};
const SIGNUP = {
  id: 'signup',
  shiftId: SHIFT.id,
  userId: 'tom',
  cancelledAt: null,
  attendance: null,
  submittedAt: null,
};

const rosters = listRosters(createGroupRecords({ shifts: [SHIFT], shiftSignups: [SIGNUP] }));
const buildContext = (now, fields = {}) => ({
  userId: 'tom',
  now: new Date(now),
  canJoin: true,
  canCoordinate: false,
  ...fields,
});

test.each([
  ['2027-01-15T20:00:00.000Z', 'cancel'],
  ['2027-01-15T20:00:00.001Z', 'run'],
])('at %s, the action on an own shift at 22:00 is %s', (now, expectedAction) => {
  expect(getShiftAction(rosters[0], buildContext(now))).toBe(expectedAction);
});

test.each([
  ['2027-01-15T21:59:59.999Z', true],
  ['2027-01-15T22:00:00.000Z', false],
])('at %s, a shift at 22:00 explains that cancelling has closed: %s', (now, isExplained) => {
  expect(isCancellationClosed(rosters[0], buildContext(now))).toBe(isExplained);
});

test('a viewer has no action on an open shift', () => {
  expect(getShiftAction(rosters[0], buildContext(SHIFT.start, { userId: 'jo', canJoin: false }))).toBeNull();
});

test.each([
  ['2027-01-16T05:59:59.999Z', [1, 0]],
  ['2027-01-16T06:00:00.000Z', [0, 1]],
])('at %s, the unfilled and attendance lists have the lengths %j', (now, expectedLengths) => {
  const { unfilled, attendance } = filterRosters(rosters, buildContext(now, { canCoordinate: true }));
  expect([unfilled.length, attendance.length]).toEqual(expectedLengths);
});

test.each([
  ['2027-01-22T06:00:00Z', 1],
  ['2027-01-23T06:00:00Z', 0],
])('at %s, %i own shifts await a checklist', (now, expectedCount) => {
  expect(filterRosters(rosters, buildContext(now)).own).toHaveLength(expectedCount);
});

test.each([
  ['UTC', '2027-01-15'],
  ['Pacific/Auckland', '2027-01-16'],
])('in %s, a night shift is listed on %s only', (timezone, expectedDate) => {
  const localDay = { today: '2027-01-13', timezone };
  const dates = ['2027-01-14', '2027-01-15', '2027-01-16', '2027-01-17'];
  expect(dates.filter((date) => listRostersOn(rosters, date, localDay).length > 0)).toEqual([expectedDate]);
});
