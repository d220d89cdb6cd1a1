import { useNavigation } from '@react-navigation/native';
import { canEditPatients, hasPermission, type Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { Button } from '../../components/Button';
import { useSnackbar } from '../../components/SnackbarProvider';
import { usePatientUpdate } from '../../hooks/patientFile';
import { ChatButton } from './ChatButton';
import { styles } from './styles';
import { useContactActions } from './useContactActions';

const BUTTON_PROPS = { variant: 'secondary', isCompact: true, style: styles.action } as const;

/** One line of buttons. It scrolls instead of wrapping, so that large text takes no height from the segment. */
export function PatientActions({ patient }: { patient: Patient }) {
  const { t } = useTranslation('patientFile');
  const navigation = useNavigation();
  const { membership } = usePractice();
  const { showSnackbar, showError } = useSnackbar();
  const { callPatient } = useContactActions(patient);
  const restoration = usePatientUpdate();

  async function restorePatient() {
    await restoration.mutateAsync({ patientId: patient.id, archived: false });
    showSnackbar(t('restore.done'));
  }

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.actionScrollView}
      contentContainerStyle={styles.actionRow}
    >
      {callPatient && <Button {...BUTTON_PROPS} label={t('call')} icon="phone" onPress={callPatient} />}
      {hasPermission(membership, 'chat') && (
        <View style={styles.action}>
          <ChatButton patient={patient} />
        </View>
      )}
      {!patient.archived && hasPermission(membership, 'schedule.edit') && (
        <Button
          {...BUTTON_PROPS}
          label={t('book')}
          icon="calendar-plus"
          onPress={() => navigation.navigate('Booking', { patientId: patient.id })}
        />
      )}
      {patient.archived && canEditPatients(membership) && (
        <Button
          {...BUTTON_PROPS}
          label={t('restore.action')}
          icon="archive-arrow-up-outline"
          onPress={() => restorePatient().catch(showError)}
        />
      )}
    </ScrollView>
  );
}
