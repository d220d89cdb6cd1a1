import type { Instant } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useRelativeDayName } from '../../hooks/formatters/useRelativeDayName';
import { useFormatters } from '../../i18n/useFormatters';
import { useStyles } from './styles';

export function DaySeparator({ instant }: { instant: Instant }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const dayName = useRelativeDayName(instant);

  return (
    <View style={styles.daySeparator}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {dayName ? t(dayName) : formatDate(instant, 'weekdayDate')}
      </AppText>
    </View>
  );
}
