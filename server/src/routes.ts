import { animalRoutes } from './features/animals/routes.ts';
import { archiveRoutes } from './features/archive/routes.ts';
import { assistantRoutes } from './features/assistant/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { calendarRoutes } from './features/calendar/routes.ts';
import { completionRoutes } from './features/completions/routes.ts';
import { documentRoutes } from './features/documents/routes.ts';
import { exportRoutes } from './features/exports/routes.ts';
import { groupRoutes } from './features/groups/routes.ts';
import { healthEntryRoutes } from './features/health/routes.ts';
import { historyRoutes } from './features/history/routes.ts';
import { importRoutes } from './features/imports/routes.ts';
import { inviteRoutes } from './features/invites/routes.ts';
import { memberRoutes } from './features/members/routes.ts';
import { noteRoutes } from './features/notes/routes.ts';
import { photoRoutes } from './features/photos/routes.ts';
import { privacyRoutes } from './features/privacy/routes.ts';
import { routineRoutes } from './features/routines/routes.ts';
import { shiftRoutes } from './features/shifts/routes.ts';
import { statusRoutes } from './features/status/routes.ts';
import { syncRoutes } from './features/sync/routes.ts';
import { userRoutes } from './features/users/routes.ts';
import { volunteerRoutes } from './features/volunteers/routes.ts';
import type { Route } from './http/route.ts';

export const ROUTES: Route[] = [
  ...statusRoutes,
  ...privacyRoutes,
  ...authRoutes,
  ...userRoutes,
  ...groupRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...syncRoutes,
  ...archiveRoutes,
  ...animalRoutes,
  ...historyRoutes,
  ...noteRoutes,
  ...photoRoutes,
  ...healthEntryRoutes,
  ...documentRoutes,
  ...routineRoutes,
  ...completionRoutes,
  ...calendarRoutes,
  ...shiftRoutes,
  ...volunteerRoutes,
  ...assistantRoutes,
  ...importRoutes,
  ...exportRoutes,
];
