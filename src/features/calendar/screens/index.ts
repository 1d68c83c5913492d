import { CalendarFeedScreen } from './CalendarFeedScreen';

export const calendarScreens = { CalendarFeed: CalendarFeedScreen };
