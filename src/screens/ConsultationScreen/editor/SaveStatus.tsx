import { getCalendarDate, type Consultation, type Instant } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../../auth/PracticeContext';
import { useDraftItem } from '../../../hooks/drafts';
import { useToday } from '../../../hooks/time';
import { useFormatters } from '../../../i18n/useFormatters';
import type { DraftEditor } from '../../../offline/drafts/DraftEditor';
import { useObservable } from '../useObservable';

/** The header shows two lines. A longer name goes last, so that it is truncated and the status is not. */
const MAX_LEADING_NAME_LENGTH = 28;

interface SaveStatusProps {
  editor: DraftEditor;
  serverDraft: Consultation | null | undefined;
  patientName: string;
}

/** Renders the text of the header's subtitle: the patient, and where the latest save is stored. */
export function SaveStatus({ editor, serverDraft, patientName }: SaveStatusProps) {
  const { t } = useTranslation('consultation');
  const { formatTime, formatDateTime } = useFormatters();
  const { timezone } = usePractice().practice;
  const today = useToday();
  const storeError = useObservable(editor.storeError);
  const storedAt = useDraftItem(editor.identity.consultationId, (item) => item.createdAt);

  function formatSaveTime(instant: Instant): string {
    return getCalendarDate(instant, timezone) === today ? formatTime(instant) : formatDateTime(instant, 'dayMonth');
  }

  function getStatus(): string {
    if (storeError) return t('status.unsaved');
    if (storedAt !== undefined) return t('status.onPhone', { time: formatSaveTime(storedAt) });
    if (serverDraft?.updatedAt) return t('status.onServer', { time: formatSaveTime(serverDraft.updatedAt) });
    return t('status.idle');
  }

  const parts = [patientName, getStatus()].filter(Boolean);
  return (patientName.length > MAX_LEADING_NAME_LENGTH ? parts.reverse() : parts).join(' · ');
}
