import type { ReactNode } from 'react';

export function CalendarFeedScreen(): ReactNode {
  return null;
}
