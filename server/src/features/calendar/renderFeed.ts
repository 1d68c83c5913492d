import createCalendar, { escape as escapeText, ICalEventTransparency } from 'ical-generator';

import { toLocalTime } from '../../domain/timezones.ts';
import type { FeedEvent, FeedSource } from './feedEvents.ts';
import { generateFeedEvents, getAllDayRange } from './feedEvents.ts';

// Google Calendar drops events from a feed above about 1,100 events or 1 MB.
const MAX_EVENT_COUNT = 1_000;
const MAX_FEED_BYTES = 900_000;
/** An upper bound on an event's properties other than its text. */
const EVENT_OVERHEAD_BYTES = 320;
const REFRESH_INTERVAL_SECONDS = 3_600;

function buildTruncationNotice(firstOmittedEvent: FeedEvent, { groupId, timezone }: FeedSource): FeedEvent {
  const { date } = toLocalTime(firstOmittedEvent.start, firstOmittedEvent.isAllDay ? 'UTC' : timezone);
  return {
    id: `${groupId}_truncated`,
    summary: 'More care is scheduled in Tendfold',
    description: 'This calendar is full. Open Tendfold for the complete schedule.',
    ...getAllDayRange(date),
  };
}

function listEventsWithinLimits(source: FeedSource): FeedEvent[] {
  const events: FeedEvent[] = [];
  let byteCount = 0;
  for (const event of generateFeedEvents(source)) {
    byteCount +=
      EVENT_OVERHEAD_BYTES + Buffer.byteLength(escapeText(event.summary + event.description, false));
    if (events.length === MAX_EVENT_COUNT || byteCount > MAX_FEED_BYTES)
      return [...events, buildTruncationNotice(event, source)];
    events.push(event);
  }
  return events;
}

/** Writes every time in UTC, so the output does not depend on the server's time zone. */
export function renderFeed(source: FeedSource, now: Date): string {
  return createCalendar({
    prodId: { company: 'Tendfold', product: 'Care schedule' },
    // ical-generator escapes event text, but not the calendar's name.
    name: escapeText(`${source.groupName} (Tendfold)`, false),
    ttl: REFRESH_INTERVAL_SECONDS,
    events: listEventsWithinLimits(source).map(({ id, isAllDay, isBusy, ...event }) => ({
      ...event,
      id: `${id}@tendfold`,
      allDay: isAllDay,
      transparency: isBusy ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
      stamp: now,
    })),
  }).toString();
}
