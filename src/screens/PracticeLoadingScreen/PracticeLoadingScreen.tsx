// SKELETON
export function PracticeLoadingScreen(_props: {
  query: import('../../offline/cache/useCachedQuery').QueryState<unknown>;
}) {
  return null;
}
