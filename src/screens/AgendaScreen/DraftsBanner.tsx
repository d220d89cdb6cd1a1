import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/PracticeContext';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { useConsultationOpener, useOwnDrafts } from '../../hooks/consultations';
import { useFormatters } from '../../i18n/useFormatters';

function UnsignedDrafts() {
  const { t } = useTranslation(['consultation', 'common']);
  const { formatDateTime } = useFormatters();
  const drafts = useOwnDrafts();
  const openConsultation = useConsultationOpener();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [firstDraft] = drafts;
  if (!firstDraft) return null;
  const title = t('unsignedDrafts', { count: drafts.length });
  return (
    <>
      <Notice
        icon="file-document-edit-outline"
        tone="info"
        title={title}
        count={drafts.length}
        onPress={() => (drafts.length === 1 ? openConsultation(firstDraft) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={drafts.map((draft) => ({
            title: draft.patientName || t('common:patient'),
            description: [t(`states.${draft.state}`), draft.date !== null && formatDateTime(draft.date)]
              .filter(Boolean)
              .join(' · '),
            icon: 'file-document-edit-outline',
            onPress: () => openConsultation(draft),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Counts the user's unsigned drafts. It makes no request without `clinical.view`. */
export function DraftsBanner() {
  return usePermission('clinical.view') ? <UnsignedDrafts /> : null;
}
