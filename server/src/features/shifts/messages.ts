import { getShiftTitle } from '../../domain/shifts.ts';
import type { ShiftModel } from './model.ts';

type ShiftPeriod = Pick<ShiftModel, 'start' | 'end'>;

export type ShiftChange =
  | { type: 'shiftMoved'; previousPeriod: ShiftPeriod }
  | { type: 'shiftCancelled' | 'signupCancelled' | 'signupRemoved' };

export type MessageSubject = { shift: ShiftModel; groupName: string; timezone: string };
type Message = { title: string; body: string };

/** "Thursday 14 January, 08:00–10:00" */
function formatPeriod({ start, end }: ShiftPeriod, timeZone: string): string {
  const dayFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  const [startDay, endDay] = [dayFormat.format(start), dayFormat.format(end)];
  const separator = startDay === endDay ? '–' : ` to ${endDay}, `;
  return `${startDay}, ${timeFormat.format(start)}${separator}${timeFormat.format(end)}`;
}

export function buildReminder({ shift, groupName, timezone }: MessageSubject, leadHours: number): Message {
  return {
    title: `${getShiftTitle(shift)} starts in ${leadHours} hours`,
    body: `${groupName} · ${formatPeriod(shift, timezone)}`,
  };
}

export function buildChangeMessage(
  { shift, groupName, timezone }: MessageSubject,
  change: ShiftChange,
): Message {
  const title = getShiftTitle(shift);
  const period = formatPeriod(shift, timezone);
  switch (change.type) {
    case 'shiftMoved':
      return {
        title: `${title} has moved`,
        body: `Your shift at ${groupName} is now on ${period}. It was on ${formatPeriod(change.previousPeriod, timezone)}. You're still signed up.`,
      };
    case 'shiftCancelled':
      return {
        title: `${title} is cancelled`,
        body: `${groupName} has cancelled your shift on ${period}. You don't need to come in.`,
      };
    case 'signupCancelled':
      return {
        title: `You cancelled your sign-up for ${title}`,
        body: `You're no longer on the shift at ${groupName} on ${period}.`,
      };
    case 'signupRemoved':
      return {
        title: `You've been taken off ${title}`,
        body: `A coordinator at ${groupName} has taken you off the shift on ${period}. You don't need to come in.`,
      };
  }
}
