import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
