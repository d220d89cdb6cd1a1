import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { createThemedStyles, GUTTER, MIN_TARGET_SIZE, RADIUS, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BANNER_STYLES = {
  offline: { icon: 'cloud-off-outline', color: 'text' },
  unreachable: { icon: 'cloud-off-outline', color: 'text' },
  refused: { icon: 'alert-circle-outline', color: 'danger' },
  storage: { icon: 'database-alert-outline', color: 'warning' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function getBannerKind(status: ReturnType<typeof useSyncStatus>): keyof typeof BANNER_STYLES | null {
  if (!status.isOnline) return 'offline';
  if (!status.isServerReachable) return 'unreachable';
  if (status.refusedCount > 0 || status.unreadableIds.length > 0) return 'refused';
  return status.storageError ? 'storage' : null;
}

/** Shown under a header while offline or while something is unsent or unsaved. It opens the list of unsent items. */
export function ConnectionBanner() {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOutboxScreen = useRoute().name === 'Outbox';
  const status = useSyncStatus();
  const kind = getBannerKind(status);
  if (!kind) return null;

  const { icon, color } = BANNER_STYLES[kind];
  const title = t(`banner.${kind}`);
  const detail = t(`banner.${kind}Detail`, { count: status.refusedCount + status.unreadableIds.length });
  return (
    <Touchable
      aria-label={`${title}. ${detail}`}
      disabled={isOutboxScreen}
      hitSlop={4}
      onPress={() => navigation.navigate('Outbox')}
      style={styles.banner}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.detail}>
        {detail}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE - 8,
    marginHorizontal: GUTTER,
    marginBottom: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceSelected,
  },
  title: { maxWidth: '45%' },
  detail: { flex: 1 },
}));
