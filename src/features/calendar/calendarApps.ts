export type CalendarAppId = 'apple' | 'google' | 'outlook';

type CalendarApp = {
  label: string;
  subscribeLabel: string;
  /** For a subscription made by hand, with the copied link. */
  steps: string[];
  refreshNote: string;
  getSubscribeUrl: (feedUrl: string, calendarName: string) => string;
};

const toWebcalUrl = (feedUrl: string): string => feedUrl.replace(/^https?:/, 'webcal:');

export const CALENDAR_APPS: Record<CalendarAppId, CalendarApp> = {
  apple: {
    label: 'Apple',
    subscribeLabel: 'Subscribe in Apple Calendar',
    steps: [
      'In Calendar, tap Calendars, then Add Calendar.',
      'Choose Add Subscription Calendar.',
      'Paste your link and subscribe.',
    ],
    refreshNote: 'Apple Calendar can take an hour or more to show a change.',
    getSubscribeUrl: toWebcalUrl,
  },
  google: {
    label: 'Google',
    subscribeLabel: 'Subscribe in Google Calendar',
    steps: [
      'Open Google Calendar on a computer.',
      'Beside Other calendars, choose +, then From URL.',
      "Paste your link. Then turn on Sync for it in the phone app's settings.",
    ],
    refreshNote: 'Google Calendar can take up to a day to show a change.',
    getSubscribeUrl: (feedUrl) =>
      `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(toWebcalUrl(feedUrl))}`,
  },
  outlook: {
    label: 'Outlook',
    subscribeLabel: 'Subscribe in Outlook',
    steps: [
      'Open your calendar in Outlook on the web.',
      'Choose Add calendar, then Subscribe from web.',
      'Paste your link and choose Import.',
    ],
    refreshNote: 'Outlook can take up to a day to show a change.',
    getSubscribeUrl: (feedUrl, calendarName) =>
      `https://outlook.live.com/calendar/0/addfromweb?url=${encodeURIComponent(feedUrl)}&name=${encodeURIComponent(calendarName)}`,
  },
};
