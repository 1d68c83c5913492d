import type { DateString } from '@domain/dates';
import { formatInviteCode } from '@domain/inviteCodes';
import type { Role } from '@domain/records';
import { ROLE_PHRASES } from '@/features/groups/groupLabels';
import type { ApiSchemas } from '@/services/api/client';
import { formatFullDate, formatRelativeDay, formatTime } from '@/utils/dateFormat';
import { toDeviceLocalTime } from '@/utils/deviceTime';

export type Invite = ApiSchemas['Invite'];

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Can do everything, including managing members and deleting the group.',
  coordinator: 'Can do what an editor does, run shifts, and invite, approve and remove volunteers.',
  editor: 'Can check off care, and add and change animals, routines and health records.',
  viewer: "Can see every record and the schedule, but can't change or check off anything.",
  volunteer: "Once approved, can sign up for shifts and see the animals, but can't change their records.",
};

export const MEMBER_ERROR_MESSAGES = {
  not_found: 'This person is no longer in the group.',
  member_inactive: 'This person is no longer in the group.',
};

/** "Sam Lee" gives "SL". `Array.from` keeps a surrogate pair together. */
export function getInitials(displayName: string): string {
  const words = displayName.split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** "Expires Sun 17 Jan", or "Expires today at 09:30". */
export function describeExpiry({ expiresAt }: Invite, today: DateString, timezone: string): string {
  const { date, timeOfDay } = toDeviceLocalTime(expiresAt, timezone);
  return `Expires ${date === today ? `today at ${formatTime(timeOfDay)}` : formatRelativeDay(date, today)}`;
}

export function buildInviteMessage(invite: Invite, groupName: string, timezone: string): string {
  const expiryDate = formatFullDate(toDeviceLocalTime(invite.expiresAt, timezone).date);
  return (
    `Join ${groupName} on Tendfold as ${ROLE_PHRASES[invite.role]}. ` +
    `Open the app, choose "Join with a code" and enter ${formatInviteCode(invite.code)}. ` +
    `The code expires on ${expiryDate}.`
  );
}
