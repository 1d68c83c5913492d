import type { RecordMap } from '@domain/groupRecords';
import { memoize } from '@domain/memoize';
import type { Membership } from '@domain/records';
import { ROLES } from '@domain/records';
import { compareNames, normalizeText } from '@domain/text';

/** Ordered by role, from the owner down, and then by name. */
export const listActiveMembers = memoize((memberships: RecordMap<Membership>): readonly Membership[] =>
  [...memberships.values()]
    .filter(({ status }) => status === 'active')
    .sort(
      (first, second) =>
        ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
        compareNames(first.displayName, second.displayName),
    ),
);

export function searchMembers(members: readonly Membership[], query: string): readonly Membership[] {
  const normalizedQuery = normalizeText(query);
  return members.filter(({ displayName, email, role }) =>
    normalizeText(`${displayName} ${email ?? ''} ${role}`).includes(normalizedQuery),
  );
}

export function countApplicants(memberships: RecordMap<Membership>): number {
  return [...memberships.values()].filter(({ status }) => status === 'pending').length;
}
