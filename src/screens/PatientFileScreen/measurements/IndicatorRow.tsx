import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { styles } from './styles';

interface IndicatorRowProps {
  results: { label: string; value: string; classification?: string | null }[];
  formula: string;
  inputDates: string;
}

export function IndicatorRow({ results, formula, inputDates }: IndicatorRowProps) {
  return (
    <>
      <Divider />
      <View accessible style={styles.indicator}>
        {results.map(({ label, value, classification }) => (
          <View key={label} style={styles.spreadRow}>
            <AppText variant="secondary" color="text">
              {label}
            </AppText>
            <AppText variant="label">{[value, classification].filter(Boolean).join(' · ')}</AppText>
          </View>
        ))}
        <AppText variant="caption">{[formula, inputDates].join(' · ')}</AppText>
      </View>
    </>
  );
}
