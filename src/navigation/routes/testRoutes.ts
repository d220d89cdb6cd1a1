import type { RouteTable } from './RouteTable';

export type TestRouteParams = {
  FileViewer: { fileKey: string; fileType: 'image' | 'pdf'; title: string };
};

export const testRoutes: RouteTable<TestRouteParams> = {
  FileViewer: {
    getComponent: () => require('../../screens/FileViewerScreen').FileViewerScreen,
  },
};
