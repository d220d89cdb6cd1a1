import { CenteredScreen } from '../../components/CenteredScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { SignOutButton } from '../../components/account/SignOutButton';
import type { QueryState } from '../../offline/cache/useCachedQuery';

/** Every launch passes through this screen, so it offers sign-out only once `query` has failed or timed out. */
export function PracticeLoadingScreen({ query }: { query: QueryState<unknown> }) {
  const hasFailed = query.error !== null || query.data === null;
  return (
    <CenteredScreen footer={hasFailed && <SignOutButton />}>
      <QueryFallback query={query} />
    </CenteredScreen>
  );
}
