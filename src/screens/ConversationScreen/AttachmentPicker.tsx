import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FileSourceSheet } from '../../components/files/FileSourceSheet';
import { FILE_TYPE_ICONS, getFileType } from '../../components/files/fileTypes';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useDependencies } from '../../dependencies/DependenciesContext';
import type { PickedMediaFile } from '../../platform/MediaStore';
import { useStyles } from './styles';

interface AttachmentPickerProps {
  recipientName: string;
  /** Takes ownership of the file, and reports its own failure instead of rejecting. */
  onSend(file: PickedMediaFile): Promise<void>;
}

/** The attach button. A picked file is previewed with its recipient first, because a sent message cannot be deleted. */
export function AttachmentPicker({ recipientName, onSend }: AttachmentPickerProps) {
  const { t } = useTranslation('chat');
  const { files } = useDependencies().device;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [pickedFile, setPickedFile] = useState<PickedMediaFile | null>(null);

  function discardFile(file: PickedMediaFile) {
    setPickedFile(null);
    files.remove(file.localName).catch(console.warn);
  }

  function sendFile(file: PickedMediaFile) {
    setPickedFile(null);
    return onSend(file);
  }

  return (
    <>
      <IconButton
        icon="paperclip"
        color="textSecondary"
        label={t('attach')}
        onPress={() => setIsChoosingSource(true)}
      />
      {isChoosingSource && (
        <FileSourceSheet parentType="conversation" onPick={setPickedFile} onClose={() => setIsChoosingSource(false)} />
      )}
      {pickedFile && (
        <Sheet
          title={t('sendTo', { name: recipientName })}
          onClose={() => discardFile(pickedFile)}
          footer={<Button icon="send" label={t('send')} onPress={() => sendFile(pickedFile)} />}
        >
          <PickedFilePreview file={pickedFile} />
        </Sheet>
      )}
    </>
  );
}

function PickedFilePreview({ file }: { file: PickedMediaFile }) {
  const styles = useStyles();
  const { files } = useDependencies().device;
  const fileType = getFileType(file.contentType);

  if (fileType === 'image') {
    return (
      <Image
        accessible
        aria-label={file.originalName}
        source={{ uri: files.getUri(file.localName) }}
        resizeMode="contain"
        style={styles.image}
      />
    );
  }
  return (
    <Card>
      <ListRow icon={FILE_TYPE_ICONS[fileType]} title={file.originalName} />
    </Card>
  );
}
