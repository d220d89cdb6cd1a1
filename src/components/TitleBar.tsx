import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  /** Text, or a component that renders text. */
  subtitle?: ReactNode;
  /** A control at the trailing edge. */
  accessory?: ReactNode;
}

export function TitleBar({ title, subtitle, accessory }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label={t('actions.back')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.text}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.text}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 52, paddingHorizontal: 10 },
  titles: { flex: 1, paddingVertical: 4 },
  text: { textAlign: 'center' },
  accessory: { flexDirection: 'row', minWidth: MIN_TARGET_SIZE },
});
