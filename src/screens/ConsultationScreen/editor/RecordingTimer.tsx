import { LIMITS } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import type { Observable } from '../../../offline/Observable';
import { formatClipDuration } from '../clips/formatClipDuration';
import { useStyles } from '../styles';
import { useObservable } from '../useObservable';

export function RecordingTimer({ elapsedSeconds }: { elapsedSeconds: Observable<number> }) {
  const { t } = useTranslation('consultation');
  const styles = useStyles();
  const time = [useObservable(elapsedSeconds), LIMITS.clipDurationSeconds].map(formatClipDuration).join(' / ');

  return (
    <Notice icon="record-circle" tone="danger">
      <View style={styles.wrappingRow}>
        <AppText variant="bodyStrong" color="danger">
          {t('recording.active')}
        </AppText>
        <AppText style={styles.timer}>{time}</AppText>
      </View>
    </Notice>
  );
}
