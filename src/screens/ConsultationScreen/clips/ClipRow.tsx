import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useUploadProgress } from '../../../hooks/outbox';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import type { OutboxItem } from '../../../offline/outbox/OutboxItem';
import { useStyles } from '../styles';
import { formatClipDuration } from './formatClipDuration';
import { PlayButton } from './PlayButton';

const BADGES = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  uploaded: { icon: 'check', tone: 'primary' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

export interface ClipActions {
  /** Playback would end an active recording. */
  isPlaybackDisabled?: boolean;
  onDelete?(clipKey: string): Promise<void>;
  onRetry?(): Promise<void>;
}

interface ClipRowProps extends ClipActions {
  clipKey: string;
  durationSeconds: number | null;
  /** Absent once the clip is uploaded. */
  item?: OutboxItem<'clip'>;
}

function getClipState(item: OutboxItem | undefined, progress: number | undefined): keyof typeof BADGES {
  if (!item) return 'uploaded';
  if (item.refusal) return 'refused';
  return progress === undefined ? 'queued' : 'uploading';
}

export const ClipRow = memo(function ClipRow(props: ClipRowProps) {
  const { clipKey, durationSeconds, item, isPlaybackDisabled = false, onDelete, onRetry } = props;
  const { t } = useTranslation(['consultation', 'common']);
  const styles = useStyles();
  const translateError = useErrorTranslator();
  const requestConfirmation = useConfirmation();
  const { showError } = useSnackbar();
  const progress = useUploadProgress(clipKey);
  const state = getClipState(item, progress);
  const title =
    durationSeconds === null ? t('clip.title') : `${t('clip.title')} · ${formatClipDuration(durationSeconds)}`;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('clip.deletionTitle'),
      message: t('clip.deletionMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete?.(clipKey).catch(showError);
  }

  return (
    <Card style={[styles.row, styles.clipCard]}>
      <PlayButton clipKey={clipKey} clipTitle={title} isDisabled={isPlaybackDisabled} />
      <View style={styles.clipDetails}>
        <View style={styles.wrappingRow}>
          <AppText>{title}</AppText>
          <Badge {...BADGES[state]} label={t(`clip.${state}`)} />
        </View>
        {item && progress !== undefined && <ProgressBar fraction={progress} label={t('clip.uploading')} />}
        {item?.refusal && (
          <AppText variant="secondary" color="danger">
            {translateError(item.refusal.reason)}
          </AppText>
        )}
        {item?.refusal && onRetry && (
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            isCompact
            onPress={() => onRetry().catch(showError)}
          />
        )}
      </View>
      {onDelete && (
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('clip.delete', { clip: title })}
          onPress={confirmDeletion}
        />
      )}
    </Card>
  );
});
