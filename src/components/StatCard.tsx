import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADIUS, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatCardProps {
  icon: IconName;
  label: string;
  value: string;
  /** A line under the value, such as its change. */
  detail?: string;
  tone?: Tone;
  /** The width, at normal text size, below which the card moves to the next line. */
  minWidth?: number;
}

export function StatCard({ icon, label, value, detail, tone = 'primary', minWidth = 92 }: StatCardProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      style={[styles.card, { flexBasis: minWidth * fontScale }]}
    >
      <View style={styles.iconCircle}>
        <Icon name={icon} size={18} color={tone} />
      </View>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="heading">{value}</AppText>
      {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
    </View>
  );
}

export function StatCardRow({ children }: PropsWithChildren) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, flexShrink: 1, padding: 12, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  iconCircle: {
    alignSelf: 'flex-start',
    padding: 5,
    marginBottom: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
