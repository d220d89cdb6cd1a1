import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UnsentMessage } from '../../hooks/messages';
import type { Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const STATUS_STYLES = {
  sending: { icon: 'clock-outline', tone: 'textSecondary' },
  waiting: { icon: 'clock-outline', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type UnsentStatus = keyof typeof STATUS_STYLES;

export function getUnsentStatus(item: UnsentMessage, isOnline: boolean): UnsentStatus {
  if (item.refusal) return 'refused';
  return isOnline ? 'sending' : 'waiting';
}

/** Replaces the time of a message that is still in the outbox. */
export function MessageStatus({ status, maxFontScale }: { status: UnsentStatus; maxFontScale?: number }) {
  const { t } = useTranslation('chat');
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={14} color={tone} />
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={maxFontScale}>
        {t(`statuses.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
