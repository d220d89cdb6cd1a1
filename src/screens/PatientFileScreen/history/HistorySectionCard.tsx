import { hasAllergies, type HistorySection, type Instant } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../i18n/useFormatters';
import { MIN_TARGET_SIZE } from '../../../theme';

const SECTION_ICONS: Record<HistorySection, IconName> = {
  conditions: 'heart-pulse',
  medications: 'pill',
  allergies: 'alert-circle-outline',
  habits: 'silverware-fork-knife',
};

interface HistorySectionCardProps {
  section: HistorySection;
  text: string;
  /** Null when the section was never written. */
  updatedAt: Instant | null;
  authorName: string;
  onEdit?(): void;
}

export function HistorySectionCard({ section, text, updatedAt, authorName, onEdit }: HistorySectionCardProps) {
  const { t } = useTranslation('history');
  const { formatDateTime } = useFormatters();
  const tone = section === 'allergies' && hasAllergies(text) ? 'danger' : undefined;

  return (
    <Card stripeTone={tone} style={styles.card}>
      <View style={styles.header}>
        <Icon name={SECTION_ICONS[section]} size={20} color={text ? (tone ?? 'primary') : 'textSecondary'} />
        <AppText role="heading" variant="bodyStrong" color={tone} style={styles.title}>
          {t(`sections.${section}`)}
        </AppText>
        {onEdit && (
          <IconButton icon="pencil-outline" label={t(`edit.${section}`)} color="textSecondary" onPress={onEdit} />
        )}
      </View>
      <View style={styles.body}>
        <AppText selectable color={text ? 'text' : 'textSecondary'}>
          {text || t('notRecorded')}
        </AppText>
        {updatedAt !== null && <AppText variant="caption">{`${authorName} · ${formatDateTime(updatedAt)}`}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingRight: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TARGET_SIZE },
  title: { flex: 1 },
  body: { gap: 6, paddingRight: 12 },
});
