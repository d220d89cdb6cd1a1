import { getReferenceRangeStatus, type TestValue } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ReferenceRangeBadge } from '../../components/clinical/ReferenceRangeBadge';
import { styles } from './styles';

export function TestValueRow({ testValue }: { testValue: TestValue }) {
  const { t } = useTranslation('tests');
  const { name, value, unit, referenceRange } = testValue;

  return (
    <View accessible style={styles.valueRow}>
      <View style={styles.line}>
        {name !== '' && <AppText style={styles.text}>{name}</AppText>}
        <AppText variant="bodyStrong" style={[styles.text, name !== '' && styles.value]}>
          {value}
          {unit !== '' && <AppText variant="secondary"> {unit}</AppText>}
        </AppText>
      </View>
      {referenceRange !== '' && (
        <View style={styles.line}>
          <AppText variant="secondary" style={styles.text}>
            {t('reference', { range: referenceRange })}
          </AppText>
          <ReferenceRangeBadge status={getReferenceRangeStatus(testValue)} />
        </View>
      )}
    </View>
  );
}
