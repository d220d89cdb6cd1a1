import { buildConsultationId, type Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { usePermission } from '../../../auth/PracticeContext';
import { useSession } from '../../../auth/SessionProvider';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { QueryList } from '../../../components/QueryList';
import { summarizeConsultation, useConsultationOpener, useOwnDrafts } from '../../../hooks/consultations';
import { useSignedConsultations } from '../../../hooks/patientFile';
import { useMemberNames } from '../../../hooks/practices';
import { ConsultationCard } from './ConsultationCard';

/** The user's drafts for `patient`, followed by the patient's signed consultations. */
export function ConsultationsSegment({ patient }: { patient: Patient }) {
  const { t } = useTranslation('consultation');
  const { userId } = useSession();
  const canEdit = usePermission('clinical.edit');
  const getMemberName = useMemberNames();
  const openConsultation = useConsultationOpener();
  const signedQuery = useSignedConsultations(patient.id);
  const signedRows = signedQuery.data?.map(summarizeConsultation);
  const drafts = useOwnDrafts(patient.id).filter((draft) => !signedRows?.some(({ id }) => id === draft.id));
  const rows = drafts.length > 0 ? [...drafts, ...(signedRows ?? [])] : signedRows;
  const hasActionButton = canEdit && rows?.length !== 0;

  const startAction = {
    label: t('list.start'),
    onPress: () =>
      openConsultation({ id: buildConsultationId(createUuid(), userId), patientId: patient.id, appointmentId: null }),
  };

  return (
    <>
      <QueryList
        query={{ ...signedQuery, data: rows }}
        hasActionButton={hasActionButton}
        renderItem={({ item }) => (
          <ConsultationCard {...item} authorName={item.authorName || getMemberName(item.authorId)} />
        )}
        // Drafts alone must not suggest that the patient has no signed consultations.
        {...(rows && !signedRows && { ListFooterComponent: <QueryFallback query={signedQuery} /> })}
        emptyState={
          <EmptyState
            icon="stethoscope"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={canEdit ? startAction : undefined}
          />
        }
      />
      {hasActionButton && <ActionButton {...startAction} />}
    </>
  );
}
