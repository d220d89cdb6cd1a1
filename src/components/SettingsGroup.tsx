import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface SettingsGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A card whose children are rows, with a divider between each two. */
export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}</Card>
      {footnote !== undefined && (
        <AppText variant="caption" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 6, marginTop: 4 },
  caption: { paddingHorizontal: 4 },
  card: { gap: 0, paddingVertical: 0 },
  // The negative margin moves the first row's border outside the card, which clips it.
  row: {
    justifyContent: 'center',
    minHeight: 52,
    marginTop: -1,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
