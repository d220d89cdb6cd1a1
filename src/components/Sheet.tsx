import { useEffect, useEffectEvent, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, GUTTER, RADIUS } from '../theme';
import { AppText } from './AppText';
import { FixedFooter } from './FixedFooter';
import { IconButton } from './IconButton';
import { Portal } from './Portal';
import { useBottomMargin } from './useBottomInset';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** True gives `children` the full height and no scroll view or padding, for content that has its own list. */
  isFullHeight?: boolean;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps) {
  // Runs before the panel mounts, so a field in the sheet can still take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({ title, onClose, footer, isFullHeight, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const margins = { marginTop: useSafeAreaInsets().top + 24, paddingBottom: useBottomMargin() };
  const openFraction = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - openFraction.get()) * 240 }] }));

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    openFraction.set(withTiming(1, { duration: 200 }));
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [openFraction]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, isFullHeight && styles.fullHeight, margins, slideStyle]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('actions.close')} color="textSecondary" onPress={onClose} />
        </View>
        {isFullHeight ? (
          <View style={styles.fullHeight}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer !== undefined && <FixedFooter style={styles.footer}>{footer}</FixedFooter>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingTop: 10,
    paddingBottom: 4,
  },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 8 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 12 },
}));
