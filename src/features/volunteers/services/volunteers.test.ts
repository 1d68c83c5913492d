import { countAttendanceByUser, listVolunteerSignups } from './volunteers';

const NOW = new Date('2027-01-13T12:00:00Z');
const PAST = '2027-01-12T10:00:00.000Z';
const FUTURE = '2027-01-14T10:00:00.000Z';

test.each([
  [{ end: PAST }, { attendance: 'attended' }, [1, 0, 0]],
  [{ end: PAST }, { submittedAt: PAST }, [1, 0, 0]],
  [{ end: PAST }, { submittedAt: PAST, attendance: 'noShow' }, [0, 1, 0]],
  [{ end: PAST }, {}, [0, 0, 0]],
  [{ end: FUTURE }, {}, [0, 0, 1]],
])('shift %j with signup %j counts %j attended, no-show and upcoming', (shift, signup, expectedCounts) => {
  const rosters = [{ shift, signups: [{ userId: 'tom', ...signup }] }];
  const { attendedCount, noShowCount, upcomingCount } = countAttendanceByUser(rosters, NOW).get('tom');
  expect([attendedCount, noShowCount, upcomingCount]).toEqual(expectedCounts);
});

test('a cancelled shift is not counted', () => {
  const rosters = [{ shift: { end: FUTURE, cancelledAt: PAST }, signups: [{ userId: 'tom' }] }];
  expect(countAttendanceByUser(rosters, NOW).size).toBe(0);
});

test("a volunteer's next shift is listed first, and past shifts follow from the latest", () => {
  const rosters = ['11', '12', '14', '15'].map((day) => ({
    shift: { id: day, end: `2027-01-${day}T10:00:00.000Z` },
    signups: [{ userId: 'tom' }],
  }));
  expect(listVolunteerSignups(rosters, 'tom', NOW).map(({ shift }) => shift.id)).toEqual([
    '14',
    '15',
    '12',
    '11',
  ]);
});
