import { getPatientName, getVisitStart, isConsultationIdOf, isNetworkError } from '@sorrel/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, usePractice } from '../../auth/PracticeContext';
import { useSession } from '../../auth/SessionProvider';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useConsultation, useVisitAppointment } from '../../hooks/consultations';
import { useDraftItem } from '../../hooks/drafts';
import { useMedicalHistory, usePatient } from '../../hooks/patientFile';
import { useMeasurements } from '../../hooks/useMeasurements';
import type { ScreenProps } from '../../navigation/routes';
import { EditorView } from './editor/EditorView';
import { ReadOnlyDraft } from './record/ReadOnlyDraft';
import { SignedRecord } from './record/SignedRecord';

/** On a slow connection the editor opens after this long without knowing whether the server has a draft. */
const DRAFT_LOAD_TIMEOUT_MS = 1_500;

export function ConsultationScreen({ route }: ScreenProps<'Consultation'>) {
  const { consultationId, patientId } = route.params;
  const { t } = useTranslation('consultation');
  const { clock } = useDependencies();
  const { userId } = useSession();
  const practiceId = usePractice().practice.id;
  const canEdit = usePermission('clinical.edit');
  const query = useConsultation(consultationId, patientId);
  const patient = usePatient(patientId).data;
  const appointmentId = query.data?.appointmentId ?? route.params.appointmentId ?? null;
  const appointment = useVisitAppointment(appointmentId);
  // Started here so that the editor's allergies and BMI load in the same round trip as the draft.
  useMedicalHistory(patientId);
  useMeasurements(patientId);
  const unsentLabel = useDraftItem(consultationId, (item) => item.label);
  const [hasSignedOff, setHasSignedOff] = useState(false);
  // Only signing resets it, so that no loading or error state can close the editor on typed text.
  const [isEditorReady, setIsEditorReady] = useState(false);

  const consultation = query.data;
  const patientName = patient
    ? getPatientName(patient)
    : consultation?.patientName || unsentLabel || appointment?.patientName || '';
  const hasDraft = consultation?.state === 'draft' || unsentLabel !== undefined;
  const canCreateDraft =
    !consultation && isConsultationIdOf(consultationId, userId) && query.error?.reason !== 'not_allowed';
  const isNewDraft = canCreateDraft && (consultation === null || isNetworkError(query.error));
  const isEditable = consultation?.state !== 'signed' && (isEditorReady || hasDraft || isNewDraft);
  if (isEditable !== isEditorReady) setIsEditorReady(isEditable);

  useEffect(() => {
    if (!canCreateDraft) return;
    const timer = setTimeout(() => setIsEditorReady(true), DRAFT_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [canCreateDraft]);

  if (isEditable && canEdit && !hasSignedOff) {
    return (
      <Screen>
        <EditorView
          practiceId={practiceId}
          consultationId={consultationId}
          patientId={patientId}
          appointmentId={appointmentId}
          serverDraft={consultation}
          patientName={patientName}
          takenAt={getVisitStart(consultation, appointment, clock.getNow())}
          onSigned={() => setHasSignedOff(true)}
        />
      </Screen>
    );
  }

  function renderRecord() {
    if (consultation?.state === 'signed')
      return <SignedRecord consultation={consultation} isNewlySigned={hasSignedOff} />;
    // An author may sign for a reassigned patient, and may not read the signed record.
    if (hasSignedOff)
      return <EmptyState icon="lock-check-outline" title={t('signed.title')} message={t('signed.reassigned')} />;
    if (hasDraft) return <ReadOnlyDraft consultationId={consultationId} serverDraft={consultation} />;
    return <QueryFallback query={query} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={patientName} />
      {renderRecord()}
    </Screen>
  );
}
