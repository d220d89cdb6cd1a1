import { createContext, use } from 'react';
import { View } from 'react-native';
import { createThemedStyles, GUTTER, RADIUS } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

/** True omits the icon and aligns the text to the top, where little height is available. */
export const IsEmptyStateCompactContext = createContext(false);

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = use(IsEmptyStateCompactContext);
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {!isCompact && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={34} color="textSecondary" />
        </View>
      )}
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: GUTTER },
  compactContainer: { justifyContent: 'flex-start', padding: 8 },
  iconCircle: { padding: 20, marginBottom: 8, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  text: { textAlign: 'center' },
  action: { marginTop: 12, paddingHorizontal: 24 },
}));
