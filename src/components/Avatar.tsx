import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface AvatarProps {
  name?: string;
  /** Shown when `name` is absent or has no letters. */
  icon?: IconName;
  size?: number;
}

function getInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name = '', icon = 'account', size = 40 }: AvatarProps) {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initials ? (
        <AppText variant="label" allowFontScaling={false} style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}>
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={size * 0.55} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
}));
