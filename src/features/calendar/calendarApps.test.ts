import { CALENDAR_APPS } from './calendarApps';

const FEED_URL = 'https://api.tendfold.test/cal/token.ics';
const WEBCAL_URL = 'webcal://api.tendfold.test/cal/token.ics';

const getParameters = (appId, name) =>
  Object.fromEntries(new URL(CALENDAR_APPS[appId].getSubscribeUrl(FEED_URL, name)).searchParams);

test('Apple Calendar subscribes through webcal', () => {
  expect(CALENDAR_APPS.apple.getSubscribeUrl(FEED_URL, 'Home')).toBe(WEBCAL_URL);
});

test('Google Calendar receives the webcal URL', () => {
  expect(getParameters('google', 'Home')).toEqual({ cid: WEBCAL_URL });
});

test('Outlook receives a group name with punctuation unchanged', () => {
  expect(getParameters('outlook', 'Cats & dogs #1')).toEqual({ url: FEED_URL, name: 'Cats & dogs #1' });
});
