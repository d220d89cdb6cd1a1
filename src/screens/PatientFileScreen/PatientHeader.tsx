import { getPatientName, type Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDemographicsFormatter } from '../../hooks/formatters/useDemographicsFormatter';
import { PatientMenu } from './PatientMenu';
import { styles } from './styles';
import { useContactActions } from './useContactActions';
import { useNextVisitLabel } from './visits/useNextVisitLabel';

/** In a shorter window, measured at normal text size, the name moves into the title bar to leave the segment room. */
const MIN_EXPANDED_WINDOW_HEIGHT = 660;

export function PatientHeader({ patient }: { patient: Patient }) {
  const { t } = useTranslation(['patientFile', 'patients', 'common']);
  const { height, fontScale } = useWindowDimensions();
  const formatDemographics = useDemographicsFormatter();
  const nextVisitLabel = useNextVisitLabel(patient.id);
  const { emailPatient } = useContactActions(patient);
  const name = getPatientName(patient) || t('common:patient');
  const summary = formatDemographics(patient, patient.archived ? t('patients:archived') : nextVisitLabel);
  const menu = <PatientMenu patient={patient} title={name} />;

  if (height / fontScale < MIN_EXPANDED_WINDOW_HEIGHT) {
    return <ScreenHeader title={name} subtitle={summary} accessory={menu} />;
  }
  return (
    <>
      <ScreenHeader title={t('title')} accessory={menu} />
      <View style={styles.identity}>
        <Avatar name={name} size={54} />
        <View style={styles.identityText}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption">{summary}</AppText>
        </View>
        {emailPatient && <IconButton icon="email-outline" label={t('email')} onPress={emailPatient} />}
      </View>
    </>
  );
}
