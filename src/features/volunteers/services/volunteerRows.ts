import type { Membership } from '@domain/records';

type RowType = 'applicant' | 'volunteer';

export type VolunteerRow =
  | { type: 'heading'; key: string; title: string }
  | { type: RowType; key: string; membership: Membership; isFirst: boolean; isLast: boolean };

function buildSection(name: string, title: string, type: RowType, memberships: Membership[]): VolunteerRow[] {
  if (memberships.length === 0) return [];
  return [
    { type: 'heading', key: name, title },
    ...memberships.map((membership, index) => ({
      type,
      key: `${name}/${membership.id}`,
      membership,
      isFirst: index === 0,
      isLast: index === memberships.length - 1,
    })),
  ];
}

/** The memberships in `justApprovedIds` keep their applicant row, so that a double tap cannot approve the next applicant. */
export function buildVolunteerRows(
  volunteers: readonly Membership[],
  justApprovedIds: readonly string[],
): VolunteerRow[] {
  const pending = volunteers.filter(({ status }) => status === 'pending');
  const approved = volunteers.filter(({ status }) => status === 'active');
  const rejected = volunteers.filter(({ status }) => status === 'rejected');
  const applicants = volunteers.filter(
    ({ id, status }) => status === 'pending' || (status === 'active' && justApprovedIds.includes(id)),
  );
  const applicantsTitle = pending.length > 0 ? `To approve · ${pending.length}` : 'Just approved';
  return [
    ...buildSection('pending', applicantsTitle, 'applicant', applicants),
    ...buildSection('approved', `Approved · ${approved.length}`, 'volunteer', approved),
    ...buildSection('rejected', `Rejected · ${rejected.length}`, 'applicant', rejected),
  ];
}
