import { useNavigation } from '@react-navigation/native';
import type { Message } from '@sorrel/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { useMediaFile } from '../../hooks/files';
import { useUploadProgress } from '../../hooks/outbox';
import { useTheme } from '../../theme';
import { useStyles } from './styles';

/** The image or file name of `message`, with its upload progress. */
export function Attachment({ message, fileKey }: { message: Message; fileKey: string }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const uploadFraction = useUploadProgress(message.id);

  return (
    <View style={styles.attachment}>
      {message.kind === 'image' ? (
        <Thumbnail fileKey={fileKey} />
      ) : (
        <View style={styles.file}>
          <Icon name="file-document-outline" size={26} />
          <AppText variant="label" numberOfLines={2} style={styles.fill}>
            {message.fileName ?? t('kinds.file')}
          </AppText>
        </View>
      )}
      {uploadFraction !== undefined && <ProgressBar fraction={uploadFraction} label={t('uploading')} />}
    </View>
  );
}

function Thumbnail({ fileKey }: { fileKey: string }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { data: file, error, refetch } = useMediaFile(fileKey);
  const [undecodableUri, setUndecodableUri] = useState<string>();

  // The viewer may have downloaded the file since this load failed.
  useEffect(() => (error ? navigation.addListener('focus', refetch) : undefined), [navigation, error, refetch]);

  if (file && file.uri !== undecodableUri) {
    return (
      <Image
        source={{ uri: file.uri }}
        fadeDuration={0}
        onError={() => setUndecodableUri(file.uri)}
        style={styles.image}
      />
    );
  }
  return (
    <View style={[styles.image, styles.imageFallback]}>
      {file || error ? (
        <>
          <Icon name="image-off-outline" size={26} color="textSecondary" />
          <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.centeredText}>
            {t(error?.reason === 'offline' ? 'photoOffline' : 'photoFailed')}
          </AppText>
        </>
      ) : (
        <ActivityIndicator color={colors.textSecondary} />
      )}
    </View>
  );
}
