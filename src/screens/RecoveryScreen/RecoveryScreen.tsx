import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Shown after a render error. Reloading opens the session again from storage, outbox included. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="leaf"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.reload'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
