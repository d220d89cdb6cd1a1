import { View } from 'react-native';
import { createThemedStyles, getTint, RADIUS } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';

interface ScreenIntroProps {
  /** The default is the logo. */
  icon?: IconName;
  title: string;
  message: string;
}

/** The centered heading of a screen that precedes the practice's content, such as sign-in or the app lock. */
export function ScreenIntro({ icon, title, message }: ScreenIntroProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        {icon ? <Icon name={icon} size={36} color="primary" /> : <Logo size={48} />}
      </View>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4} style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 8, paddingVertical: 10 },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    marginBottom: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: getTint(colors.primary),
  },
  text: { textAlign: 'center' },
}));
