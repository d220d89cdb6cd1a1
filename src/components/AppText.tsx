import { Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, useTheme, type ColorName } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  /** The default is `textSecondary` for the `secondary` and `caption` variants, and `text` for the others. */
  color?: ColorName;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return <Text {...textProps} style={[TEXT_VARIANTS[variant], { color: colors[color ?? defaultColor] }, style]} />;
}
