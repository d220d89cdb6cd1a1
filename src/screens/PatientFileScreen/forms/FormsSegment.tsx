import type { FormResponse, Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useFormResponses } from '../../../hooks/patientFile';
import { FormResponseCard } from './FormResponseCard';

function renderResponse({ item }: { item: FormResponse }) {
  return <FormResponseCard response={item} />;
}

export function FormsSegment({ patient }: { patient: Patient }) {
  const { t } = useTranslation('forms');
  return (
    <QueryList
      query={useFormResponses(patient.id)}
      renderItem={renderResponse}
      emptyState={<EmptyState icon="clipboard-text-outline" title={t('empty.title')} message={t('empty.message')} />}
    />
  );
}
