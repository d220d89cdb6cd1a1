import type { RouteTable } from './RouteTable';

export type MeasurementRouteParams = Record<never, never>;

export const measurementRoutes: RouteTable<MeasurementRouteParams> = {};
