import { EMPTY_DRAFT_FIELDS, getDraftFields, parseMeasurementInputs, type Consultation } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { ScreenContent } from '../../../components/ScreenContent';
import { useDraftItem } from '../../../hooks/drafts';
import { ClipList } from '../clips/ClipList';
import { NoteSections } from './NoteSections';

interface ReadOnlyDraftProps {
  consultationId: string;
  serverDraft: Consultation | null | undefined;
}

/** The draft of an author who no longer has `clinical.edit`. */
export function ReadOnlyDraft({ consultationId, serverDraft }: ReadOnlyDraftProps) {
  const { t } = useTranslation('consultation');
  const unsentFields = useDraftItem(consultationId, (item) => item.payload.fields);
  const fields = unsentFields ?? (serverDraft ? getDraftFields(serverDraft) : EMPTY_DRAFT_FIELDS);

  return (
    <ScreenContent>
      <Notice icon="lock-outline" tone="warning" message={t('readOnlyDraft')} />
      <NoteSections texts={fields} measurementValues={parseMeasurementInputs(fields).values} />
      <ClipList consultationId={consultationId} consultation={serverDraft} />
    </ScreenContent>
  );
}
