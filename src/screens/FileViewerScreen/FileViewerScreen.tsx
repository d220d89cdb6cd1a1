import { FilePreview } from '../../components/files/FilePreview';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useMediaFile } from '../../hooks/files';
import type { ScreenProps } from '../../navigation/routes';
import { ZoomableImage } from './ZoomableImage';

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>) {
  const { fileKey, title } = route.params;
  const { PdfView } = useDependencies().device.views;
  const query = useMediaFile(fileKey);

  return (
    <Screen>
      <ScreenHeader title={title} />
      {query.data ? (
        <FilePreview ContentView={query.data.isPdf ? PdfView : ZoomableImage} uri={query.data.uri} label={title} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
