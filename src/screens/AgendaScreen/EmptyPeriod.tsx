import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { useStyles } from './styles';
import type { AgendaPeriod } from './useAgendaSelection';

/** Below this window height, at the normal text size, the floating buttons would cover part of an `EmptyState`. */
const MIN_EMPTY_STATE_WINDOW_HEIGHT = 760;

interface EmptyPeriodProps {
  period: AgendaPeriod;
  /** Undefined when the user may not book. */
  onBook: (() => void) | undefined;
}

export function EmptyPeriod({ period, onBook }: EmptyPeriodProps) {
  const { t } = useTranslation('agenda');
  const { height, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const title = t(`empty.${period}`);

  if (height / fontScale < MIN_EMPTY_STATE_WINDOW_HEIGHT) {
    return (
      <AppText variant="heading" style={styles.emptyTitle}>
        {title}
      </AppText>
    );
  }
  return (
    <EmptyState icon="calendar-blank-outline" title={title} action={onBook && { label: t('book'), onPress: onBook }} />
  );
}
