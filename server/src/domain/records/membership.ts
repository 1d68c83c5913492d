import type { Timestamp } from '../dates.ts';

export const GROUP_TYPES = ['household', 'farm', 'rescue'] as const;
export const ROLES = ['owner', 'coordinator', 'editor', 'viewer', 'volunteer'] as const;
export const MEMBERSHIP_STATUSES = ['pending', 'active', 'rejected', 'removed'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type GroupType = (typeof GROUP_TYPES)[number];
export type Role = (typeof ROLES)[number];
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export type Membership = {
  id: string;
  userId: string;
  role: Role;
  status: MembershipStatus;
  joinedAt: Timestamp;
  displayName: string;
  /** Null unless the reader manages this member. */
  email: string | null;
};

export const FORMER_MEMBER_NAME = 'Former member';
