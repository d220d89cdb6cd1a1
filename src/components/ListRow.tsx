import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** The color of the title and the icon. */
  color?: ColorName;
  onPress?(): void;
  /** Makes the row a radio button with a check mark. */
  isSelected?: boolean;
  /** Replaces the chevron of a tappable row. Null shows nothing. */
  accessory?: ReactNode;
}

/** A row of a settings group, a detail card or a sheet. */
export function ListRow({ title, description, icon, color, onPress, isSelected, accessory }: ListRowProps) {
  const isRadio = isSelected !== undefined;
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {description !== undefined && <AppText variant="secondary">{description}</AppText>}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => void onPress()}
      style={[styles.row, styles.tappableRow]}
    >
      {content}
      {isSelected && <Icon name="check" color="primary" />}
      {!isRadio && accessory === undefined && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
  tappableRow: { minHeight: 48, paddingVertical: 6 },
  text: { flex: 1 },
});
