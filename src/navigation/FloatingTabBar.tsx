import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useBottomMargin } from '../components/useBottomInset';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { createThemedStyles, TAB_BAR, useTheme } from '../theme';
import type { TabRouteParams } from './routes/tabRoutes';

type TabName = keyof TabRouteParams;

const TAB_ICONS: Record<TabName, IconName> = {
  Agenda: 'calendar-today',
  Patients: 'account-multiple',
  Chats: 'chat',
  Payments: 'cash-multiple',
  Community: 'forum',
};
const BAR_PADDING = 5;
const IS_BLURRED = Platform.OS === 'ios';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { BlurView } = useDependencies().device.views;
  const bottom = useBottomMargin();
  const unreadMessageCount = useUnreadMessageCount();
  const tabWidth = (useWindowDimensions().width - 2 * (TAB_BAR.inset + BAR_PADDING)) / state.routes.length;
  const highlightOffset = state.index * tabWidth;
  const highlightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(highlightOffset, { duration: 350, dampingRatio: 0.8 }) }],
  }));

  function selectTab(route: { key: string; name: string }) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <View style={[styles.backdrop, { height: bottom + TAB_BAR.height / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {IS_BLURRED && <BlurView colorScheme={colorScheme} style={StyleSheet.absoluteFill} />}
        <View style={[StyleSheet.absoluteFill, styles.background]} />
        <Animated.View style={[styles.highlight, { width: tabWidth }, highlightStyle]} />
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`tabs.${name}`);
          const color = index === state.index ? 'primary' : 'textSecondary';
          const unreadCount = name === 'Chats' ? unreadMessageCount : 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={unreadCount > 0 ? t('tabWithUnread', { tab: label, unreadCount }) : label}
              aria-selected={index === state.index}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={{ fontSize: Math.min(11, tabWidth / 6.2) }}
              >
                {label}
              </AppText>
              <CountBadge count={unreadCount} style={styles.badge} />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides scrolled content between the bar and the bottom of the window.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    left: TAB_BAR.inset,
    right: TAB_BAR.inset,
    flexDirection: 'row',
    height: TAB_BAR.height,
    padding: BAR_PADDING,
    borderRadius: TAB_BAR.radius,
    overflow: 'hidden',
    boxShadow: `0 2px 12px -5px ${colors.scrim}`,
  },
  background: {
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: TAB_BAR.radius,
    backgroundColor: colors.surfaceRaised,
    opacity: IS_BLURRED ? 0.8 : 1,
  },
  highlight: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: TAB_BAR.radius - BAR_PADDING,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: 2, left: '55%' },
}));
