import { canEditClinicalFile } from './patientRoutes';
import { requirePermission, type RouteTable } from './RouteTable';

export type TestRouteParams = {
  FileViewer: { fileKey: string; title: string };
  TestResult: { patientId: string; testId: string };
  /** `testId` is omitted for a new test. */
  TestResultForm: { patientId: string; testId?: string };
};

export const testRoutes: RouteTable<TestRouteParams> = {
  FileViewer: {
    getComponent: () => require('../../screens/FileViewerScreen').FileViewerScreen,
  },
  TestResult: {
    isAllowed: requirePermission('clinical.view'),
    getComponent: () => require('../../screens/TestResultScreen').TestResultScreen,
  },
  TestResultForm: {
    isAllowed: canEditClinicalFile,
    getComponent: () => require('../../screens/TestResultFormScreen').TestResultFormScreen,
  },
};
