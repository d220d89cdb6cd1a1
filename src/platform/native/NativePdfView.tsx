import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../NativeViews';

export function NativePdfView({ uri, accessibilityLabel, onError, style }: PdfViewProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.document} />
    </View>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
