import { hasPermission, type Patient } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { Card } from '../../components/Card';
import { ScreenContent } from '../../components/ScreenContent';
import { SegmentTabs } from '../../components/SegmentTabs';
import { PersonalDetails } from './PersonalDetails';
import { SEGMENTS, type SegmentName } from './segments';
import { styles } from './styles';

interface PatientSegmentsProps {
  patient: Patient;
  initialSegmentName: SegmentName | undefined;
}

/** Mounts only the selected segment, and only one that the membership permits, so no other data is requested. */
export function PatientSegments({ patient, initialSegmentName }: PatientSegmentsProps) {
  const { t } = useTranslation('patientFile');
  const { membership } = usePractice();
  const [selectedName, setSelectedName] = useState(initialSegmentName);
  const allowedSegments = SEGMENTS.filter(({ permission }) => hasPermission(membership, permission));
  const segment = allowedSegments.find(({ name }) => name === selectedName) ?? allowedSegments[0];

  if (!segment) {
    return (
      <ScreenContent>
        <Card>
          <PersonalDetails patient={patient} />
        </Card>
      </ScreenContent>
    );
  }
  return (
    <>
      <SegmentTabs<SegmentName>
        options={allowedSegments.map(({ name }) => ({ value: name, label: t(`segments.${name}`) }))}
        value={segment.name}
        onChange={setSelectedName}
      />
      <View style={styles.segment}>
        <segment.Component patient={patient} />
      </View>
    </>
  );
}
