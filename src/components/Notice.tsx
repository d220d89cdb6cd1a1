import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, MIN_TARGET_SIZE, RADIUS, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { useMaxNoticeFontScale } from './FixedFooter';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title?: string;
  message?: string;
  /** Shown at the trailing edge. */
  count?: number;
  /** Makes the notice a button. */
  onPress?(): void;
  /** Shown when there is an `onPress`. */
  trailingIcon?: IconName;
}

/** A tinted banner. `children`, such as buttons, go under the text. */
export function Notice({
  icon,
  tone,
  title,
  message,
  count,
  onPress,
  trailingIcon = 'chevron-right',
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const maxFontScale = useMaxNoticeFontScale();
  const Container = onPress ? Touchable : View;
  const backgroundColor = tone === 'textSecondary' ? colors.control : getTint(colors[tone]);
  const buttonLabel = [title, message, count].filter((part) => part !== undefined).join(', ');

  return (
    <Container
      aria-label={onPress && buttonLabel}
      onPress={onPress}
      style={[styles.notice, Boolean(children) && styles.noticeWithChildren, { backgroundColor }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText
            variant="bodyStrong"
            color={tone === 'textSecondary' ? 'text' : tone}
            maxFontSizeMultiplier={maxFontScale}
          >
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="secondary" color="text" maxFontSizeMultiplier={maxFontScale}>
            {message}
          </AppText>
        )}
        {children}
      </View>
      {count !== undefined && (
        <AppText variant="bodyStrong" color={tone}>
          {count}
        </AppText>
      )}
      {onPress && <Icon name={trailingIcon} color={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  noticeWithChildren: { alignItems: 'flex-start', paddingVertical: 12 },
  content: { flex: 1, gap: 4 },
});
