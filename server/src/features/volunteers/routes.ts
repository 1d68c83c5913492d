import type { Route } from '../../http/route.ts';

export const volunteerRoutes: Route[] = [];
