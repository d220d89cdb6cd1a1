import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../Card';
import { FILE_TYPE_ICONS, getFileType } from '../files/fileTypes';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

interface TestFileRowProps {
  fileKey: string;
  contentType: string | null;
  /** The test's name, or the name of a picked file. The default is the file's type. */
  name?: string;
  onRemove?(): void;
}

/** A test's file. Tapping it opens the viewer. */
export function TestFileRow({ fileKey, contentType, name, onRemove }: TestFileRowProps) {
  const { t } = useTranslation(['tests', 'files']);
  const navigation = useNavigation();
  const fileType = getFileType(contentType);
  const typeLabel = t(`files:types.${fileType}`);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow
          icon={FILE_TYPE_ICONS[fileType]}
          title={name || typeLabel}
          description={t(`openFile.${fileType}`)}
          accessory={onRemove && null}
          onPress={() => navigation.navigate('FileViewer', { fileKey, title: name || typeLabel })}
        />
      </View>
      {onRemove && <IconButton icon="close" color="textSecondary" label={t('form.removeFile')} onPress={onRemove} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 8 },
  row: { flex: 1 },
});
