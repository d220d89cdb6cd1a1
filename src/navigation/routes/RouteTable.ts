import { hasPermission, type Membership, type Permission } from '@sorrel/domain';
import type { ComponentType } from 'react';

interface RouteDefinition {
  /** A route that is not allowed is not registered, so losing a permission also closes its open screens. */
  isAllowed?(membership: Membership): boolean;
  /** Calls `require`, so that a screen's modules are evaluated when it first opens and not at launch. */
  getComponent(): ComponentType;
}

export type RouteTable<RouteParams> = Record<keyof RouteParams, RouteDefinition>;

export function requirePermission(permission: Permission) {
  return (membership: Membership) => hasPermission(membership, permission);
}

export function listAllowedRoutes<RouteParams>(routes: RouteTable<RouteParams>, membership: Membership) {
  const names = Object.keys(routes) as (keyof RouteParams & string)[];
  return names.filter((name) => routes[name].isAllowed?.(membership) ?? true);
}
