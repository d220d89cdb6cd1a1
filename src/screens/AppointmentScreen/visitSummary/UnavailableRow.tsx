import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../../offline/cache/useCachedQuery';
import { SummaryRow } from './SummaryRow';

/** Explains why `query` has no data, so that a missing part is never read as an empty one. */
export function UnavailableRow({ caption, query }: { caption: string; query: QueryState<unknown> }) {
  const { t } = useTranslation();

  if (!query.error) return <SummaryRow caption={caption} icon="timer-sand" placeholder={t('loading')} />;
  if (query.error.reason === 'offline') {
    return <SummaryRow caption={caption} icon="cloud-off-outline" placeholder={t('notCached.title')} />;
  }
  return (
    <SummaryRow
      caption={caption}
      icon="alert-circle-outline"
      placeholder={[t('loadFailed'), t('actions.retry')].join(' · ')}
      trailingIcon="refresh"
      onPress={query.refetch}
    />
  );
}
