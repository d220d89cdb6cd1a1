import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../src/platform/NativeViews';

/** Shows the fake file storage's `data:` URI in the browser's own PDF viewer. */
export function BrowserPdfView({ uri, accessibilityLabel, onError, style }: PdfViewProps) {
  const [blobUrl, setBlobUrl] = useState<string>();

  useEffect(() => {
    void fetch(uri)
      .then((response) => response.arrayBuffer())
      .then((bytes) => setBlobUrl(URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }))));
  }, [uri]);

  return (
    <View style={style}>
      {blobUrl && (
        <iframe
          title={accessibilityLabel}
          src={`${blobUrl}#toolbar=0&view=FitH`}
          onError={onError}
          style={{ flex: 1, border: 0 }}
        />
      )}
    </View>
  );
}
