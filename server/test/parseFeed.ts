import ICAL from 'ical.js';

/** Parses an iCalendar feed with a library independent of the one that wrote it. */
export function parseFeed(text) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, startDate, endDate } = new ICAL.Event(component);
    return { uid, summary, description, start: startDate.toString(), end: endDate.toString() };
  });
}
