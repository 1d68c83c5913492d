import { z } from 'zod';

import { GROUP_TYPES, MEMBERSHIP_STATUSES, ROLES, WEIGHT_UNITS } from '../../domain/records/index.ts';
import { isValidTimezone } from '../../domain/timezones.ts';
import { idSchema, nameSchema, timeOfDaySchema, timestampSchema } from '../../http/schemas.ts';

const settingsShape = {
  displayName: nameSchema,
  timezone: z.string().max(64).refine(isValidTimezone, 'must be an IANA time zone name'),
  reminderTime: timeOfDaySchema,
  weightUnit: z.enum(WEIGHT_UNITS),
  hasAssistantConsent: z.boolean(),
};

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    isOnboarded: z.boolean().describe('True once the user has confirmed a display name'),
    ...settingsShape,
  })
  .meta({ id: 'User' });

export const userUpdateSchema = z.strictObject(settingsShape).partial().meta({ id: 'UserUpdate' });

export const ownMembershipSchema = z
  .object({
    id: idSchema,
    groupId: idSchema,
    groupName: z.string(),
    groupType: z.enum(GROUP_TYPES),
    role: z.enum(ROLES),
    status: z.enum(MEMBERSHIP_STATUSES),
  })
  .meta({ id: 'OwnMembership' });

const pushMessageSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    deliverAt: timestampSchema,
    groupId: idSchema.nullable(),
    shiftId: idSchema.nullable(),
  })
  .meta({ id: 'PushMessage' });

export const accountSchema = z
  .object({
    user: userSchema,
    memberships: z.array(ownMembershipSchema),
    pushMessages: z.array(pushMessageSchema),
  })
  .meta({ id: 'Account' });

export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
export type OwnMembership = z.infer<typeof ownMembershipSchema>;
export type Account = z.infer<typeof accountSchema>;
