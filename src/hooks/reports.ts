import { getPatientName, type AppError, type Patient, type PdfFile } from '@sorrel/domain';
import { hashKey, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { NIL as NIL_UUID, v4 as createUuid, v5 as createNameUuid } from 'uuid';
import { buildPlanQuery } from '../api/patientFile';
import { buildReportQuery } from '../api/reports';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { buildReportDirectory, buildUploadName } from '../constants/localFileNames';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useLocale } from '../i18n/LocaleProvider';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { useDirectConversation } from './chat';
import type { LocalFile } from './files';
import { usePatient } from './patientFile';
import { useToday } from './time';
import { useCache } from './useCache';
import { useMeasurements } from './useMeasurements';
import { useMessageSender } from './useMessageSender';
import { useRemoteQuery } from './useRemoteQuery';

export type Report = PdfFile & Pick<LocalFile, 'localName' | 'uri'>;

/** Returns a function that fetches the PDF, or reuses the one in memory if no record that it displays has changed. */
function usePdfFetcher(patientId: string, planId: string | undefined): () => Promise<PdfFile> {
  const cache = useCache();
  const { language } = useLocale();
  const plan = useRemoteQuery(buildPlanQuery(patientId, planId ?? ''), { isEnabled: Boolean(planId) }).data;
  const measurements = useMeasurements(patientId, { isEnabled: !planId }).data;
  const sources = [planId ? plan : measurements, usePatient(patientId).data, usePractice().practice, useToday()];

  return function fetchPdf() {
    const maxAgeMs = sources.includes(undefined) ? 0 : Infinity;
    const sourceHash = createNameUuid(hashKey(sources), NIL_UUID);
    return cache.fetchQuery(buildReportQuery({ patientId, planId, language, sourceHash }), maxAgeMs);
  };
}

/**
 * Returns the PDF of `planId`, or otherwise the patient's progress report, in the app's language.
 * Its local file is deleted on unmount.
 */
export function useReport(patientId: string, planId: string | undefined): QueryState<Report> {
  const { device } = useDependencies();
  const { userId } = useSession();
  const fetchPdf = usePdfFetcher(patientId, planId);
  const [localName] = useState(() => `${buildReportDirectory(userId)}/${createUuid()}`);

  const { data, error, refetch } = useQuery<Report, AppError>({
    queryKey: [{ name: 'report', patientId, localName }],
    async queryFn({ signal }) {
      const pdfFile = await fetchPdf();
      if (signal.aborted) throw new Error('The report was closed before its PDF arrived');
      await device.files.writeBase64(localName, pdfFile.base64);
      return { ...pdfFile, localName, uri: device.files.getUri(localName) };
    },
    gcTime: 0,
    staleTime: Infinity,
  });
  useEffect(() => () => void device.files.remove(localName).catch(console.warn), [device, localName]);

  return { data, error, refetch: async () => void (await refetch()) };
}

/** Returns a mutation that enqueues `report` in the patient's one-to-one and resolves to that conversation's id. */
export function useReportSender() {
  const { files } = useDependencies().device;
  const { userId } = useSession();
  const getDirectConversationId = useDirectConversation();
  const { sendFile } = useMessageSender();

  return useMutation({
    async mutationFn({ report, patient }: { report: Report; patient: Patient }) {
      const conversationId = await getDirectConversationId(patient);
      // The outbox gets its own copy, which outlives the preview.
      const key = createUuid();
      const localName = buildUploadName(userId, key);
      await files.writeBase64(localName, report.base64);
      const file = { key, localName, sizeBytes: await files.getSize(localName), fileName: report.fileName };
      await sendFile({ conversationId, label: getPatientName(patient) }, file);
      return conversationId;
    },
  });
}
