import type { Membership } from '@sorrel/domain';
import type { RemoteQuery } from '../../api/remoteQuery';

/** Identifies what `membership` may read. It changes with the practice, the role and each permission. */
export function getAccessScope({ practiceId, role, permissions }: Membership): string {
  return [practiceId, role, ...[...permissions].sort()].join(' ');
}

/** Binds the cached result of `query` to `membership`, so that it is never shown under different access. */
export function addAccessScope<Data>(query: RemoteQuery<Data>, membership: Membership): RemoteQuery<Data> {
  return { ...query, key: { ...query.key, accessScope: getAccessScope(membership) } };
}
