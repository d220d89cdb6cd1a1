import { AppError } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../auth/SessionProvider';
import { useUploadProgress } from '../../hooks/outbox';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import type { OutboxItem } from '../../offline/outbox/OutboxItem';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useConfirmation } from '../ConfirmationProvider';
import { ProgressBar } from '../ProgressBar';
import { useSnackbar } from '../SnackbarProvider';

const BADGES = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface TestQueueStatusProps {
  item: OutboxItem<'testResult'>;
  /** Called after discarding. Passing it offers Discard in every state. */
  onDiscard?(): void;
}

/** The state of a test in the outbox: queued, uploading with its progress, or refused with Retry and Discard. */
export function TestQueueStatus({ item: { id, refusal, payload }, onDiscard }: TestQueueStatusProps) {
  const { t } = useTranslation(['tests', 'common']);
  const translateError = useErrorTranslator();
  const requestConfirmation = useConfirmation();
  const { showError } = useSnackbar();
  const { outbox } = useSession();
  const progress = useUploadProgress(id);

  async function discardTest() {
    const isConfirmed = await requestConfirmation({
      title: t('queue.discardTitle'),
      message: t('queue.discardMessage', { name: payload.testResult.name }),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await outbox.discard(id);
    onDiscard?.();
  }

  const transferState = progress === undefined ? 'queued' : 'uploading';
  const state = refusal ? 'refused' : transferState;
  return (
    <View style={styles.container}>
      <Badge label={t(`queue.${state}`)} {...BADGES[state]} />
      {progress !== undefined && <ProgressBar fraction={progress} label={t('queue.uploading')} />}
      {refusal && (
        <AppText variant="secondary" color="text">
          {translateError(new AppError(refusal.reason, `Test "${id}" was refused`, refusal.details))}
        </AppText>
      )}
      {(refusal || onDiscard) && (
        <ButtonRow>
          {refusal && (
            <Button
              isCompact
              variant="secondary"
              label={t('common:actions.retry')}
              onPress={() => outbox.retry(id).catch(showError)}
            />
          )}
          <Button
            isCompact
            variant="danger"
            label={t('common:actions.discard')}
            onPress={() => void discardTest().catch(showError)}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
