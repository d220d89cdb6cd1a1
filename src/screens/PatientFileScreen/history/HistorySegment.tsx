import { useNavigation } from '@react-navigation/native';
import { createEmptyHistory, getHistorySection, HISTORY_SECTIONS, type Patient } from '@sorrel/domain';
import { usePermission } from '../../../auth/PracticeContext';
import { QueryFallback } from '../../../components/QueryFallback';
import { ScreenContent } from '../../../components/ScreenContent';
import { useMedicalHistory } from '../../../hooks/patientFile';
import { useMemberNames } from '../../../hooks/practices';
import { HistorySectionCard } from './HistorySectionCard';
import { PregnancyCard } from './PregnancyCard';

export function HistorySegment({ patient }: { patient: Patient }) {
  const navigation = useNavigation();
  const canEdit = usePermission('clinical.edit');
  const query = useMedicalHistory(patient.id);
  const getMemberName = useMemberNames();
  if (query.data === undefined) {
    return (
      <ScreenContent>
        <QueryFallback query={query} />
      </ScreenContent>
    );
  }

  const history = query.data ?? createEmptyHistory(patient.id);
  return (
    <ScreenContent>
      {HISTORY_SECTIONS.map((section) => {
        const { text, updatedAt, updatedBy } = getHistorySection(history, section);
        const openEditor = () => navigation.navigate('HistoryEditor', { patientId: patient.id, section });
        return (
          <HistorySectionCard
            key={section}
            section={section}
            text={text.trim()}
            updatedAt={updatedAt}
            authorName={getMemberName(updatedBy)}
            onEdit={canEdit ? openEditor : undefined}
          />
        );
      })}
      {(patient.sex !== 'male' || history.pregnant) && (
        <PregnancyCard patientId={patient.id} isPregnant={history.pregnant} canEdit={canEdit} />
      )}
    </ScreenContent>
  );
}
