import { groupBy } from '@domain/collections';
import type { DateString } from '@domain/dates';
import type { MonthString } from '@domain/months';
import { getMonth } from '@domain/months';
import type { Completion } from '@domain/records';

import type { HistoryEvent } from './historyEvents';

const KINDS_BY_FILTER = {
  All: null,
  Health: ['healthEntry', 'healthCompletion'],
  Care: ['care'],
  Documents: ['document'],
  Notes: ['note'],
  Archive: ['archived', 'unarchived'],
} satisfies Record<string, HistoryEvent['kind'][] | null>;

export type HistoryFilter = keyof typeof KINDS_BY_FILTER;
export const HISTORY_FILTERS = Object.keys(KINDS_BY_FILTER) as HistoryFilter[];

type CareEvent = HistoryEvent & { completion: Completion };

/** The routine care of one month that no archive period interrupts, newest first. */
export type CareRun = { kind: 'careRun'; key: string; events: CareEvent[] };

export type TimelineItemRow = {
  type: 'item';
  key: string;
  item: HistoryEvent | CareRun;
  /** A completion shown below its expanded run. */
  isNested: boolean;
  isFirst: boolean;
  isLast: boolean;
};
export type TimelineRow = TimelineItemRow | { type: 'month'; key: string; month: MonthString };

type TimelineOptions = {
  filter: HistoryFilter;
  /** Hides earlier events, so that no row later appears above one that is already shown. */
  fromDate: DateString | null;
  expandedRunKeys: readonly string[];
};

export function includesCare(filter: HistoryFilter): boolean {
  return filter === 'All' || filter === 'Care';
}

/** Each run takes the position of its newest completion. A single completion stays an event. */
function collapseCare(month: MonthString, events: HistoryEvent[]): (HistoryEvent | CareRun)[] {
  const items: (HistoryEvent | CareRun)[] = [];
  let run: CareRun | null = null;
  for (const event of events) {
    if (event.kind === 'archived' || event.kind === 'unarchived') run = null;
    if (event.kind !== 'care') {
      items.push(event);
    } else if (run) {
      run.events.push(event);
    } else {
      const runIndex = items.filter(({ kind }) => kind === 'careRun').length;
      run = { kind: 'careRun', key: `${month}/care/${runIndex}`, events: [event] };
      items.push(run);
    }
  }
  return items.flatMap<HistoryEvent | CareRun>((item) =>
    item.kind === 'careRun' && item.events.length === 1 ? item.events : item,
  );
}

/** `events` must be sorted newest first. */
export function buildTimeline(
  events: HistoryEvent[],
  { filter, fromDate, expandedRunKeys }: TimelineOptions,
): TimelineRow[] {
  const kinds: HistoryEvent['kind'][] | null = KINDS_BY_FILTER[filter];
  const visibleEvents = events.filter(
    ({ kind, date }) => (!kinds || kinds.includes(kind)) && (!fromDate || date >= fromDate),
  );
  return [...groupBy(visibleEvents, ({ date }) => getMonth(date))].flatMap(
    ([month, monthEvents]): TimelineRow[] => {
      const rows = collapseCare(month, monthEvents).flatMap((item) => {
        const nestedEvents = item.kind === 'careRun' && expandedRunKeys.includes(item.key) ? item.events : [];
        return [{ item, isNested: false }, ...nestedEvents.map((event) => ({ item: event, isNested: true }))];
      });
      return [
        { type: 'month', key: month, month },
        ...rows.map((row, index): TimelineItemRow => ({
          ...row,
          type: 'item',
          key: row.item.key,
          isFirst: index === 0,
          isLast: index === rows.length - 1,
        })),
      ];
    },
  );
}
