import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission, usePractice } from '../../auth/PracticeContext';
import { useSession } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useUploadProgress } from '../../hooks/outbox';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../offline/connectivity';
import { isItemOfKind, type OutboxItem } from '../../offline/outbox/OutboxItem';
import { DiscardItemButton } from './DiscardItemButton';
import { getItemText } from './getItemText';
import { styles } from './styles';

export function OutboxItemCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation(['offline', 'common']);
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const translateError = useErrorTranslator();
  const { showSnackbar } = useSnackbar();
  const { clipboard } = useDependencies().device;
  const { outbox } = useSession();
  const isOnline = useIsOnline();
  const progress = useUploadProgress(item.id);
  const isInActivePractice = usePractice().practice.id === item.practiceId;
  const canOpenDrafts = usePermission('clinical.view') && isInActivePractice;
  const text = getItemText(item);

  function copyText() {
    clipboard.copyText(text);
    showSnackbar(t('copied'));
  }

  function openDraft({ payload: { consultationId, patientId, appointmentId } }: OutboxItem<'draft'>) {
    navigation.navigate(
      'Consultation',
      { consultationId, patientId, appointmentId: appointmentId ?? undefined },
      { pop: true },
    );
  }

  return (
    <Card stripeTone={item.refusal ? 'danger' : 'warning'}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{item.label || t('common:patient')}</AppText>
          <AppText variant="secondary">{`${t(`kinds.${item.kind}`)} · ${formatDateTime(item.createdAt, 'dayMonth')}`}</AppText>
          {!isInActivePractice && <AppText variant="secondary">{t('otherPractice')}</AppText>}
        </View>
        {item.refusal ? (
          <Badge label={t('states.refused')} icon="alert-circle-outline" tone="danger" />
        ) : (
          <Badge label={t('states.waiting')} icon="clock-outline" tone="warning" />
        )}
      </View>
      {text !== '' && <AppText numberOfLines={3}>{text}</AppText>}
      {progress !== undefined && <ProgressBar fraction={progress} label={t('states.uploading')} />}
      {item.refusal && (
        <AppText variant="secondary" color="danger">
          {translateError(item.refusal.reason)}
        </AppText>
      )}
      <ButtonRow>
        {isOnline && (
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            isCompact
            onPress={() => outbox.retry(item.id)}
          />
        )}
        {canOpenDrafts && isItemOfKind(item, 'draft') && (
          <Button label={t('open')} variant="secondary" isCompact onPress={() => openDraft(item)} />
        )}
        {item.refusal && text !== '' && (
          <Button label={t('copyText')} variant="secondary" isCompact onPress={copyText} />
        )}
        <DiscardItemButton itemId={item.id} />
      </ButtonRow>
    </Card>
  );
}
