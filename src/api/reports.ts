import type { PdfFile, ProgressPdfRequest } from '@sorrel/domain';
import { callFunction } from './callFunction';
import type { RemoteQuery } from './remoteQuery';

interface ReportParameters extends ProgressPdfRequest {
  /** Undefined selects the progress report. */
  planId: string | undefined;
  /** Changes with any record that the PDF displays. */
  sourceHash: string;
}

export function buildReportQuery(parameters: ReportParameters): RemoteQuery<PdfFile> {
  const { patientId, planId, language } = parameters;
  return {
    key: { name: 'reportPdf', isTransient: true, ...parameters },
    fetch: (backend) =>
      planId
        ? callFunction(backend, 'createPlanPdf', { planId, language })
        : callFunction(backend, 'createProgressPdf', { patientId, language }),
  };
}
