import type { RouteTable } from './RouteTable';

export type CommunityRouteParams = Record<never, never>;

export const communityRoutes: RouteTable<CommunityRouteParams> = {};
