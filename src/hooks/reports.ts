import { getPatientName, type AppError, type Patient, type PdfFile } from '@sorrel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { callFunction } from '../api/callFunction';
import { useSession } from '../auth/SessionProvider';
import { buildReportDirectory, buildUploadName } from '../constants/localFileNames';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useLocale } from '../i18n/LocaleProvider';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { useDirectConversation } from './chat';
import type { LocalFile } from './files';
import { useMessageSender } from './useMessageSender';

export type Report = PdfFile & Pick<LocalFile, 'localName' | 'uri'>;

/**
 * Creates the PDF of `planId`, or otherwise the patient's progress report, in the app's language.
 * Each mount creates a new one, and its local file is deleted on unmount.
 */
export function useReport(patientId: string, planId: string | undefined): QueryState<Report> {
  const { backend, device } = useDependencies();
  const { userId } = useSession();
  const { language } = useLocale();
  const [localName] = useState(() => `${buildReportDirectory(userId)}/${createUuid()}`);

  const { data, error, refetch } = useQuery<Report, AppError>({
    queryKey: [{ name: 'report', patientId, localName }],
    async queryFn({ signal }) {
      const pdfFile = await (planId
        ? callFunction(backend, 'createPlanPdf', { planId, language })
        : callFunction(backend, 'createProgressPdf', { patientId, language }));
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
