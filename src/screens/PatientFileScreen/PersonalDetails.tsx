import type { Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useMemberNames } from '../../hooks/practices';
import { useFormatters } from '../../i18n/useFormatters';

export function PersonalDetails({ patient }: { patient: Patient }) {
  const { t } = useTranslation(['patientFile', 'patients', 'history']);
  const { formatDate } = useFormatters();
  const getMemberName = useMemberNames();
  const { birthDate, phone, email, assignedUserId } = patient;
  const rows = [
    { label: t('patients:form.birthDate'), text: birthDate && formatDate(birthDate) },
    { label: t('patients:form.phone'), text: phone },
    { label: t('patients:form.email'), text: email },
    { label: t('assignment.label'), text: assignedUserId ? getMemberName(assignedUserId) : t('assignment.nobody') },
  ];

  return rows.map(({ label, text }) => (
    <View key={label}>
      <AppText variant="caption">{label}</AppText>
      <AppText selectable color={text ? 'text' : 'textSecondary'}>
        {text || t('history:notRecorded')}
      </AppText>
    </View>
  ));
}
