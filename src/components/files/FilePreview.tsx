import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PdfViewProps } from '../../platform/NativeViews';
import { EmptyState } from '../EmptyState';

interface FilePreviewProps {
  /** `PdfView`, or an image view with the same props. */
  ContentView: ComponentType<PdfViewProps>;
  uri: string;
  label: string;
}

/** Fills its parent with the local file `uri`, or with an explanation when `ContentView` cannot decode it. */
export function FilePreview({ ContentView, uri, label }: FilePreviewProps) {
  const { t } = useTranslation('files');
  const [failedUri, setFailedUri] = useState<string>();

  if (failedUri === uri) {
    return <EmptyState icon="file-alert-outline" title={t('unreadable.title')} message={t('unreadable.message')} />;
  }
  return <ContentView uri={uri} accessibilityLabel={label} onError={() => setFailedUri(uri)} style={styles.content} />;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
