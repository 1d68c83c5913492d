import { listActiveMembers, searchMembers } from './memberList';

const members = [
  { id: '1', displayName: 'Zoë', role: 'editor', status: 'active', email: null },
  { id: '2', displayName: 'Ben', role: 'viewer', status: 'active', email: 'sitter@tendfold.test' },
  { id: '3', displayName: 'Mei', role: 'volunteer', status: 'pending', email: null },
  { id: '4', displayName: 'Tom', role: 'owner', status: 'active', email: null },
  { id: '5', displayName: 'Ann', role: 'editor', status: 'active', email: null },
  { id: '6', displayName: 'Kit', role: 'editor', status: 'removed', email: null },
];
const activeMembers = listActiveMembers(new Map(members.map((member) => [member.id, member])));
const listNames = (list) => list.map(({ displayName }) => displayName);

test('lists active members by role, then by name', () => {
  expect(listNames(activeMembers)).toEqual(['Tom', 'Ann', 'Zoë', 'Ben']);
});

test.each([
  ['zoe', ['Zoë']],
  ['SITTER', ['Ben']],
  ['editor', ['Ann', 'Zoë']],
])('the query %j finds %j', (query, expectedNames) => {
  expect(listNames(searchMembers(activeMembers, query))).toEqual(expectedNames);
});
