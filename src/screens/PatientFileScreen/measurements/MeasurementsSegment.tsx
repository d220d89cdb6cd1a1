import { useNavigation } from '@react-navigation/native';
import type { Patient } from '@sorrel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/PracticeContext';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useIndicators, useMeasurementRows } from '../../../hooks/measurements';
import { IndicatorsCard } from './IndicatorsCard';
import { MeasurementCard } from './MeasurementCard';

export function MeasurementsSegment({ patient }: { patient: Patient }) {
  const { t } = useTranslation('measurements');
  const navigation = useNavigation();
  const canEdit = usePermission('clinical.edit');
  const rowsQuery = useMeasurementRows(patient.id);
  const indicators = useIndicators(patient);
  const hasActionButton = canEdit && Boolean(rowsQuery.data?.length);

  const openForm = useCallback(
    (measurementId?: string) => navigation.navigate('MeasurementForm', { patientId: patient.id, measurementId }),
    [navigation, patient.id],
  );
  const addAction = { label: t('add'), onPress: () => openForm() };

  return (
    <>
      <QueryList
        query={rowsQuery}
        hasActionButton={hasActionButton}
        ListHeaderComponent={indicators && <IndicatorsCard indicators={indicators} />}
        renderItem={({ item }) => <MeasurementCard row={item} onEdit={canEdit ? openForm : undefined} />}
        emptyState={
          <EmptyState
            icon="scale-bathroom"
            title={t('empty.title')}
            message={t('empty.message')}
            action={canEdit ? addAction : undefined}
          />
        }
      />
      {hasActionButton && <ActionButton {...addAction} />}
    </>
  );
}
