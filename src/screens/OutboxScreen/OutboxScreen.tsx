import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOutboxSelector } from '../../hooks/outbox';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { DiscardItemButton } from './DiscardItemButton';
import { OutboxItemCard } from './OutboxItemCard';

export function OutboxScreen() {
  const { t } = useTranslation(['offline', 'errors']);
  const { cache } = useSession();
  const items = useOutboxSelector((allItems) => allItems);
  const { unreadableIds, storageError } = useSyncStatus();

  // Leaving acknowledges the storage error. A later failure reports it again.
  useEffect(() => () => cache.storageError.set(null), [cache]);

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenContent>
        <ErrorNotice error={storageError} />
        {unreadableIds.map((id) => (
          <Card key={id} stripeTone="danger">
            <AppText variant="bodyStrong">{t('unreadable')}</AppText>
            <AppText variant="secondary">{t('errors:storage_unreadable')}</AppText>
            <DiscardItemButton itemId={id} />
          </Card>
        ))}
        {items.map((item) => (
          <OutboxItemCard key={item.id} item={item} />
        ))}
        {items.length + unreadableIds.length === 0 && (
          <EmptyState icon="cloud-check-outline" title={t('empty.title')} message={t('empty.message')} />
        )}
      </ScreenContent>
    </Screen>
  );
}
