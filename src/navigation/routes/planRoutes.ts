import type { RouteTable } from './RouteTable';

export type PlanRouteParams = Record<never, never>;

export const planRoutes: RouteTable<PlanRouteParams> = {};
