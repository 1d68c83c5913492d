import { literal } from 'sequelize';
import { z } from 'zod';

import { listManageableRoles } from '../../domain/permissions.ts';
import type { Membership } from '../../domain/records/index.ts';
import { MEMBERSHIP_STATUSES, ROLES } from '../../domain/records/index.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { MembershipModel } from '../groups/model.ts';
import type { RecordSource } from '../sync/recordSource.ts';

export const membershipSource: RecordSource<Membership> = {
  model: MembershipModel,
  schema: z
    .object({
      id: idSchema,
      userId: idSchema,
      role: z.enum(ROLES),
      status: z.enum(MEMBERSHIP_STATUSES),
      joinedAt: timestampSchema,
      displayName: z.string(),
      email: z.string().nullable(),
    })
    .meta({ id: 'Membership' }),
  computedFields: {
    displayName: literal('(SELECT display_name FROM users WHERE users.id = user_id)'),
    email: literal('(SELECT email FROM users WHERE users.id = user_id)'),
  },
  redact(membership, { role, groupType }) {
    const isManaged = role === 'owner' || listManageableRoles(role, groupType).includes(membership.role);
    const isApplicant = membership.status === 'pending' || membership.status === 'rejected';
    if (isApplicant && !isManaged) return null;
    return isManaged && membership.status !== 'removed' ? membership : { ...membership, email: null };
  },
};
