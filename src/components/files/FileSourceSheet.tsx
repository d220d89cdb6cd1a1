import { LIMITS, type MediaParentType } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useFilePicker } from '../../hooks/files';
import type { FileSource } from '../../platform/FilePicker';
import type { PickedMediaFile } from '../../platform/MediaStore';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { useSnackbar } from '../SnackbarProvider';

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'photos', icon: 'image-multiple-outline' },
  { source: 'files', icon: 'file-document-outline' },
];

interface FileSourceSheetProps {
  parentType: MediaParentType;
  onPick(file: PickedMediaFile): void;
  /** Also called after `onPick`. */
  onClose(): void;
}

/** Picks a PDF or an image. After a refusal it stays open with the reason, so that the user can choose again. */
export function FileSourceSheet({ parentType, onPick, onClose }: FileSourceSheetProps) {
  const { t } = useTranslation(['files', 'common']);
  const { colors } = useTheme();
  const { files, permissions } = useDependencies().device;
  const { showError } = useSnackbar();
  const pickFile = useFilePicker(parentType);
  const isMounted = useRef(false);
  const pick = useMutation({
    mutationFn: pickFile,
    async onSuccess(file) {
      if (file === null || file === 'camera_denied') return;
      // The user closed the sheet while the file was being copied.
      if (!isMounted.current) return files.remove(file.localName);
      onPick(file);
      onClose();
    },
  });

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (
    <Sheet title={t('sourceTitle')} onClose={onClose}>
      <AppText variant="secondary">{t('sourceHint', { megabytes: LIMITS.fileSizeBytes / 1024 ** 2 })}</AppText>
      <ErrorNotice error={pick.error} />
      {pick.data === 'camera_denied' && (
        <Notice icon="camera-off-outline" tone="warning" message={t('cameraDenied')}>
          <Button
            isCompact
            variant="secondary"
            label={t('common:actions.openSettings')}
            onPress={() => permissions.openSettings().catch(showError)}
          />
        </Notice>
      )}
      <View>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`sources.${source}`)}
            accessory={pick.isPending && pick.variables === source && <ActivityIndicator color={colors.primary} />}
            onPress={() => !pick.isPending && pick.mutate(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}
