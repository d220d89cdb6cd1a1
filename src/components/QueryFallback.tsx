import type { AppError } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { useTheme } from '../theme';
import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: { data: unknown; error: AppError | null; refetch(): unknown };
}

/** Explains why `query` has no data to show: loading, offline and not cached, missing or not allowed, or failed. */
export function QueryFallback({ query: { data, error, refetch } }: QueryFallbackProps) {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const { colors } = useTheme();

  if (data === null || error?.reason === 'not_allowed') {
    return <EmptyState icon="lock-outline" title={t('notAllowed.title')} message={t('notAllowed.message')} />;
  }
  if (!error)
    return <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} style={styles.spinner} />;
  if (error.reason === 'offline') {
    return <EmptyState icon="cloud-off-outline" title={t('notCached.title')} message={t('notCached.message')} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed')}
      message={translateError(error)}
      action={{ label: t('actions.retry'), onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 40 } });
